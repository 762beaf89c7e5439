import { once } from "node:events";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";
import { MAX_DECODED_BYTES } from "../heavy-work";

export type PdfOutcome = "opens" | "needs_password" | "damaged" | "too_heavy";

const TIME_LIMIT_MS = 20_000;
const WATCH_EVERY_MS = 20;

const READER = `
    const { parentPort, workerData } = require("node:worker_threads");
    const { getDocumentProxy, getResolvedPDFJS } = require(workerData.library);
    getResolvedPDFJS().then(() =>
        getDocumentProxy(workerData.bytes, { verbosity: 0 })
            .then((pdf) => pdf.getPage(1))
            .then(() => "opens", (error) => (error.name === "PasswordException" ? "needs_password" : "damaged"))
            .then((outcome) => parentPort.postMessage(outcome)));`;

/** Opens the first page with pdf.js, in a thread that is ended when it takes too much time or memory. */
export async function tryOpeningPdf(bytes: Uint8Array): Promise<PdfOutcome> {
    const library = createRequire(import.meta.url).resolve("unpdf");
    const worker = new Worker(READER, { eval: true, execArgv: [], workerData: { library, bytes } });

    // A thread's own limits leave out its buffers, which is where a small file unpacks. A buffer grows by doubling.
    const ceiling = process.memoryUsage.rss() + MAX_DECODED_BYTES / 2;
    const giveUpAt = performance.now() + TIME_LIMIT_MS;
    const pastLimit = new AbortController();
    const watch = setInterval(() => {
        if (process.memoryUsage.rss() > ceiling || performance.now() > giveUpAt) pastLimit.abort();
    }, WATCH_EVERY_MS);

    try {
        const [outcome] = await once(worker, "message", { signal: pastLimit.signal });
        return outcome;
    } catch (error) {
        if (pastLimit.signal.aborted) return "too_heavy";
        throw error;
    } finally {
        clearInterval(watch);
        await worker.on("error", () => {}).terminate();
    }
}
