import { once } from "node:events";
import { createServer } from "node:net";
import getPort from "get-port";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { startLocalBank, type LocalBank } from "../testing/local-bank";
import { runCommand } from "../testing/server-process";
import { paymentsFrom } from "./payment-settings";

async function errorsOf(args: string[], env = {}) {
    const { code, output } = await runCommand(args, env);
    expect(code).toBe(1);
    expect(output).not.toMatch(/^\s+at |hunter2/m);
    return output.split("\n").filter((line) => line.startsWith("error: "));
}

describe("an operator's mistake is one line, with no stack and no password", () => {
    test("serve names everything that is missing or wrong at once", async () => {
        const errors = await errorsOf(["serve"], {
            DATABASE_URL: "mysql://root:hunter2@localhost",
            PUBLIC_URL: "http://boats.example",
            TRUSTED_PROXIES: "0.0.0.0/0",
            PIX_KEY: "a-key",
            PIX_CLIENT_ID: " ",
        });
        const named = errors.map((line) => /^error: (\w+ is not \w+)/.exec(line)?.[1]);
        expect(named).toEqual(
            expect.arrayContaining([
                "DATABASE_URL is not valid",
                "PUBLIC_URL is not valid",
                "TRUSTED_PROXIES is not valid",
                "PIX_API_URL is not set",
                "PIX_CLIENT_ID is not set",
                "PIX_TLS_KEY_FILE is not set",
                "SMTP_URL is not set",
            ])
        );
    });

    test("a port that is no port", async () => {
        expect(await errorsOf(["demo"], { PORT: "80800" })).toEqual([expect.stringContaining("from 1 to 65535")]);
    });

    test("a port in use", async () => {
        const port = await getPort({ host: "127.0.0.1" });
        const occupant = createServer().listen(port, "127.0.0.1");
        await once(occupant, "listening");
        const errors = await errorsOf(["stand-in", "--port", String(port)]).finally(() => occupant.close());
        expect(errors).toEqual([expect.stringContaining(`Port ${port} is in use`)]);
    });

    test("a database that cannot be reached", async () => {
        const DATABASE_URL = `postgres://boats:hunter2@127.0.0.1:${await getPort({ host: "127.0.0.1" })}/boats`;
        expect(await errorsOf(["db", "migrate"], { DATABASE_URL })).toEqual([
            expect.stringContaining("Cannot connect to the database: connect ECONNREFUSED"),
        ]);
    });
});

describe("the choice of gateway", () => {
    let bank: LocalBank;
    beforeAll(async () => {
        bank = await startLocalBank();
    });
    afterAll(() => bank.close());

    test("the sandbox runs only when asked for, and never beside a real gateway", async () => {
        expect(() => paymentsFrom({})).toThrow("No payment gateway is set");
        expect(paymentsFrom({ SANDBOX_PAYMENTS: "true" })).toBe("sandbox");
        expect(await paymentsFrom({ ...bank.settings, SANDBOX_PAYMENTS: "false" })()).toMatchObject([{ name: "pix" }]);
        expect(() => paymentsFrom({ ...bank.settings, SANDBOX_PAYMENTS: "true" })).toThrow("cannot be on beside");
    });

    test("a certificate that does not go with its key is found at the start", () => {
        const settings = { ...bank.settings, PIX_TLS_CERT_FILE: bank.settings.PIX_TLS_CA_FILE };
        expect(() => paymentsFrom(settings)).toThrow("are not a certificate and its key");
    });
});
