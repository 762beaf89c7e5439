import { readFile } from "node:fs/promises";
import { DAY_MS, MAX_FILE_BYTES } from "@boat-rental/core";
import { sql } from "kysely";
import sharp from "sharp";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { ok } from "../../testing/api-client";
import { setClock } from "../../testing/fixtures";
import { pdfSaying, picture, submitVessel, upload, uploadPicture, vesselForm } from "../../testing/fleet-fixtures";
import { START, startTestServer } from "../../testing/test-server";
import { MAX_UNREVIEWED_BYTES } from "./storage-quota";
import { MAX_UNATTACHED_UPLOADS, UNATTACHED_UPLOAD_DAYS } from "./uploads";

let server, owner;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
    await setClock(server.visitor, START);
    owner = await server.signUp();
});

const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);
const sample = (name) => readFile(new URL(`../../testing/files/${name}.pdf`, import.meta.url));
const jpeg = () => picture(900, 900).jpeg().toBuffer();

async function download(url, person) {
    const response = await fetch(url, { headers: { authorization: `Bearer ${person.token}` } });
    return { response, bytes: Buffer.from(await response.arrayBuffer()) };
}

describe("a file is judged by its content", () => {
    test.each([
        ["an empty file", "photos", async () => Buffer.alloc(0), 422, "file_empty"],
        ["text", "photos", async () => Buffer.from("not a picture"), 422, "not_a_photo"],
        ["text", "documents", async () => Buffer.from("not a PDF"), 422, "not_a_document"],
        ["a drawing in SVG", "photos", async () => Buffer.from('<svg width="9" height="9"/>'), 422, "not_a_photo"],
        ["a PDF", "photos", () => pdfSaying("TIE"), 422, "not_a_photo"],
        ["half a JPEG", "photos", () => jpeg().then(firstHalf), 422, "file_damaged"],
        ["half a PNG", "documents", () => picture(900, 900).png().toBuffer().then(firstHalf), 422, "file_damaged"],
        ["half a PDF", "documents", () => pdfSaying("TIE").then(firstHalf), 422, "file_damaged"],
        ["a PDF's header alone", "documents", async () => Buffer.from("%PDF-1.7\n"), 422, "file_damaged"],
        ["a PDF with a password", "documents", () => sample("needs-password"), 422, "pdf_needs_password"],
        ["101 megapixels", "photos", () => picture(10_100, 10_000).jpeg().toBuffer(), 422, "too_many_pixels"],
        ["one byte over 15 MB", "documents", async () => Buffer.alloc(MAX_FILE_BYTES + 1), 413, "file_too_large"],
        ["20 MB", "photos", async () => Buffer.alloc(20 * 1024 * 1024), 413, "file_too_large"],
    ])("%s is refused among %s", async (_what, kind, make, status, code) => {
        expect(await upload(owner, kind, await make(), "boat.jpg")).toMatchObject({ status, body: { code } });
    });

    test("a picture of exactly 15 MB is taken, whatever its name", async () => {
        const padded = Buffer.concat([await jpeg()], MAX_FILE_BYTES);
        expect((await upload(owner, "photos", padded, "notes.txt")).status).toBe(201);
    });

    test("an encrypted PDF that opens without a password is taken", async () => {
        expect((await upload(owner, "documents", await sample("opens-without-password"))).status).toBe(201);
    });

    test("a request without a file names the field", async () => {
        expect((await owner.post("/uploads/photos", { file: "boat.jpg" })).body.fields).toEqual({ file: "required" });
    });
});

test.each(["photos", "documents"])("%s are turned upright and lose their EXIF data", async (kind) => {
    const sideways = await picture(300, 200)
        .withExif({ IFD0: { Artist: "Otto Dono" } })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();
    expect(sideways.includes("Otto Dono")).toBe(true);
    const { id } = await ok(upload(owner, kind, sideways));

    const row = await server.db.selectFrom(kind).selectAll().where("id", "=", id).executeTakeFirstOrThrow();
    const stored = await sharp(row.source ?? row.content).metadata();
    expect([stored.width, stored.height, stored.exif]).toEqual([200, 300, undefined]);
});

test("a PDF comes back unchanged to its owner and staff, and to nobody else", async () => {
    const pdf = await pdfSaying("Apólice");
    const { url } = await ok(upload(owner, "documents", pdf));
    for (const reader of [owner, await server.signUpStaff()]) {
        const { response, bytes } = await download(url, reader);
        expect(bytes.equals(pdf)).toBe(true);
        expect(response.headers.get("content-type")).toBe("application/pdf");
        expect(response.headers.get("cache-control")).toBe("no-store");
    }
    expect((await download(url, await server.signUp())).response.status).toBe(404);
    expect((await server.visitor.get(url)).status).toBe(401);
});

test("files that staff have not approved are bounded per account, and approval makes room", async () => {
    const { vessel } = await submitVessel(owner);
    await server.db
        .updateTable("documents")
        .set({ content: sql`repeat('x', ${MAX_UNREVIEWED_BYTES / 3}::int)::bytea` })
        .where("ownerId", "=", owner.user.id)
        .execute();
    expect(await upload(owner, "photos", await jpeg())).toMatchObject({ status: 409, body: { code: "storage_quota" } });
    expect((await upload(await server.signUp(), "photos", await jpeg())).status).toBe(201);

    await ok((await server.signUpStaff()).post(`/vessels/${vessel.id}/review`, { decision: "approve" }));
    expect((await upload(owner, "photos", await jpeg())).status).toBe(201);
});

describe("unattached uploads", () => {
    test("are swept after 30 days, and a draft that names them is told which to send again", async () => {
        const { vessel } = await submitVessel(owner);
        const form = await vesselForm(owner);
        await setClock(server.visitor, START + DAY_MS);
        form.documentIds.insurance = await uploadPicture(owner, "documents");
        await setClock(server.visitor, START + UNATTACHED_UPLOAD_DAYS * DAY_MS);
        // Back to where the session is still valid.
        await setClock(server.visitor, START + DAY_MS);

        expect((await owner.post("/vessels", form)).body.fields).toEqual({
            "photoIds.0": "upload_missing",
            "documentIds.registration": "upload_missing",
            "documentIds.owner_id": "upload_missing",
        });
        expect((await server.visitor.get(`/photos/${form.photoIds[0]}/card`)).status).toBe(404);
        expect((await owner.get(`/documents/${form.documentIds.insurance}`)).status).toBe(200);
        for (const { url } of [...vessel.photos, ...vessel.documents]) expect((await owner.get(url)).status).toBe(200);
    });

    test("are bounded per account, and the oldest goes first", async () => {
        const ids = [];
        while (ids.length <= MAX_UNATTACHED_UPLOADS) ids.push(await uploadPicture(owner, "documents"));
        expect((await owner.get(`/documents/${ids[0]}`)).status).toBe(404);
        expect((await owner.get(`/documents/${ids[1]}`)).status).toBe(200);
    });
});
