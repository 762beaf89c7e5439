import { selectIsOffline, useAppSelector } from "@boat-rental/redux";
import type { ComponentProps, ReactElement } from "react";
import { ErrorNotice } from "./ErrorNotice";

/** Why what is on screen could not be refreshed. Offline, the banner has already said so. */
export function StaleNotice(props: ComponentProps<typeof ErrorNotice>): ReactElement | null {
    return useAppSelector(selectIsOffline) ? null : <ErrorNotice {...props} />;
}
