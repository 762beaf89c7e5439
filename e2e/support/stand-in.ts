import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { expect } from "@playwright/test";
import getPort from "get-port";
import { apiClient, ok } from "../../apps/server/src/testing/api-client";
import { pay } from "../../apps/server/src/testing/fixtures";

const COMMAND = fileURLToPath(new URL("../../dist/boat-rental.mjs", import.meta.url));

export interface CallOptions {
    token?: string;
    body?: unknown;
}

export interface Fault {
    method: string;
    path: string;
    status?: number;
    delayMs?: number;
    times?: number;
}

/** The built server, in memory, with its control routes. */
export class StandIn {
    private constructor(
        readonly url: string,
        private readonly child: ChildProcess
    ) {}

    static async start(env: Record<string, string> = {}): Promise<StandIn> {
        const port = await getPort({ host: "127.0.0.1" });
        const url = `http://127.0.0.1:${port}`;
        const child = spawn(process.execPath, [COMMAND, "stand-in", "--port", String(port)], {
            env: { ...process.env, HOST: "127.0.0.1", PUBLIC_URL: url, ...env },
            stdio: ["ignore", "ignore", "inherit"],
        });
        const isUp = (): Promise<boolean> => {
            if (child.exitCode !== null) throw new Error(`The stand-in exited with code ${child.exitCode}`);
            return fetch(`${url}/health`).then(
                (response) => response.ok,
                () => false
            );
        };
        try {
            await expect.poll(isUp, { timeout: 120_000, intervals: [200] }).toBe(true);
        } catch (error) {
            child.kill("SIGKILL");
            throw error;
        }
        return new StandIn(url, child);
    }

    async stop(): Promise<void> {
        if (this.child.kill("SIGKILL")) await once(this.child, "exit");
    }

    /** Takes a path or one of the server's own links. Throws unless the answer is a success. */
    call<Answer = unknown>(method: string, path: string, { token, body }: CallOptions = {}): Promise<Answer> {
        return ok(apiClient(this.url, token).send(method, path, body));
    }

    async setClock(now: string): Promise<void> {
        await this.call("POST", "/stand-in/clock", { body: { now } });
    }

    async addFault(fault: Fault): Promise<void> {
        await this.call("POST", "/stand-in/faults", { body: fault });
    }

    async clearFaults(): Promise<void> {
        await this.call("DELETE", "/stand-in/faults");
    }

    /** Pays a link by Pix, without a browser. */
    async pay(link: string): Promise<void> {
        await pay(apiClient(this.url), link);
    }
}
