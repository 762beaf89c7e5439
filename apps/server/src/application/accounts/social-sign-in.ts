import { conflict } from "../../domain/errors";
import type { SocialOutcome, SocialRegistration } from "../../domain/social-sign-in";
import type { SignedIn, SocialTicket } from "../../domain/users";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { openAccount, signIn } from "./sign-in";
import { readTicket, redeemTicket, type TicketHolder } from "./social-attempts";
import { hasAccount, lockUser } from "./users";

/** Anyone can claim an e-mail at some provider, so a match is a refusal and never a way in. */
async function requireFreeEmail(work: Work, { email, userId }: TicketHolder): Promise<string> {
    if (!email) throw conflict("social_no_email", "The provider gave no verified e-mail. Sign up with a password.");
    if (userId || (await hasAccount(work, email))) {
        throw conflict("social_email_taken", "This e-mail already has an account. Sign in with its password.");
    }
    return email;
}

export function finishSocialSignIn(context: Context, ticket: SocialTicket): Promise<SocialOutcome> {
    return inTransaction(context, async (work) => {
        const holder = await readTicket(work, ticket, "sign_in");
        if (!holder.userId) {
            return {
                signedIn: null,
                newcomer: { name: holder.name ?? "", email: await requireFreeEmail(work, holder) },
            };
        }
        const user = await lockUser(work, holder.userId);
        await redeemTicket(work, ticket, "sign_in");
        return { signedIn: await signIn(work, user), newcomer: null };
    });
}

export function registerSocially(context: Context, { social, ...profile }: SocialRegistration): Promise<SignedIn> {
    return inTransaction(context, async (work) => {
        const holder = await redeemTicket(work, social, "sign_in");
        const email = await requireFreeEmail(work, holder);
        const signedIn = await openAccount(work, { ...profile, email, emailConfirmed: holder.emailVerified });
        await work.db
            .insertInto("identities")
            .values({ issuer: holder.issuer, subject: holder.subject, userId: signedIn.user.id })
            .execute();
        return signedIn;
    });
}
