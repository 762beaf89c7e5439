import { once } from "node:events";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";
import { MAX_PICTURE_PIXELS, PICTURE_SIDE } from "@boat-rental/core";
import { fileTypeFromBuffer } from "file-type";
import sharp from "sharp";
import { invalid } from "../../domain/errors";
import type { Upload } from "../../domain/fleet";

export interface CleanFile {
    mediaType: Upload["mediaType"];
    content: Buffer;
}

const PICTURE_TYPES = ["image/jpeg", "image/png", "image/webp"];
const PDF_TIME_LIMIT_MS = 10_000;

// The pages of an encrypted PDF cannot be counted, yet most such files open without a password.
const PDF_CHECK = `
    const { parentPort, workerData } = require("node:worker_threads");
    console.warn = () => {};
    require(workerData.library).PDFDocument.load(workerData.bytes, { ignoreEncryption: true, updateMetadata: false })
        .then((pdf) => parentPort.postMessage(pdf.isEncrypted || pdf.getPageCount() > 0));`;

function refuseAsDamaged(): never {
    throw invalid("file", "file_damaged", "This file is damaged and cannot be opened.");
}

/** Parsing can take long, so it runs in a thread that can be ended. */
async function cleanPdf(bytes: Buffer): Promise<CleanFile> {
    // Each thread loads the library anew, which takes a quarter of the time from its single-file build.
    const library = createRequire(import.meta.url).resolve("pdf-lib/dist/pdf-lib.min.js");
    const worker = new Worker(PDF_CHECK, { eval: true, execArgv: [], workerData: { library, bytes } });
    const [opens] = await once(worker, "message", { signal: AbortSignal.timeout(PDF_TIME_LIMIT_MS) })
        .catch(refuseAsDamaged)
        .finally(() => worker.on("error", () => {}).terminate());
    return opens ? { mediaType: "application/pdf", content: bytes } : refuseAsDamaged();
}

/** Encoding afresh proves that the picture decodes, and leaves its EXIF data behind. */
async function cleanPicture(bytes: Buffer): Promise<CleanFile> {
    const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuseAsDamaged);
    if (width * height > MAX_PICTURE_PIXELS) {
        throw invalid("file", "too_many_pixels", "A picture may have at most 100 megapixels.");
    }
    const content = await sharp(bytes, { autoOrient: true, failOn: "error" })
        .resize(PICTURE_SIDE, PICTURE_SIDE, { fit: "inside", withoutEnlargement: true })
        .flatten({ background: "white" })
        .jpeg({ quality: 85 })
        .toBuffer()
        .catch(refuseAsDamaged);
    return { mediaType: "image/jpeg", content };
}

/** Judges a file by its content, never by its name or declared type. */
export async function cleanFile(bytes: Buffer, kind: "photo" | "document"): Promise<CleanFile> {
    if (bytes.length === 0) throw invalid("file", "file_empty", "This file is empty.");
    const { mime = "" } = (await fileTypeFromBuffer(bytes).catch(refuseAsDamaged)) ?? {};
    if (PICTURE_TYPES.includes(mime)) return cleanPicture(bytes);
    if (kind === "photo") throw invalid("file", "not_a_photo", "A photo has to be a JPEG, PNG or WebP picture.");
    if (mime === "application/pdf") return cleanPdf(bytes);
    throw invalid("file", "not_a_document", "A document has to be a PDF, or a JPEG, PNG or WebP picture.");
}
