import { EMAIL_CODE_HOURS, PROOF_CODE_MINUTES, RECOVERY_LINK_MINUTES } from "@boat-rental/core";
import type { Content, Draft, LetterWriters } from "../mail/content";
import { issueCode } from "./mailed-codes";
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
        paragraphs: [
            t("accountMail.password_recovery.body", { minutes: RECOVERY_LINK_MINUTES }),
            recipient.emailConfirmed ? null : t("accountMail.password_recovery.needsCpf"),
        ],
        path: `reset-password?token=${token}`,
        impersonal: true,
    };
}

async function mailedCode({
    context,
    params: { purpose },
    recipient,
    words: { t },
}: Draft<"mailed_code">): Promise<Content | null> {
    const issued = recipient && (await issueCode(context, recipient.id, purpose));
    if (!issued) return null;
    const values = { code: issued.code, hours: EMAIL_CODE_HOURS, minutes: PROOF_CODE_MINUTES };
    return {
        to: issued.to,
        subject: t(`accountMail.code.${purpose}.subject`),
        paragraphs: [t(`accountMail.code.${purpose}.body`, values)],
        impersonal: true,
    };
}

export const ACCOUNT_LETTERS: LetterWriters<NoticeKind | "password_recovery" | "mailed_code"> = {
    account_deleted: notice,
    password_changed: notice,
    mailed_code: mailedCode,
    bank_details_changed: notice,
    email_changed: notice,
    password_recovery: recoveryLink,
};
