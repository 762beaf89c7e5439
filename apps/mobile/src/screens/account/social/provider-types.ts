import type { FinishSocialSignInApiArg, SocialStarted } from "@boat-rental/api";

/** Proves to the server who signed in at the provider. */
export type SocialTicket = FinishSocialSignInApiArg["body"];

/** What the server's callback passes to the app: a code, or the code of an error. */
export interface HandBack {
    code?: unknown;
    error?: unknown;
}

/** Shows the provider's page. `onHandBack` is not called for someone who just closes it. */
export type OpenProvider = (
    start: (client: "phone" | "web") => Promise<SocialStarted>,
    onHandBack: (secret: string, handBack: HandBack) => void
) => Promise<void>;
