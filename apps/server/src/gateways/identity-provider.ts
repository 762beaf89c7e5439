export interface Identity {
    issuer: string;
    subject: string;
    /** Null when the provider gives none, or marks it as unverified. */
    email: string | null;
    name: string | null;
}

/** What ties the provider's answer to the request that asked for it. */
export interface SignInRequest {
    redirectUri: string;
    state: string;
    nonce: string;
    codeVerifier: string;
    /** The person must sign in anew, even if the provider remembers them. */
    fresh: boolean;
}

export interface IdentityProvider {
    readonly name: string;
    signInUrl(request: SignInRequest): Promise<string>;
    /** Takes the query that the provider sent to `redirectUri`, and rejects unless it proves who signed in. */
    identify(request: SignInRequest, answer: URLSearchParams): Promise<Identity>;
}
