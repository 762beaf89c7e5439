/** The JPEG sizes. `sizedPhoto` gives the WebP ones. */
export type PhotoSize = "card" | "full";

export function payLinkUrl(publicUrl: string, token: string): string {
    return `${publicUrl}/pay/${token}`;
}

export function attemptUrl(publicUrl: string, token: string, paymentId: string): string {
    return `${payLinkUrl(publicUrl, token)}/attempts/${paymentId}`;
}

export function groupLinkUrl(publicUrl: string, token: string): string {
    return `${publicUrl}/group/${token}`;
}

export function photoUrl(publicUrl: string, photoId: string, size: PhotoSize): string {
    return `${publicUrl}/photos/${photoId}/${size}`;
}

export function calendarUrl(publicUrl: string, token: string): string {
    return `${payLinkUrl(publicUrl, token)}/trip.ics`;
}

export function receiptUrl(publicUrl: string, token: string): string {
    return `${payLinkUrl(publicUrl, token)}/receipt`;
}

export function stopNewsUrl(publicUrl: string, token: string): string {
    return `${publicUrl}/stop/${token}`;
}
