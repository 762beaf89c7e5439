import { RECOVERY_LINK_MINUTES } from "@boat-rental/core";
import { issueRecoveryToken } from "../accounts/recovery";
import type { Context } from "../context";
import type { Wording } from "../wording";
import type { Content } from "./content";
import type { AccountMail, QueuedMail } from "./outbox";

export async function aboutAccount(
    context: Context,
    mail: QueuedMail & AccountMail,
    { t, instant }: Wording
): Promise<Content | null> {
    const subject = t(`accountMail.${mail.kind}.subject`);
    if (mail.kind !== "password_recovery") {
        return { subject, paragraphs: [t(`accountMail.${mail.kind}.body`, { when: instant(mail.params.at) })] };
    }
    const token = await issueRecoveryToken(context, mail);
    const body = t("accountMail.password_recovery.body", { minutes: RECOVERY_LINK_MINUTES });
    return token === null ? null : { subject, paragraphs: [body], path: `reset-password?token=${token}` };
}
