import * as oidc from "openid-client";
import type { Identity, IdentityProvider, SignInRequest } from "../identity-provider";

export interface OidcSettings {
    name: string;
    issuer: string;
    clientId: string;
    clientSecret: string;
    /** What makes this provider ask who is signing in. */
    prompt: "login" | "select_account";
}

const TIMEOUT_SECONDS = 10;
const FRESH_SECONDS = 300;

export class OidcIdentityProvider implements IdentityProvider {
    readonly name: string;
    private discovered: oidc.Configuration | undefined;

    constructor(private readonly settings: OidcSettings) {
        this.name = settings.name;
    }

    async signInUrl({ redirectUri, state, nonce, codeVerifier, fresh }: SignInRequest): Promise<string> {
        const configuration = await this.configuration();
        const { scopes_supported: scopes, response_modes_supported: modes } = configuration.serverMetadata();
        // Apple's shape: no `profile` scope, and an e-mail only in an answer that is posted.
        const hasProfile = scopes?.includes("profile") ?? true;
        return oidc.buildAuthorizationUrl(configuration, {
            redirect_uri: redirectUri,
            scope: hasProfile ? "openid email profile" : "openid email",
            ...(!hasProfile && modes?.includes("form_post") && { response_mode: "form_post" }),
            state,
            nonce,
            code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
            code_challenge_method: "S256",
            // The browser may still be signed in as whoever used this device before.
            prompt: this.settings.prompt,
            ...(fresh && { max_age: String(FRESH_SECONDS) }),
        }).href;
    }

    async identify(request: SignInRequest, answer: URLSearchParams): Promise<Identity> {
        const configuration = await this.configuration();
        const tokens = await oidc.authorizationCodeGrant(configuration, new URL(`${request.redirectUri}?${answer}`), {
            pkceCodeVerifier: request.codeVerifier,
            expectedState: request.state,
            expectedNonce: request.nonce,
            // Whoever holds the browser can edit `prompt` out of the address, but not the signed time of the sign-in.
            ...(request.fresh && { maxAge: FRESH_SECONDS }),
        });
        const claims = tokens.claims();
        if (!claims) throw new Error("The provider sent no ID token.");

        // The standard lets a provider keep the profile out of the ID token.
        const { email, email_verified, name } =
            "email" in claims || !configuration.serverMetadata().userinfo_endpoint
                ? claims
                : await oidc.fetchUserInfo(configuration, tokens.access_token, claims.sub);
        // Apple sends this flag as text.
        const verified = String(email_verified);
        return {
            issuer: claims.iss,
            subject: claims.sub,
            email: typeof email === "string" && verified !== "false" ? email : null,
            emailVerified: verified === "true",
            name: typeof name === "string" ? name : null,
        };
    }

    /** Discovered on first use, so that the server starts while the provider is down. */
    private async configuration(): Promise<oidc.Configuration> {
        const { issuer, clientId, clientSecret } = this.settings;
        const url = new URL(issuer);
        this.discovered ??= await oidc.discovery(url, clientId, clientSecret, undefined, {
            timeout: TIMEOUT_SECONDS,
            execute: url.protocol === "http:" ? [oidc.allowInsecureRequests] : [],
        });
        return this.discovered;
    }
}
