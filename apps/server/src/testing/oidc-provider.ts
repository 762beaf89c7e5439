import { once } from "node:events";
import { createServer } from "node:http";
import Provider from "oidc-provider";

const SIGN_IN_PAGE = `<!doctype html><title>Test provider</title>
    <form><input name="subject" aria-label="Account"><button>Allow</button><button name="deny" value="1">Deny</button></form>`;

function formIn(page: string) {
    const url = /<form method="post" action="([^"]+)"/.exec(page)?.[1];
    if (!url) throw new Error(`The provider answered: ${page}`);
    const fields = [...page.matchAll(/name="(\w+)" value="([^"]*)"/g)].map(([, name, value]) => [name, value]);
    return { method: "POST", url, body: new URLSearchParams(fields) };
}

/**
 * A real OpenID Connect provider on loopback, which demands PKCE. Any account name signs in, as
 * `<name>@example.com` unless `profiles` says otherwise. It answers once `serve` has named the site that uses it.
 *
 * Two shapes follow those providers' documents: `google` ignores `max_age`, refuses `prompt=login` and gives no
 * `auth_time`; `apple` has no `profile` scope or user info, demands `form_post`, and writes a flag as text.
 */
export async function startOidcProvider(shape: "standard" | "google" | "apple" = "standard") {
    const server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    const issuer = `http://127.0.0.1:${server.address().port}`;
    const env = {
        OIDC_ISSUER: issuer,
        OIDC_CLIENT_ID: "a-bordo",
        OIDC_CLIENT_SECRET: "test-secret",
        OIDC_NAME: "Farol",
        ...(shape === "google" && { OIDC_PROMPT: "select_account" }),
    };
    const profiles = new Map<string, object>();

    function fitsShape(request: URLSearchParams) {
        if (shape === "google") return request.get("prompt") === "select_account";
        if (shape === "standard") return true;
        return request.get("response_mode") === "form_post" && !request.get("scope").includes("profile");
    }

    function serve(siteUrl: string) {
        const provider = new Provider(issuer, {
            clients: [
                {
                    client_id: env.OIDC_CLIENT_ID,
                    client_secret: env.OIDC_CLIENT_SECRET,
                    token_endpoint_auth_method: "client_secret_post",
                    redirect_uris: [`${siteUrl}/auth/social/callback`],
                },
            ],
            pkce: { required: () => true },
            claims: { email: ["email", "email_verified"], [shape === "apple" ? "name" : "profile"]: ["name"] },
            features: { devInteractions: { enabled: false }, userinfo: { enabled: shape !== "apple" } },
            ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 3600 },
            findAccount: (_context, sub) => ({
                accountId: sub,
                claims: () => ({
                    sub,
                    email: `${sub}@example.com`,
                    email_verified: shape === "apple" ? "true" : true,
                    name: "Bia Social",
                    ...profiles.get(sub),
                }),
            }),
        });
        const answerProtocol = provider.callback();

        server.on("request", async (request, response) => {
            const { pathname, searchParams } = new URL(request.url, issuer);
            if (pathname === "/auth") {
                if (!fitsShape(searchParams)) return response.writeHead(400).end(`Not a request for ${shape}`);
                if (shape === "google") for (const name of ["prompt", "max_age"]) searchParams.delete(name);
                request.url = `/auth?${searchParams}`;
            }
            if (!pathname.startsWith("/interaction/")) return answerProtocol(request, response);
            if (searchParams.has("deny"))
                return provider.interactionFinished(request, response, { error: "access_denied" });
            const accountId = searchParams.get("subject");
            // Large providers send this header, which cuts the tie between their window and the one that opened it.
            const headers = { "content-type": "text/html", "cross-origin-opener-policy": "same-origin" };
            if (!accountId) return response.writeHead(200, headers).end(SIGN_IN_PAGE);

            const grant = new provider.Grant({ accountId, clientId: env.OIDC_CLIENT_ID });
            grant.addOIDCScope("openid email profile");
            const ts = Math.floor(Date.now() / 1000) - Number(searchParams.get("secondsAgo"));
            return provider.interactionFinished(request, response, {
                login: { accountId, ts },
                consent: { grantId: await grant.save() },
            });
        });
    }

    /** Plays a browser from the sign-in address on, and answers the request that the provider sends it back with. */
    async function visit(signInUrl: string, form: Record<string, string>, cookies = new Map<string, string>()) {
        let url = new URL(signInUrl);
        while (url.origin === issuer) {
            if (url.pathname.startsWith("/interaction/")) url.search = String(new URLSearchParams(form));
            const response = await fetch(url, {
                redirect: "manual",
                headers: { cookie: [...cookies.values()].join("; ") },
            });
            for (const cookie of response.headers.getSetCookie())
                cookies.set(cookie.split("=")[0], cookie.split(";")[0]);
            const location = response.headers.get("location");
            if (!location) return formIn(await response.text());
            url = new URL(location, issuer);
        }
        return { method: "GET", url: url.href };
    }

    function stop() {
        server.close();
        server.closeAllConnections();
    }
    return { env, profiles, serve, visit, stop };
}
