import type { FastifyReply } from "fastify";
import QRCode from "qrcode";
import sharp from "sharp";

const MODULE_PIXELS = 16;
/** The quiet zone that the standard asks for. */
const MARGIN = 4 * MODULE_PIXELS;

/** sharp enlarges and encodes off the main thread, where the QR library's own PNG writer would hold up other requests. */
export async function sendQrCode(reply: FastifyReply, text: string): Promise<FastifyReply> {
    const { size, data } = QRCode.create(text).modules;
    const shades = data.map((isDark) => (isDark ? 0 : 255));
    const png = await sharp(shades, { raw: { width: size, height: size, channels: 1 } })
        .resize({ width: size * MODULE_PIXELS, kernel: "nearest" })
        .extend({ top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN, background: "white" })
        .toColourspace("b-w")
        .png()
        .toBuffer();
    return reply.type("image/png").send(png);
}
