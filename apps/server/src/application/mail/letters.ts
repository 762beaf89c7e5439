import { firstName } from "@boat-rental/core";
import type { Letter } from "../../gateways/mailer";
import type { Context } from "../context";
import { WORDING } from "../wording";
import { aboutAccount } from "./account-letters";
import { aboutBooking, isAboutBooking } from "./booking-letters";
import type { Content, Recipient } from "./content";
import type { QueuedMail } from "./outbox";
import { aboutVessel, isAboutVessel } from "./vessel-letters";

// A letter may leave long after it was queued. So it is worded from how things stand now, and dropped when its news
// no longer holds: whatever overtook it has a letter of its own.

/** Null when there is nothing left to say, or nobody to say it to. */
export async function wordLetter(context: Context, mail: QueuedMail, recipient: Recipient): Promise<Letter | null> {
    if (!recipient.email) return null;
    const words = WORDING[recipient.language];
    let content: Content | null;
    if (isAboutBooking(mail)) content = await aboutBooking(context, mail, words);
    else if (isAboutVessel(mail)) content = await aboutVessel(context, mail, words, recipient.roles);
    else content = await aboutAccount(context, mail, words);
    if (!content) return null;

    const paragraphs = [
        words.t("mail.greeting", { name: firstName(recipient.name) }),
        ...content.paragraphs,
        content.path && `${context.publicUrl}/app/${content.path}`,
        words.t("mail.signature"),
    ];
    return {
        to: "to" in mail.params ? mail.params.to : recipient.email,
        subject: content.subject,
        text: `${paragraphs.filter(Boolean).join("\n\n")}\n`,
    };
}
