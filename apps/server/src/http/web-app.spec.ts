import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { get } from "node:http";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { text } from "node:stream/consumers";
import { gzipSync } from "node:zlib";
import Fastify from "fastify";
import { afterAll, beforeAll, expect, test } from "vitest";
import { serveWebApp } from "./web-app";

const FILES = {
    "secret.txt": "beside the build",
    "app/index.html": "the app",
    "app/_expo/main-1a2b.js": "the script",
    "app/_expo/main-1a2b.js.gz": gzipSync("the script, compressed at build time"),
    "app/assets/.pnpm/icons.ttf": "the font",
};
const app = Fastify();
let folder: string;
let url: string;

beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), "boat-web-"));
    for (const [path, content] of Object.entries(FILES)) {
        await mkdir(dirname(join(folder, path)), { recursive: true });
        await writeFile(join(folder, path), content);
    }
    await serveWebApp(app, join(folder, "app"));
    url = await app.listen({ host: "127.0.0.1", port: 0 });
});
afterAll(() => app.close().finally(() => rm(folder, { recursive: true })));

test.each(["/", "/app", "/app/trips/123"])("%s opens the app, which is never cached", async (path) => {
    const answer = await fetch(url + path);
    expect([await answer.text(), answer.headers.get("cache-control")]).toEqual(["the app", "public, max-age=0"]);
});

test.each([
    ["/app/_expo/main-1a2b.js", "the script, compressed at build time"],
    ["/app/assets/.pnpm/icons.ttf", "the font"],
])("%s is cached for good", async (path, content) => {
    const answer = await fetch(url + path);
    expect([await answer.text(), answer.headers.get("cache-control")]).toEqual([
        content,
        expect.stringContaining("immutable"),
    ]);
});

test.each(["_expo/old.js", "assets/", "assets/%00", "assets/../../secret.txt", "assets/..%2f..%2fsecret.txt"])(
    "/app/%s is refused",
    async (path) => {
        // Unlike fetch, this sends the dots as they are.
        const answer = await new Promise((resolve) => get(url, { path: `/app/${path}` }, resolve));
        expect(await text(answer)).not.toContain("beside the build");
        expect([400, 403, 404]).toContain(answer.statusCode);
    }
);
