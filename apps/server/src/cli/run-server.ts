import type { Server } from "node:http";
import { setImmediate as nextTurn } from "node:timers/promises";
import type { FastifyInstance } from "fastify";
import { noticeRestore } from "../application/payments/restores";
import type { Assembly } from "./assemble";
import { failsWith, OperatorError } from "./operator-error";
import type { Address } from "./settings";

const STOP_WITHIN_MS = 25_000;
const CHECK_EVERY_MS = 100;
const MAX_WAITING_CONNECTIONS = 512;
const FIRST_PARENT = process.ppid;

function toldToStop(): Promise<unknown> {
    return new Promise((resolve) => {
        // The handlers stay, since one Ctrl-C can arrive twice: from the terminal, and again from npm.
        for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, resolve);
        // npm and npx run the command through a shell, which a signal ends without being passed on.
        if (process.env["npm_lifecycle_script"]?.includes("boat-rental")) {
            setInterval(() => process.ppid !== FIRST_PARENT && resolve(null), CHECK_EVERY_MS);
        }
    });
}

/** Closing the port resets the connections that wait to be accepted, so it closes on the first turn that finds none. */
async function stopAccepting(server: Server): Promise<void> {
    let arrived = true;
    server.on("connection", () => (arrived = true));
    await nextTurn();
    for (let turn = 0; arrived && turn < MAX_WAITING_CONNECTIONS; turn++) {
        arrived = false;
        await nextTurn();
    }
    server.close();
}

async function stop({ app, context, close }: Assembly): Promise<never> {
    context.log.info("stopping");
    setTimeout(() => {
        context.log.error("work was still under way at the deadline; the next process resumes it");
        process.exit(1);
    }, STOP_WITHIN_MS);
    await stopAccepting(app.server);
    // A kept-alive connection would otherwise stay open long after its last answer.
    setInterval(() => app.server.closeIdleConnections(), CHECK_EVERY_MS);
    await close();
    context.log.info("stopped");
    process.exit(0);
}

async function listen(app: Pick<FastifyInstance, "listen">, { host, port }: Address, setting: string): Promise<void> {
    await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== "EADDRINUSE") failsWith(`Cannot listen on ${host}, port ${port}`)(error);
        throw new OperatorError(`Port ${port} is in use. Stop the program that has it, or choose another ${setting}.`);
    });
}

/** Listens and runs the background jobs until the process is told to stop. */
export async function runServer(server: Assembly, address: Address): Promise<void> {
    await server.app.ready();
    await noticeRestore(server.context);
    if (server.metrics) await listen(server.metrics.app, server.metrics.address, "METRICS_PORT");
    await listen(server.app, address, "PORT");
    server.jobs.start();
    void toldToStop().then(() => stop(server));
}
