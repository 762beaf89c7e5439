/** What a payer's receipt calls their payment. Staff can search by it. */
export function receiptNumber(paymentId: string): string {
    return paymentId.slice(0, 8).toUpperCase();
}
