import { PHOTO_WIDTHS, type PhotoShape } from "@boat-rental/core";
import sharp, { type Sharp } from "sharp";

/** Tried in turn, so a calm sea keeps the best and only a busy scene pays for fitting its budget. */
const WEBP_QUALITIES = [78, 62, 46, 30];

/** Twenty cards come to 0.7 MB, and twenty large ones to 1.5 MB. */
const BUDGET_BYTES: Record<PhotoShape, number> = { thumb: 10_000, card: 34_000, large: 74_000, whole: 200_000 };

export interface Rendition {
    type: string;
    /** sharp drops the metadata, a phone's location included. */
    make(source: Buffer): Promise<Buffer>;
}

function opaque(source: Buffer): Sharp {
    return sharp(source, { autoOrient: true }).flatten({ background: "white" });
}

/** For link previews, since every chat app reads JPEG. */
function jpeg(longestSide: number): Rendition {
    return {
        type: "image/jpeg",
        make: (source) =>
            opaque(source)
                .resize(longestSide, longestSide, { fit: "inside", withoutEnlargement: true })
                .jpeg({ quality: 82, progressive: true })
                .toBuffer(),
    };
}

function webp(shape: PhotoShape): Rendition {
    const width = PHOTO_WIDTHS[shape];
    const frame =
        shape === "whole"
            ? ({ width, height: width, fit: "inside" } as const)
            : ({ width, height: Math.round(width / 1.5), fit: "cover" } as const);
    async function make(source: Buffer): Promise<Buffer> {
        const { data, info } = await opaque(source)
            .resize({ ...frame, withoutEnlargement: true })
            .raw()
            .toBuffer({ resolveWithObject: true });
        let encoded: Buffer = data;
        for (const quality of WEBP_QUALITIES) {
            encoded = await sharp(data, { raw: info }).webp({ quality }).toBuffer();
            if (encoded.length <= BUDGET_BYTES[shape]) break;
        }
        return encoded;
    }
    return { type: "image/webp", make };
}

/** By the last part of a photo's address. */
export const RENDITIONS = new Map<string, Rendition>([
    ["card", jpeg(900)],
    ["full", jpeg(1600)],
    ...Object.entries(PHOTO_WIDTHS).map(([shape, width]) => [`${width}.webp`, webp(shape as PhotoShape)] as const),
]);
