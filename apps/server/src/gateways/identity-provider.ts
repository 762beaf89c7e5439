export interface Identity {
    issuer: string;
    subject: string;
    /** Null when the provider gives none, or marks it as unverified. */
    email: string | null;
    /** The provider says so outright. */
    emailVerified: boolean;
    name: string | null;
}

/** What ties the provider's answer to the request that asked for it. */
export interface SignInRequest {
    redirectUri: string;
    state: string;
    nonce: string;
    codeVerifier: string;
    /** The provider must vouch that the person has only just signed in. */
    fresh: boolean;
}

export interface IdentityProvider {
    readonly name: string;
    signInUrl(request: SignInRequest): Promise<string>;
    /** Takes the query or form that the provider sent to `redirectUri`, and rejects unless it proves who signed in. */
    identify(request: SignInRequest, answer: URLSearchParams): Promise<Identity>;
}
