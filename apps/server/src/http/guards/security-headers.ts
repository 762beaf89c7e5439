import helmet from "helmet";
import type { App } from "../router";

const HALF_A_YEAR_SECONDS = 180 * 24 * 60 * 60;

/** What the app's web build needs. It may be opened under another name than the one in its pictures' addresses. */
function pagePolicy(publicUrl: string): Record<string, string[]> {
    const own = ["'self'", publicUrl];
    return {
        "default-src": ["'self'"],
        "img-src": [...own, "data:", "blob:"],
        "connect-src": [...own, publicUrl.replace(/^http/, "ws"), "data:", "blob:"],
        "font-src": ["'self'", "data:"],
        // React Native for Web writes its styles into the page.
        "style-src": ["'self'", "'unsafe-inline'"],
        "object-src": ["'none'"],
        "base-uri": ["'none'"],
        "frame-ancestors": ["'none'"],
    };
}

/** Most of these headers only mean something on a page, so other answers are spared their cost. */
export function addSecurityHeaders(app: App, publicUrl: string): void {
    const isHttps = publicUrl.startsWith("https:");
    const guardPage = helmet({
        contentSecurityPolicy: { useDefaults: false, directives: pagePolicy(publicUrl) },
        // The app keeps hold of the windows that it opens for payment and sign-in.
        crossOriginOpenerPolicy: false,
        originAgentCluster: isHttps,
        strictTransportSecurity: false,
    });

    app.addHook("onSend", (request, reply, _payload, done) => {
        reply.header("x-content-type-options", "nosniff");
        if (isHttps) reply.header("strict-transport-security", `max-age=${HALF_A_YEAR_SECONDS}`);
        if (!String(reply.getHeader("content-type")).startsWith("text/html")) return done();
        // These go on the raw response, where a header that the route set on its reply replaces them.
        return guardPage(request.raw, reply.raw, () => done());
    });
}
