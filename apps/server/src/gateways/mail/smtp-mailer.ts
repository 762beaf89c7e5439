import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { domainToASCII } from "node:url";
import { createTransport, type PluginFunction } from "nodemailer";
import addressparser from "nodemailer/lib/addressparser";
import * as qp from "nodemailer/lib/qp";
import { z } from "zod";
import { LetterRefused, type Mailer } from "../mailer";

export interface SmtpSettings {
    url: string;
    from: string;
    requireTls: boolean;
}

// A refused sign-in or sender concerns every letter, so only these two commands judge a single one.
const RefusedLetter = z.object({
    command: z.enum(["RCPT TO", "DATA"]),
    responseCode: z.number(),
    response: z.string(),
});
const SHUTTING_DOWN = 421;
/**
 * RFC 3463's and RFC 7505's codes for a mailbox that is unknown, malformed, moved or closed. Relays also put off
 * refusing the sender until these commands, with the same 550, so that number alone proves nothing.
 */
const BAD_RECIPIENT = new Set(["5.1.1", "5.1.2", "5.1.3", "5.1.6", "5.1.10", "5.2.1"]);

/** nodemailer pipes every message through a chain of streams, for attachments. That is two fifths of a short text's cost. */
const inOnePiece: PluginFunction = ({ message, data: { text } }, done) => {
    message.createReadStream = () =>
        Readable.from(`${message.buildHeaders()}\r\n\r\n${qp.wrap(qp.encode(String(text)))}`);
    done();
};

export function smtpMailer({ url, from, requireTls }: SmtpSettings): Mailer {
    const transport = createTransport({
        url,
        // A connection for each letter would cost as much as the booking that it is about. The outbox does the retrying.
        pool: true,
        maxRequeues: 0,
        requireTLS: requireTls,
        dnsTimeout: 10_000,
        connectionTimeout: 10_000,
        greetingTimeout: 10_000,
        socketTimeout: 30_000,
    }).use("stream", inOnePiece);
    // Left to itself, nodemailer reads the sender again and draws random bytes for each letter: a quarter of its cost.
    const [sender] = addressparser(from, { flatten: true });
    const domain = domainToASCII(sender?.address.split("@").at(-1) ?? "");
    return {
        async send({ to, subject, text }) {
            try {
                const id = randomUUID();
                await transport.sendMail({
                    from: sender,
                    to: { name: "", address: to },
                    subject,
                    text,
                    encoding: "quoted-printable",
                    messageId: `<${id}@${domain}>`,
                    baseBoundary: id,
                });
            } catch (error) {
                const refusal = RefusedLetter.safeParse(error).data;
                if (!refusal || refusal.responseCode === SHUTTING_DOWN) throw error;
                const { command, responseCode, response } = refusal;
                const status = /^\d{3}[ -]#?(\d\.\d+\.\d+)/.exec(response)?.[1] ?? "";
                throw new LetterRefused(BAD_RECIPIENT.has(status), `${responseCode} ${status} at ${command}`);
            }
        },
    };
}
