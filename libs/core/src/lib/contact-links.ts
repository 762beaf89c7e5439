/** Opens a WhatsApp chat with an E.164 number. */
export function chatUrl(phone: string, message?: string): string {
    return `https://wa.me/${phone.replace(/\D/g, "")}${message ? `?text=${encodeURIComponent(message)}` : ""}`;
}
