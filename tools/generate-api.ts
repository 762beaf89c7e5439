// Writes the OpenAPI file and the client generated from it. With --check, fails when either was stale.
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { describeApi } from "../apps/server/src/cli/openapi";

const DESCRIPTION = "api/openapi.json";
const CLIENT = "libs/api/src/lib/generated/endpoints.ts";

function contents(): string {
    return [DESCRIPTION, CLIENT].map((path) => (existsSync(path) ? readFileSync(path, "utf8") : "")).join();
}

const before = contents();
writeFileSync(DESCRIPTION, await describeApi());
execFileSync("rtk-query-codegen-openapi", ["libs/api/codegen.json"], {
    stdio: ["ignore", "ignore", "inherit"],
    shell: process.platform === "win32",
});
execFileSync("oxfmt", [CLIENT], { shell: process.platform === "win32" });

if (process.argv.includes("--check") && contents() !== before) {
    console.error(`${DESCRIPTION} or the generated client was stale. Both are now rewritten: commit them.`);
    process.exitCode = 1;
}
