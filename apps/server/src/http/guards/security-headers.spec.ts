import Fastify from "fastify";
import { expect, test } from "vitest";
import { addSecurityHeaders } from "./security-headers";

async function headersOf(publicUrl: string, headers: Record<string, string>) {
    const app = Fastify();
    addSecurityHeaders(app, publicUrl);
    app.get("/", (_request, reply) => reply.headers(headers).send("{}"));
    const answer = await fetch(await app.listen({ host: "127.0.0.1", port: 0 }));
    await app.close();
    return Object.fromEntries(answer.headers);
}

const PAGE = { "content-type": "text/html; charset=utf-8" };

test("a page may not be framed by another site or run foreign scripts, and can reach its own socket", async () => {
    const headers = await headersOf("https://boats.example", PAGE);
    expect(headers).toMatchObject({ "x-frame-options": "SAMEORIGIN", "referrer-policy": "no-referrer" });
    expect(headers["content-security-policy"]).toMatch(/default-src 'self';.*connect-src [^;]*wss:\/\/boats.example/);
});

test("a page's own policy stands", async () => {
    const own = { "content-security-policy": "default-src 'none'", "referrer-policy": "same-origin" };
    expect(await headersOf("https://boats.example", { ...PAGE, ...own })).toMatchObject(own);
});

test("every answer of an https site insists on https, and no answer of a plain one does", async () => {
    expect(await headersOf("https://boats.example", { "content-type": "application/json" })).toMatchObject({
        "strict-transport-security": "max-age=15552000",
        "x-content-type-options": "nosniff",
    });
    expect(JSON.stringify(await headersOf("http://192.168.0.10:8080", PAGE))).not.toMatch(/strict-transport|upgrade-/);
});
