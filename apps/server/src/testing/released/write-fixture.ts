// Writes database.sql and scene.json beside this file, by running the code of version 0.1.0 (commit b654c48).
// Usage: TEST_DATABASE_URL=… npx tsx write-fixture.ts CHECKOUT, where CHECKOUT is that commit, installed.
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { resolve } from "node:path";
import { pathToFileURL } from "node:url";
import { playScene, PUBLIC_URL } from "./play-scene";

const [checkout] = process.argv.slice(2);
if (!checkout) throw new Error("Give the path of an installed checkout of the released commit.");

process.env.TEST_ENGINE = "postgres";
const helpers = {};
for (const name of ["test-server", "api-client", "fixtures", "fleet-fixtures"]) {
    Object.assign(helpers, await import(pathToFileURL(resolve(checkout, `apps/server/src/testing/${name}.ts`)).href));
}

/** Plain statements, which PGlite can run too: no psql commands, and no settings that would outlive the load. */
function dump(databaseUrl: string): string {
    const options = ["--no-owner", "--no-privileges", "--rows-per-insert=1000", databaseUrl];
    const lines = execFileSync("pg_dump", options, { encoding: "utf8" }).split("\n");
    return `${lines.filter((line) => !/^($|--|\\|SET |SELECT pg_catalog.set_config)/.test(line)).join("\n")}\n`;
}

const server = await helpers.startTestServer({ publicUrl: PUBLIC_URL });
try {
    const scene = await playScene(server, helpers);
    writeFileSync(new URL("scene.json", import.meta.url), `${JSON.stringify(scene)}\n`);
    writeFileSync(new URL("database.sql", import.meta.url), dump(server.databaseUrl));
} finally {
    await server.close();
}
