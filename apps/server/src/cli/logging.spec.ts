import { sql } from "kysely";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../testing/test-server";
import { createLog } from "./logging";

const TOKEN = "Zm9vYmFyLWJhei1xdXV4_w";
let lines: string[] = [];
const log = createLog("info", { write: (line) => void lines.push(line) });
let server: TestServer;

beforeAll(async () => {
    server = await startTestServer({ log });
});
afterAll(() => server.close());
beforeEach(() => void (lines = []));

test("a request is logged by its route, without its tokens or its caller", async () => {
    await server.app.inject({ url: `/vessels/${TOKEN}?token=${TOKEN}`, headers: { authorization: `Bearer ${TOKEN}` } });
    await server.app.inject(`/mistyped/${TOKEN}`);
    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
        { level: "info", method: "GET", route: "/vessels/:id", status: 404, ms: expect.any(Number) },
        { route: null, status: 404 },
    ]);
    expect(lines.join()).not.toMatch(new RegExp(`${TOKEN}|127.0.0.1`));
});

test("a database error keeps its cause and loses the row", async () => {
    const statements = [
        sql`insert into users (name, email, phone, cpf, created_at) values ('Ana Souza', 'a', 'b', 'c', now())`,
        sql`select ${"Ana Souza"}::uuid`,
    ];
    for (const statement of statements) await statement.execute(server.db).catch((err) => log.error({ err }, "failed"));
    expect(lines.map((line) => JSON.parse(line).err)).toMatchObject([
        { code: "23514", message: expect.stringContaining("users_cpf_check") },
        { code: "22P02", message: "invalid input syntax for type uuid: [value]" },
    ]);
    expect(lines.join()).not.toContain("Ana Souza");
});

test("addresses, numbers and tokens that a library quotes are masked, also in a cause", () => {
    const cause = new Error(`550 <ana@example.com> 529.982.247-25 +5511987654321 "/pay/${TOKEN}"`);
    log.error(Object.assign(new Error(cause.message, { cause }), { config: { secret: TOKEN } }));
    const masked = '550 <[address]> [number] +[number] "/pay/[token]"';
    expect(JSON.parse(lines[0])).toMatchObject({ msg: masked, err: { message: masked, cause: { message: masked } } });
    expect(lines[0]).not.toContain(TOKEN);
});
