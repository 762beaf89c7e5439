import type { ReactElement } from "react";
import type { PhotoProps } from "./Photo";

const FILL = { position: "absolute", inset: 0, width: "100%", height: "100%", objectFit: "cover" } as const;

/** A browser goes on fetching for an element that is gone, and the pictures in view would wait behind those. */
function stopLoadingWhenGone(image: HTMLImageElement): () => void {
    // React lets go of an element just before removing it, and also when it merely hides it.
    return () => queueMicrotask(() => image.isConnected || image.removeAttribute("src"));
}

/** On the web, expo-image draws three times for each new picture, which a fast scroll cannot afford. */
export function Photo({ url, urgent, onLoad, onError }: PhotoProps): ReactElement {
    return (
        <img
            // A reused element would show the boat before until this one has loaded.
            key={url}
            ref={stopLoadingWhenGone}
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
