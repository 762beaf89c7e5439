import { z } from "zod";
import {
    readDeletionWait,
    requestDeletion,
    requestProvenDeletion,
    withdrawDeletion,
} from "../../application/accounts/deletion";
import { changeEmail, confirmEmail, dropPendingEmail } from "../../application/accounts/email";
import { requestCode } from "../../application/accounts/mailed-codes";
import { changeBankDetails, changePassword, changeProfile, readBankDetails } from "../../application/accounts/profile";
import { readUser } from "../../application/accounts/users";
import type { Context } from "../../application/context";
import { BankDetails, BankDetailsChange } from "../../domain/bank-details";
import {
    DeletionWait,
    EmailChange,
    LeavingUser,
    MailedCode,
    PasswordChange,
    ProfileChange,
    Proof,
    User,
} from "../../domain/users";
import { Done, DONE, type App } from "../router";

export function accountRoutes(app: App, context: Context): void {
    const tags = ["account"];
    // These check a password, so they must not serve to guess one.
    const config = { rateLimit: { max: 10, timeWindow: "1 minute" } };

    app.get(
        "/me",
        { schema: { operationId: "getMe", summary: "The signed-in user", tags, response: { 200: User } } },
        ({ caller }) => readUser(context, caller.userId)
    );

    app.patch(
        "/me",
        {
            schema: {
                operationId: "changeProfile",
                summary: "Change name, mobile or language",
                tags,
                body: ProfileChange,
                response: { 200: User },
            },
        },
        ({ caller, body }) => changeProfile(context, caller.userId, body)
    );

    app.put(
        "/me/email",
        {
            config,
            schema: {
                operationId: "changeEmail",
                summary: "Mail a code to a new e-mail, which takes over once that is typed",
                tags,
                body: EmailChange,
                response: { 200: User },
            },
        },
        ({ caller, body }) => changeEmail(context, caller.userId, body)
    );

    app.post(
        "/me/email/confirm",
        {
            config,
            schema: {
                operationId: "confirmEmail",
                summary: "Confirm the e-mail, or the new one, with its mailed code",
                tags,
                body: MailedCode,
                response: { 200: User },
            },
        },
        ({ caller, body }) => confirmEmail(context, caller.userId, body.code)
    );

    app.post(
        "/me/email/code",
        {
            config,
            schema: {
                operationId: "resendEmailCode",
                summary: "Mail a new code to the address that awaits one",
                response: { 200: Done },
            },
        },
        ({ caller }) => requestCode(context, caller.userId, "email").then(() => DONE)
    );

    app.delete(
        "/me/email/pending",
        {
            schema: {
                operationId: "dropPendingEmail",
                summary: "Keep the present e-mail",
                tags,
                response: { 200: User },
            },
        },
        ({ caller }) => dropPendingEmail(context, caller.userId)
    );

    app.post(
        "/me/proof-code",
        {
            config,
            schema: {
                operationId: "requestProofCode",
                summary: "Mail a code that stands in for the password, once",
                response: { 200: Done },
            },
        },
        ({ caller }) => requestCode(context, caller.userId, "proof").then(() => DONE)
    );

    app.put(
        "/me/password",
        {
            config,
            schema: {
                operationId: "changePassword",
                summary: "Set the password, and end the other sessions",
                tags,
                body: PasswordChange,
                response: { 200: User },
            },
        },
        ({ caller, body }) => changePassword(context, caller, body)
    );

    app.get(
        "/me/bank-details",
        {
            schema: {
                operationId: "getBankDetails",
                summary: "Where payouts go",
                tags,
                response: { 200: z.object({ bankDetails: BankDetails.nullable() }) },
            },
        },
        async ({ caller }) => ({ bankDetails: await readBankDetails(context, caller.userId) })
    );

    app.put(
        "/me/bank-details",
        {
            config,
            schema: {
                operationId: "changeBankDetails",
                summary: "Change where payouts go, and send a notice",
                tags,
                body: BankDetailsChange,
                response: { 200: BankDetails },
            },
        },
        ({ caller, body }) => changeBankDetails(context, caller.userId, body)
    );

    app.get(
        "/me/deletion",
        {
            schema: {
                operationId: "getDeletionWait",
                summary: "What deleting this account has to wait for",
                tags: ["bookings"],
                response: { 200: DeletionWait },
            },
        },
        ({ caller }) => readDeletionWait(context, caller.userId)
    );

    app.post(
        "/me/deletion",
        {
            config,
            schema: {
                operationId: "requestDeletion",
                summary: "As `DELETE /me`, once the sign-in is given again",
                tags: ["bookings"],
                body: Proof,
                response: { 200: LeavingUser },
            },
        },
        ({ caller, body }) => requestProvenDeletion(context, caller.userId, body)
    );

    app.delete(
        "/me/deletion",
        {
            schema: {
                operationId: "withdrawDeletion",
                summary: "Withdraw a deletion that is still waiting",
                tags,
                response: { 200: User },
            },
        },
        ({ caller }) => withdrawDeletion(context, caller.userId)
    );

    app.delete(
        "/me",
        {
            schema: {
                operationId: "deleteMe",
                summary: "Delete this user's data, at once or when nothing is left to wait for",
                response: { 200: LeavingUser },
            },
        },
        ({ caller }) => requestDeletion(context, caller.userId)
    );
}
