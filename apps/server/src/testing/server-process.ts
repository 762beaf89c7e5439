import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import getPort from "get-port";

const MAIN = fileURLToPath(new URL("../cli/main.ts", import.meta.url));
const COMMAND = process.env.INSTALLED_COMMAND ? [process.env.INSTALLED_COMMAND] : ["--import", "tsx", MAIN];

function spawnCommand(args: string[], env: Record<string, string>) {
    // Only the given settings, so that a developer's own DATABASE_URL or SMTP_URL is never used.
    const child = spawn(process.execPath, [...COMMAND, ...args], {
        env: { PATH: process.env.PATH, ...env },
    });
    let output = "";
    for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
    return { child, output: () => output, exited: once(child, "close").then(([code]) => code) };
}

/** Runs `boat-rental` to its end. */
export async function runCommand(args: string[], env: Record<string, string> = {}) {
    const { output, exited } = spawnCommand(args, env);
    return { code: await exited, output: output() };
}

function isHealthy(url: string) {
    return fetch(`${url}/health`).then(
        (response) => response.ok,
        () => false
    );
}

/** Runs a server mode of `boat-rental` as a process of its own, on a free port unless `env.PORT` names one. */
export async function startServerProcess(args: string[], env: Record<string, string> = {}) {
    const port = env.PORT ?? String(await getPort({ host: "127.0.0.1" }));
    const url = `http://127.0.0.1:${port}`;
    const { child, output, exited } = spawnCommand(args, { ...env, PORT: port });
    const stop = (signal: NodeJS.Signals = "SIGTERM") => {
        child.kill(signal);
        return exited;
    };

    const giveUpAt = Date.now() + 90_000;
    while (!(await isHealthy(url))) {
        if (child.exitCode !== null || Date.now() > giveUpAt) {
            await stop("SIGKILL");
            throw new Error(`The server did not start:\n${output()}`);
        }
        await sleep(50);
    }
    return { url, port, pid: child.pid, output, stop };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
