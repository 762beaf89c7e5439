import getPort from "get-port";
import { pino } from "pino";
import { Agent, setGlobalDispatcher } from "undici";
import { openPostgres } from "../database/connection";
import { createTestDatabase } from "./databases";
import { startLocalBank } from "./local-bank";
import { startNginx } from "./nginx";
import { startServerProcess } from "./server-process";
import { startSmtpServer } from "./smtp-server";

const freePort = async () => String(await getPort({ host: "127.0.0.1" }));

/** All that the production page asks an operator for, on loopback, with two ports left for the servers. */
export async function startSurroundings() {
    const ports = [await freePort(), await freePort()];
    const [bank, smtp, database, nginx] = await Promise.all([
        startLocalBank(),
        startSmtpServer(),
        createTestDatabase(),
        startNginx(ports),
    ]);
    setGlobalDispatcher(new Agent({ connect: { ca: nginx.ca } }));
    const storage = openPostgres(database.url, pino({ level: "silent" }));
    return {
        ports,
        bank,
        smtp,
        nginx,
        db: storage.db,
        settings: {
            ...bank.settings,
            ...smtp.env,
            DATABASE_URL: database.url,
            PUBLIC_URL: nginx.url,
            TRUSTED_PROXIES: "loopback",
        },
        async close() {
            await Promise.all([nginx.stop(), bank.close(), smtp.stop(), storage.close()]);
            await database.drop();
        },
    };
}

/** Two `serve` processes in those surroundings. */
export async function startProductionSite() {
    const around = await startSurroundings();
    const metricsPorts = [await freePort(), await freePort()];
    const everStarted = [];
    async function start(index: number) {
        const env = { ...around.settings, PORT: around.ports[index], METRICS_PORT: metricsPorts[index] };
        const server = await startServerProcess(["serve"], env);
        everStarted.push(server);
        return server;
    }
    const servers = await Promise.all([0, 1].map(start));
    return {
        ...around,
        servers,
        metricsUrls: metricsPorts.map((port) => `http://127.0.0.1:${port}/metrics`),
        async restart(index: number) {
            const code = await servers[index].stop();
            servers[index] = await start(index);
            return code;
        },
        logs: async () => everStarted.map((server) => server.output()).join("") + (await around.nginx.logs()),
        async close() {
            await Promise.all(servers.map((server) => server.stop()));
            await around.close();
        },
    };
}
