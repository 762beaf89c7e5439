export function prefetchPhoto(url: string): void {
    Object.assign(new Image(), { fetchPriority: "high", src: url });
}
