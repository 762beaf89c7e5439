import { spawn } from "node:child_process";
import { once } from "node:events";
import { chmod, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import getPort from "get-port";
import pRetry from "p-retry";
import { makeCertificates } from "./certificates";
import { blocksUnder } from "./production-page";

/** nginx with the production page's file, in front of two ports. */
export async function startNginx([first, second]: (string | number)[]) {
    const folder = await mkdtemp(join(tmpdir(), "boat-nginx-"));
    await chmod(folder, 0o755);
    const inFolder = (name: string) => join(folder, name);
    const [plainPort, port] = [await getPort({ host: "127.0.0.1" }), await getPort({ host: "127.0.0.1" })];
    const { server: tls, remove } = await makeCertificates();
    await remove();

    const [site] = blocksUnder("Proxy", {
        ":8080": `:${first}`,
        ":8081": `:${second}`,
        "listen 80;": `listen 127.0.0.1:${plainPort};`,
        "listen 443 ": `listen 127.0.0.1:${port} `,
        "/etc/boat-rental": folder,
        "/var/log/nginx": folder,
    });
    const temporary = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map((use) => `${use}_temp_path ${use};`);
    // The logs that a distribution's own nginx.conf sets up around the site's file.
    const main = `daemon off; pid nginx.pid; error_log error.log; events {}
        http { access_log access.log; ${temporary.join(" ")} ${site} }`;
    await writeFile(inFolder("nginx.conf"), main);
    await writeFile(inFolder("site.crt"), tls.cert);
    await writeFile(inFolder("site.key"), tls.key);

    const nginx = spawn("nginx", ["-p", folder, "-c", "nginx.conf", "-e", "error.log"], { stdio: "inherit" });
    await once(nginx, "spawn");
    await pRetry(() => once(connect(port, "127.0.0.1").end().resume(), "close"), { minTimeout: 20 });

    const logFiles = ["error.log", "access.log", "boat-rental.log"];
    return {
        url: `https://127.0.0.1:${port}`,
        plainUrl: `http://127.0.0.1:${plainPort}`,
        ca: tls.ca,
        logs: async () =>
            (await Promise.all(logFiles.map((name) => readFile(inFolder(name), "utf8").catch(() => "")))).join(""),
        async stop() {
            nginx.kill();
            await once(nginx, "close");
            await rm(folder, { recursive: true, force: true });
        },
    };
}
