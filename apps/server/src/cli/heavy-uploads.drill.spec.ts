import { execFileSync } from "node:child_process";
import { readFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { deflateSync } from "node:zlib";
import { afterAll, beforeAll, expect, test } from "vitest";
import { apiClient, PASSWORD, signUp } from "../testing/api-client";
import { fileForm, pdfSaying, picture } from "../testing/fleet-fixtures";
import { startProductionSite } from "../testing/production-site";

const GIGABYTE = 1e9;
const SLOW = { timeout: 400_000 };
let site, server, owners;

beforeAll(async () => {
    site = await startProductionSite();
    [server] = site.servers;
    owners = await Promise.all(Array.from({ length: 10 }, () => signUp(server.url)));
});
afterAll(() => site.close());

async function memory(figure) {
    const status = await readFile(`/proc/${server.pid}/status`, "utf8");
    return Number(status.match(new RegExp(`${figure}:\\s+(\\d+)`))[1]) * 1024;
}

/** The most that the kernel has seen the process hold. */
const peakBytes = () => memory("VmHWM");

/** Past this the kernel refuses more. It counts memory that is never touched too, so it cannot stand for the 1 GB. */
async function allowMore(bytes) {
    execFileSync("prlimit", [`--pid=${server.pid}`, `--data=${(await memory("VmData")) + bytes}:`]);
}

/** Sends a file as the app does, again while the server is busy. */
async function send(bytes, index) {
    for (let tries = 0; tries < 60; tries++) {
        const headers = { "x-forwarded-for": `198.51.100.${index}` };
        const { status, body } = await owners[index].post("/uploads/documents", fileForm(bytes), headers);
        if (body.code !== "busy") return body.code ?? status;
        await sleep(body.retryAfterSeconds * 1000);
    }
    return "always busy";
}

/** A small PDF whose table of objects unpacks to 1.2 GB. */
function swellingPdf() {
    const packed = deflateSync(deflateSync(Buffer.alloc(1.2 * GIGABYTE), { level: 1 }));
    const table = `<</Type/XRef/W[4 4 4]/Size 100000000/Root 2 0 R/Filter[/FlateDecode/FlateDecode]/Length ${packed.length}>>`;
    const [head, tail] = [`%PDF-1.7\n1 0 obj\n${table}\nstream\n`, "\nendstream\nendobj\nstartxref\n9\n%%EOF\n"];
    return Buffer.concat([Buffer.from(head), packed, Buffer.from(tail)]);
}

test("ten owners send the largest pictures at once, while someone signs in", SLOW, async () => {
    const largest = () => picture(10_000, 10_000);
    const files = [
        await largest().withMetadata({ orientation: 6 }).jpeg({ progressive: true }).toBuffer(),
        await largest().ensureAlpha().png({ progressive: true, compressionLevel: 3 }).toBuffer(),
        await largest().webp({ lossless: true, effort: 0 }).toBuffer(),
        await largest().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    ];
    let answered = 0;
    const uploads = Promise.all(owners.map((_, index) => send(files[index % 4], index).finally(() => answered++)));
    await sleep(300);
    const signIn = await apiClient(server.url).post("/auth/login", { email: owners[0].user.email, password: PASSWORD });
    expect(signIn.status).toBe(200);
    expect(answered).toBeLessThan(5);
    expect(await uploads).toEqual(Array(10).fill(201));
    expect(await peakBytes()).toBeLessThan(GIGABYTE);
});

test("ten valid PDFs at once are all taken", SLOW, async () => {
    const pdf = await pdfSaying("Apólice");
    expect(await Promise.all(owners.map((_, index) => send(pdf, index)))).toEqual(Array(10).fill(201));
});

test("a file that would not fit in memory is refused as too heavy, and not as damaged", SLOW, async () => {
    const wholeColour = await picture(10_000, 10_000)
        .jpeg({ progressive: true, chromaSubsampling: "4:4:4" })
        .toBuffer();
    expect([await send(wholeColour, 0), await send(swellingPdf(), 1)]).toEqual(["file_too_heavy", "file_too_heavy"]);
    expect(await peakBytes()).toBeLessThan(GIGABYTE);
});

test("a sound picture for which memory has run out is busy, and not damaged", SLOW, async () => {
    const file = await picture(10_000, 10_000).ensureAlpha().png({ progressive: true, compressionLevel: 3 }).toBuffer();
    await allowMore(0.35 * GIGABYTE);
    expect((await owners[2].post("/uploads/documents", fileForm(file))).body.code).toBe("busy");
    await allowMore(10 * GIGABYTE);
    expect(await send(file, 2)).toBe(201);
});
