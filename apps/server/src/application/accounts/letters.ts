import { RECOVERY_LINK_MINUTES } from "@boat-rental/core";
import type { Content, Draft, LetterWriters } from "../mail/content";
import type { NoticeKind } from "./notices";
import { issueRecoveryToken } from "./recovery";

function notice({ kind, params, words: { t, instant } }: Draft<NoticeKind>): Content {
    return {
        to: params.to,
        subject: t(`accountMail.${kind}.subject`),
        paragraphs: [t(`accountMail.${kind}.body`, { when: instant(params.at) })],
        impersonal: true,
    };
}

async function recoveryLink({
    context,
    id,
    recipient,
    words: { t },
}: Draft<"password_recovery">): Promise<Content | null> {
    const token = recipient && (await issueRecoveryToken(context, id, recipient.id));
    if (!token) return null;
    return {
        subject: t("accountMail.password_recovery.subject"),
        paragraphs: [t("accountMail.password_recovery.body", { minutes: RECOVERY_LINK_MINUTES })],
        path: `reset-password?token=${token}`,
        impersonal: true,
    };
}

export const ACCOUNT_LETTERS: LetterWriters<NoticeKind | "password_recovery"> = {
    bank_details_changed: notice,
    email_changed: notice,
    password_recovery: recoveryLink,
};
