import staticFiles from "@fastify/static";
import type { App } from "./router";

const PUBLIC = { schema: { hide: true }, config: { access: "public" } } as const;

/** Serves the app's web build under /app/. */
export async function serveWebApp(app: App, root: string): Promise<void> {
    // Expo puts assets under a `.pnpm` folder.
    await app.register(staticFiles, { root, serve: false, dotfiles: "allow", preCompressed: true });

    app.get("/", PUBLIC, (_request, reply) => reply.redirect("/app/"));
    app.get("/app", PUBLIC, (_request, reply) => reply.redirect("/app/"));
    app.get<{ Params: { "*": string } }>("/app/*", PUBLIC, (request, reply) => {
        const path = request.params["*"];
        // These names carry a hash of their content.
        if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, { immutable: true, maxAge: "1y" });
        return reply.sendFile(path === "favicon.ico" ? path : "index.html");
    });
}
