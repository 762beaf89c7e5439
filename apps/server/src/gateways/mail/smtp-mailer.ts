import { createTransport } from "nodemailer";
import { z } from "zod";
import { LetterRefused, type Mailer } from "../mailer";

export interface SmtpSettings {
    url: string;
    from: string;
    requireTls: boolean;
}

// A refused sign-in or sender concerns every letter, so only these two commands judge a single one.
const RefusedLetter = z.object({ command: z.enum(["RCPT TO", "DATA"]), responseCode: z.number() });
const SHUTTING_DOWN = 421;

export function smtpMailer({ url, from, requireTls }: SmtpSettings): Mailer {
    const transport = createTransport({
        url,
        requireTLS: requireTls,
        dnsTimeout: 10_000,
        connectionTimeout: 10_000,
        greetingTimeout: 10_000,
        socketTimeout: 30_000,
    });
    return {
        async send({ to, subject, text }) {
            try {
                await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
            } catch (error) {
                const refusal = RefusedLetter.safeParse(error).data;
                if (!refusal || refusal.responseCode === SHUTTING_DOWN) throw error;
                // The server's own words quote the address, which must stay out of the log.
                throw new LetterRefused(refusal.responseCode >= 500);
            }
        },
    };
}
