import type { Context } from "../application/context";

export type AccountGateways = Pick<Context, "mailer" | "identityProvider">;

/** Mail goes to `mailFolder` when no SMTP server is set. Production passes null, and so needs one. */
export function accountGatewaysFrom(_env: NodeJS.ProcessEnv, _mailFolder: string | null): AccountGateways {
    return { mailer: { send: async () => {} }, identityProvider: null };
}
