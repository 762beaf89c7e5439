import { exec, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseEnv, promisify } from "node:util";
import { addDays, dateOf } from "@boat-rental/core";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { apiClient, ok, signUp } from "../testing/api-client";
import { addVessel, book, openAttempt } from "../testing/fixtures";
import { blocksUnder } from "../testing/production-page";
import { startSurroundings } from "../testing/production-site";

const PATIENTLY = { timeout: 60_000, interval: 200 };

/** Runs a block of the page, which fails on the first command that does. */
async function run(block, cwd, env = {}) {
    const options = { cwd, env: { ...process.env, ...env }, maxBuffer: 2 ** 26 };
    const { stdout, stderr } = await promisify(exec)(`set -e\n${block}`, options);
    return stdout + stderr;
}

test(
    "an operator who follows the production page takes a payment, and restores a backup",
    { timeout: 900_000 },
    async () => {
        const scratch = await mkdtemp(join(tmpdir(), "boat-production-"));
        const folder = join(scratch, "server");
        await mkdir(folder);
        const { settings, ports, nginx, bank, db, close } = await startSurroundings();
        const database = new URL(settings.DATABASE_URL);
        const restored = `${database.pathname.slice(1)}_restored`;
        let stopServer = async () => {};
        onTestFinished(async () => {
            await stopServer();
            await sql`drop database if exists ${sql.id(restored)} with (force)`.execute(db);
            await close();
            await rm(scratch, { recursive: true, force: true });
        });

        const [pack, install] = blocksUnder("Install", { "/path/to": scratch });
        await run(pack, process.cwd(), { npm_config_pack_destination: scratch });
        expect(await run(install, folder, { npm_config_local_prefix: folder })).not.toMatch(/EBADENGINE/);

        const [example, serve] = blocksUnder("Run");
        async function startServer(own = {}) {
            // The page's own settings with local values, and the local bank's authority.
            const names = [...Object.keys(parseEnv(example)), "PIX_TLS_CA_FILE"];
            const values = { ...settings, ...own };
            await writeFile(
                join(folder, "boat-rental.env"),
                names.map((name) => `${name}="${values[name]}"\n`).join("")
            );
            const env = { PATH: process.env.PATH, PORT: ports[0] };
            const server = spawn("sh", ["-c", `exec ${serve}`], { cwd: folder, env, stdio: "ignore" });
            const exited = once(server, "exit");
            stopServer = async () => void (server.kill(), await exited);
            await expect.poll(async () => (await apiClient(nginx.url).get("/health")).status, PATIENTLY).toBe(200);
        }
        await startServer();
        expect(await ok(apiClient(nginx.url).get("/app/"))).toContain("<script");

        const [staff, renter] = [await signUp(nginx.url), await signUp(nginx.url)];
        await run(blocksUnder("Staff", { "ana@example.com": staff.user.email })[0], folder);
        expect((await ok(staff.get("/me"))).roles).toContain("staff");

        const { id, paymentUrl } = await book(
            renter,
            await addVessel(db, staff.user.id),
            addDays(dateOf(Date.now()), 30)
        );
        const paymentId = await openAttempt(renter, paymentUrl);
        const status = async () => (await ok(renter.get(`/bookings/${id}`))).status;
        const [dump, restore] = blocksUnder("Backup and restore", {
            "postgres://boats:password@localhost/boats": database.href,
            boats_restored: restored,
        });
        await run(dump, folder);
        bank.pay(paymentId);
        await expect.poll(status, PATIENTLY).toBe("confirmed");
        const [audit] = blocksUnder("Audit");
        expect(await run(audit, folder)).toContain("Differences: 0");

        await stopServer();
        const { hostname: PGHOST, port: PGPORT, username: PGUSER, password: PGPASSWORD } = database;
        await run(restore, folder, { PGHOST, PGPORT, PGUSER, PGPASSWORD });
        await startServer({ DATABASE_URL: new URL(restored, database).href });
        await expect.poll(status, PATIENTLY).toBe("confirmed");
        expect(await run(audit, folder)).toContain("Differences: 0");
    }
);
