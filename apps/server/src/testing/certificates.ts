import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { generate } from "selfsigned";

async function issue(commonName: string, options: Parameters<typeof generate>[1]) {
    const pair = await generate([{ name: "commonName", value: commonName }], {
        keyType: "ec",
        algorithm: "sha256",
        notBeforeDate: new Date(Date.now() - 60_000),
        ...options,
    });
    return { cert: pair.cert, key: pair.private };
}

/** A new authority, a loopback server and a client that it vouches for, and the client's files on disk. */
export async function makeCertificates() {
    const ca = await issue("Test authority", { extensions: [{ name: "basicConstraints", cA: true }] });
    const server = await issue("Test bank", {
        ca,
        extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }],
    });
    const client = await issue("Test client", { ca, extensions: [{ name: "extKeyUsage", clientAuth: true }] });

    const folder = await mkdtemp(join(tmpdir(), "boat-certificates-"));
    async function saved(name: string, content: string) {
        await writeFile(join(folder, name), content);
        return join(folder, name);
    }
    return {
        server: { ...server, ca: ca.cert },
        client: { ...client, ca: ca.cert },
        files: {
            cert: await saved("client.crt", client.cert),
            key: await saved("client.key", client.key),
            ca: await saved("ca.crt", ca.cert),
        },
        remove: () => rm(folder, { recursive: true, force: true }),
    };
}
