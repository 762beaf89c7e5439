import { firstName } from "@boat-rental/core";
import { contactLine } from "../../domain/help-contact";
import type { Letter } from "../../gateways/mailer";
import type { Wording } from "../wording";
import type { Content, Draft, LetterWriters } from "./content";
import type { LetterKind } from "./outbox";

// A letter may leave long after it was queued. So it is worded from how things stand now, and dropped when its news
// no longer holds: whatever overtook it has a letter of its own.

/** What an unconfirmed address, which may be a stranger's, gets in place of any personal letter. */
function bareNews({ t }: Wording): Content {
    return { subject: t("accountMail.news.subject"), paragraphs: [t("accountMail.news.body")], impersonal: true };
}

/** Null when there is nothing left to say, or nobody to say it to. */
export async function wordLetter<Kind extends LetterKind>(
    writers: LetterWriters,
    draft: Draft<Kind>
): Promise<Letter | null> {
    const { context, recipient, words } = draft;
    if (recipient && !recipient.email) return null;
    const written = await writers[draft.kind](draft);
    if (!written) return null;
    const to = written.to ?? recipient?.email;
    if (!to) throw new Error(`A letter of the kind ${draft.kind} has neither an account nor an address.`);

    const content = recipient?.emailConfirmed === false && !written.impersonal ? bareNews(words) : written;
    const paragraphs = [
        recipient && !content.impersonal
            ? words.t("mail.greeting", { name: firstName(recipient.name) })
            : words.t("accountMail.greeting"),
        ...content.paragraphs,
        content.path && `${context.publicUrl}/app/${content.path}`,
        words.t("mail.signature"),
        words.t("help.line", { contact: contactLine(context.helpContact) }),
    ];
    return { to, subject: content.subject, text: `${paragraphs.filter(Boolean).join("\n\n")}\n` };
}
