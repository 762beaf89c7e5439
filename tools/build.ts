// Builds dist/: the server as one file, and the app's web build. A part whose sources did not change is skipped.
import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { filesUnder, NOT_SOURCE } from "./source-files";
import { finishWebPage } from "./web-page";
import { writeWebTwins } from "./web-twins";

const STAMPS = "node_modules/.cache/boat-rental";

async function buildIfChanged(
    name: string,
    sources: string[],
    output: string,
    build: () => Promise<void> | void
): Promise<void> {
    const hash = createHash("sha256");
    for (const file of [...sources, "libs", "pnpm-lock.yaml", "tools/build.ts"].flatMap((path) =>
        filesUnder(path, NOT_SOURCE)
    )) {
        hash.update(file).update(readFileSync(file));
    }
    const fingerprint = hash.digest("hex");
    const stamp = join(STAMPS, name);
    if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, "utf8") === fingerprint) {
        return console.log(`The ${name} is up to date.`);
    }
    console.log(`Building the ${name}…`);
    rmSync(stamp, { force: true });
    await build();
    mkdirSync(STAMPS, { recursive: true });
    writeFileSync(stamp, fingerprint);
}

// Two packages in package.json keep an install on Node 20 free of warnings, which their dependencies would cause:
// @fastify/static is a devDependency, and so is bundled, and light-my-request holds Fastify to an earlier version of it.
async function buildServer(): Promise<void> {
    const { build } = await import("tsdown");
    await build({
        config: false,
        entry: { "boat-rental": "apps/server/src/cli/main.ts" },
        clean: false,
        dts: false,
        logLevel: "warn",
    });
    // The package's types: what an operator needs to write a gateway.
    cpSync("apps/server/src/gateways/payment-gateway.ts", "dist/gateway.d.ts");
    // The server reads these from beside its own file.
    for (const folder of ["database/revisions", "database/code", "http/pages/templates"]) {
        const copy = join("dist", folder.split("/").at(-1) ?? folder);
        rmSync(copy, { recursive: true, force: true });
        cpSync(join("apps/server/src", folder), copy, { recursive: true });
    }
}

async function buildWebApp(): Promise<void> {
    console.log("This takes a minute or two the first time.");
    // The web build calls the server that it came from, whatever address is set for the phone builds.
    const env = {
        ...process.env,
        WEB_TWINS: await writeWebTwins(),
        EXPO_PUBLIC_API_URL: "",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        CI: "1",
    };
    execSync("npx expo export --platform web --output-dir dist/web", {
        cwd: "apps/mobile",
        env,
        stdio: ["ignore", "ignore", "inherit"],
    });
    rmSync("dist/app", { recursive: true, force: true });
    cpSync(resolve("apps/mobile/dist/web"), "dist/app", { recursive: true });
    finishWebPage("dist/app");
    for (const file of filesUnder("dist/app").filter((path) => /\.(js|ttf|html)$/.test(path))) {
        const content = readFileSync(file);
        writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
        writeFileSync(`${file}.br`, brotliCompressSync(content));
    }
}

await buildIfChanged("server", ["apps/server"], "dist/boat-rental.mjs", buildServer);
if (!process.argv.includes("--server-only"))
    await buildIfChanged(
        "app",
        ["apps/mobile", "tools/web-page.ts", "tools/web-twins.ts", "tools/app-art"],
        "dist/app/index.html",
        buildWebApp
    );
