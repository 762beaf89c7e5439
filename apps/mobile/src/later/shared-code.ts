/** A phone's bundle is one file. */
export async function loadSharedCode(): Promise<void> {}
