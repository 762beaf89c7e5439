import { openAsBlob } from "node:fs";
import multipart from "@fastify/multipart";
import { MAX_FILE_BYTES } from "@boat-rental/core";
import type { FastifyRequest } from "fastify";
import type { Context } from "../../application/context";
import { readDocument, storeUpload } from "../../application/fleet/uploads";
import { invalid, Refusal } from "../../domain/errors";
import { IdParams } from "../../domain/fields";
import { Upload } from "../../domain/fleet";
import { FileUpload } from "../../domain/fleet-requests";
import type { App } from "../router";

const MAX_SIZE = `${MAX_FILE_BYTES / 2 ** 20} MB`;

const UPLOADS = [
    { kind: "photo", operationId: "uploadPhoto", summary: `Store a JPEG, PNG or WebP picture of up to ${MAX_SIZE}` },
    { kind: "document", operationId: "uploadDocument", summary: `Store a PDF or a picture of up to ${MAX_SIZE}` },
] as const;

const MAX_ENVELOPE_BYTES = 16 * 1024;

function refuseAsTooLarge(): never {
    throw new Refusal(413, invalid("file", "file_too_large", `A file may be at most ${MAX_SIZE}.`).body);
}

function refuseAsCutShort(error: Error): never {
    // A full disk is our fault, and not the sender's.
    if ("path" in error || ("syscall" in error && error.syscall === "write")) throw error;
    throw invalid("file", "upload_interrupted", "The upload is cut short or malformed.");
}

/** Keeps the file on disk until the answer, so that uploads under way or waiting their turn take no memory. */
async function readFile(request: FastifyRequest): Promise<void> {
    if (!request.isMultipart()) return;
    if (Number(request.headers["content-length"]) > MAX_FILE_BYTES + MAX_ENVELOPE_BYTES) refuseAsTooLarge();
    const [part] = (await request.saveRequestFiles().catch(refuseAsCutShort)).files;
    request.body = { file: part && (await openAsBlob(part.filepath)) };
    // The library's own error misses a file that ends within the chunk that crosses the limit.
    if (part?.file.truncated) refuseAsTooLarge();
}

export async function uploadRoutes(app: App, context: Context): Promise<void> {
    const tags = ["uploads"];
    await app.register(multipart, {
        throwFileSizeLimit: false,
        limits: { files: 1, fields: 4, fieldSize: 1024, fileSize: MAX_FILE_BYTES },
    });

    for (const { kind, ...naming } of UPLOADS) {
        app.post(
            `/uploads/${kind}s`,
            {
                config: { rateLimit: { max: 60, timeWindow: "1 minute" } },
                preValidation: readFile,
                schema: {
                    ...naming,
                    tags,
                    consumes: ["multipart/form-data"],
                    body: FileUpload,
                    response: { 201: Upload },
                },
            },
            async ({ caller, body }, reply) =>
                reply.code(201).send(await storeUpload(context, caller.userId, kind, body.file))
        );
    }

    app.get(
        "/documents/:id",
        {
            schema: {
                operationId: "getDocument",
                summary: "A document's PDF or JPEG, for its owner and staff",
                tags,
                params: IdParams,
            },
        },
        async ({ caller, params }, reply) => {
            const { mediaType, content } = await readDocument(context, caller, params.id);
            return reply
                .type(mediaType)
                .headers({ "cache-control": "no-store", "content-disposition": "attachment" })
                .send(content);
        }
    );
}
