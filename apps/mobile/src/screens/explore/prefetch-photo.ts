import { Image } from "expo-image";

/** Starts a download that the `Photo` of this address then takes over. */
export function prefetchPhoto(url: string): void {
    void Image.prefetch(url);
}
