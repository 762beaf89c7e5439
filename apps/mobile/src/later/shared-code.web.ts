let loading: Promise<void> | undefined;

/**
 * Metro puts what two later parts share in a script of its own, and expects the page to have run it. The build takes
 * that script out of the page and leaves its address, so it has to be loaded before any such part.
 */
export async function loadSharedCode(): Promise<void> {
    const address = document.querySelector<HTMLMetaElement>("meta[name=shared-code]")?.content;
    if (!address) return;
    loading ??= new Promise((resolve, reject) => {
        const script = Object.assign(document.createElement("script"), { src: address });
        script.addEventListener("load", () => resolve());
        script.addEventListener("error", () => {
            loading = undefined;
            reject(new Error(`Could not load ${address}`));
        });
        document.head.append(script);
    });
    return loading;
}
