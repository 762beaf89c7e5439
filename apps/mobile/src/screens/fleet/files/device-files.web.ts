import { MINUTE_MS } from "@boat-rental/core";

/** A browser forgets a picked file when the page is reloaded. */
export function formPartOf(uri: string): Promise<Blob | null> {
    return fetch(uri).then(
        (response) => response.blob(),
        () => null
    );
}

/** A download, since a browser would block a window that opens this long after the tap. */
export async function openOutside(bytes: ArrayBuffer, name: string, mimeType: string): Promise<void> {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
