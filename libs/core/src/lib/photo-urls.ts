/** The WebP sizes, in pixels across. All but `whole` are cut to 3:2, as they are shown. */
export const PHOTO_WIDTHS = { thumb: 320, card: 720, large: 1080, whole: 1600 } as const;
export type PhotoShape = keyof typeof PHOTO_WIDTHS;

/** The same photo as WebP, from any of its addresses. Other addresses, such as a file on the phone, stay as they are. */
export function sizedPhoto(url: string, shape: PhotoShape): string {
    return url.replace(/(\/photos\/[\da-f-]{36}\/)[\w.]+$/, `$1${PHOTO_WIDTHS[shape]}.webp`);
}
