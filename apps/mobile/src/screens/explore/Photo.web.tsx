import type { ReactElement } from "react";
import type { PhotoProps } from "./Photo";

const FILL = { position: "absolute", inset: 0, width: "100%", height: "100%", objectFit: "cover" } as const;

/** On the web, expo-image draws three times for each new picture, which a fast scroll cannot afford. */
export function Photo({ url, urgent, onLoad, onError }: PhotoProps): ReactElement {
    return (
        <img
            // A reused element would show the boat before until this one has loaded.
            key={url}
            src={url}
            alt=""
            decoding="async"
            fetchPriority={urgent ? "high" : "low"}
            draggable={false}
            onLoad={onLoad}
            onError={onError}
            style={FILL}
        />
    );
}
