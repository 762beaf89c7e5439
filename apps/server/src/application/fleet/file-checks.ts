import { MAX_PICTURE_PIXELS, PICTURE_SIDE } from "@boat-rental/core";
import { fileTypeFromBuffer } from "file-type";
import sharp, { type Metadata } from "sharp";
import { busy, invalid } from "../../domain/errors";
import type { Upload } from "../../domain/fleet";
import { checkInTurn, MAX_DECODED_BYTES } from "../heavy-work";
import { tryOpeningPdf } from "./pdf-reader";

export interface CleanFile {
    mediaType: Upload["mediaType"];
    content: Buffer;
}

const PICTURE_TYPES = ["image/jpeg", "image/png", "image/webp"];

function refuseAsDamaged(): never {
    throw invalid("file", "file_damaged", "This file is damaged and cannot be opened.");
}

/** libvips and libjpeg say only in words that the machine, and not the file, is at fault. */
function refusePicture(error: Error): never {
    if (/(out of|insufficient) memory/i.test(error.message)) throw busy();
    refuseAsDamaged();
}

function refuseAsTooHeavy(): never {
    throw invalid("file", "file_too_heavy", "This file takes too much to open. Save it smaller, or photograph it.");
}

async function cleanPdf(bytes: Buffer): Promise<CleanFile> {
    const outcome = await tryOpeningPdf(bytes);
    if (outcome === "opens") return { mediaType: "application/pdf", content: bytes };
    if (outcome === "damaged") refuseAsDamaged();
    if (outcome === "too_heavy") refuseAsTooHeavy();
    throw invalid("file", "pdf_needs_password", "This PDF asks for a password. Send a copy that opens without one.");
}

/** Other pictures are read a strip at a time, while these are held whole. */
function bytesHeldWhole({
    format,
    isProgressive,
    width,
    height,
    channels,
    depth,
    chromaSubsampling,
}: Metadata): number {
    if (format === "webp") return width * height * 4;
    if (!isProgressive) return 0;
    // A JPEG holds two bytes for each sample, and most have half of their samples left out.
    const samples = chromaSubsampling === "4:2:0" ? channels / 2 : channels;
    return width * height * samples * (format === "jpeg" || depth === "ushort" ? 2 : 1);
}

/** Encoding afresh proves that the picture decodes, and leaves its EXIF data behind. */
async function cleanPicture(bytes: Buffer): Promise<CleanFile> {
    const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refusePicture);
    if (header.width * header.height > MAX_PICTURE_PIXELS) {
        throw invalid("file", "too_many_pixels", `A picture may have at most ${MAX_PICTURE_PIXELS / 1e6} megapixels.`);
    }
    if (bytesHeldWhole(header) > MAX_DECODED_BYTES) refuseAsTooHeavy();
    const content = await sharp(bytes, { autoOrient: true, failOn: "error" })
        .resize(PICTURE_SIDE, PICTURE_SIDE, { fit: "inside", withoutEnlargement: true })
        .flatten({ background: "white" })
        .jpeg({ quality: 85 })
        .toBuffer()
        .catch(refusePicture);
    return { mediaType: "image/jpeg", content };
}

async function cleanByContent(bytes: Buffer, kind: "photo" | "document"): Promise<CleanFile> {
    const { mime = "" } = (await fileTypeFromBuffer(bytes).catch(refuseAsDamaged)) ?? {};
    if (PICTURE_TYPES.includes(mime)) return cleanPicture(bytes);
    if (kind === "photo") throw invalid("file", "not_a_photo", "A photo has to be a JPEG, PNG or WebP picture.");
    if (mime === "application/pdf") return cleanPdf(bytes);
    throw invalid("file", "not_a_document", "A document has to be a PDF, or a JPEG, PNG or WebP picture.");
}

/** Judges a file by its content, never by its name or declared type. */
export async function cleanFile(file: Blob, kind: "photo" | "document"): Promise<CleanFile> {
    if (file.size === 0) throw invalid("file", "file_empty", "This file is empty.");
    return checkInTurn(async () => cleanByContent(Buffer.from(await file.arrayBuffer()), kind));
}
