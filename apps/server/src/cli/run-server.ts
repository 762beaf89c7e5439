import type { Assembly } from "./assemble";

export interface Address {
    host: string;
    port: number;
}

/** Listens and runs the background jobs until the process is told to stop. */
export async function runServer(server: Assembly, address: Address): Promise<void> {
    await server.app.listen(address);
    server.jobs.start();
    for (const signal of ["SIGINT", "SIGTERM"])
        process.once(signal, () => void server.close().then(() => process.exit(0)));
}
