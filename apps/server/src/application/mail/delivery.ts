import { setImmediate, setTimeout } from "node:timers/promises";
import { HOUR_MS, MINUTE_MS, type Language } from "@boat-rental/core";
import { sql } from "kysely";
import { prepared, QUERIES, type Blanks } from "../../database/prepared";
import { LetterRefused } from "../../gateways/mailer";
import type { Context } from "../context";
import { WORDING } from "../wording";
import { readerOfBatch, type BookingReader } from "./batch-bookings";
import type { LetterWriters, Recipient } from "./content";
import { wordLetter } from "./letters";
import type { Mail } from "./outbox";

const BATCH_SIZE = 35;
/** As many as the mailer keeps connections, and few enough to leave database connections to requests. */
const ROUND_SIZE = 5;
/** Longer than a batch can take, so that only a process that died loses its lease. */
const LEASE_MS = 10 * MINUTE_MS;
const PATIENCE_MS = 3000;
/** Any refusal but of the recipient may be our own relay's set-up, so the operator gets about a week to mend it. */
const MAX_TRIES = { badRecipient: 3, other: 175 };

type Leased = Mail & { id: string; tries: number; language: Language | null; recipient: Recipient | null };

async function leaseDueMail({ db, clock }: Context): Promise<Leased[]> {
    const now = clock.now();
    const { rows } = await sql<Leased>`
        update mail_outbox m set tries = tries + 1, send_at = ${new Date(now + LEASE_MS)}
        where m.id = any(array(
            select id from mail_outbox where send_at <= ${new Date(now)}
            order by send_at limit ${sql.lit(BATCH_SIZE)} for update skip locked))
        returning m.id, m.user_id, m.kind, m.params, m.tries, m.language, (
            select to_json(u) from (select id, name, email, email_confirmed, language, roles from users where id = m.user_id) u
        ) as recipient`.execute(db);
    return rows;
}

/** From 30 seconds after the first try, doubling up to an hour. */
function nextTry({ clock }: Context, { tries }: Leased): Date {
    return new Date(clock.now() + Math.min(HOUR_MS, 15_000 * 2 ** tries));
}

const deleteMail = prepared(({ ids }: Blanks<{ ids: string[] }>) =>
    QUERIES.deleteFrom("mailOutbox").where("id", "=", sql<string>`any(${ids})`)
);

/** `unsent` means that no mail can be sent, which says nothing about this letter. */
type Outcome = "finished" | "putOff" | "unsent";

function judgeFailure({ log }: Context, mail: Leased, error: unknown): Outcome {
    const badRecipient = error instanceof LetterRefused && error.badRecipient;
    const givesUp = mail.tries >= MAX_TRIES[badRecipient ? "badRecipient" : "other"];
    const entry = { err: error, mailId: mail.id, userId: mail.userId, kind: mail.kind };
    log.warn(entry, givesUp ? "gave up on a letter" : "could not send a letter");
    return givesUp ? "finished" : "putOff";
}

async function deliver(
    context: Context,
    writers: LetterWriters,
    mail: Leased,
    readBooking: BookingReader
): Promise<Outcome> {
    let worded = false;
    try {
        const words = WORDING[mail.recipient?.language ?? mail.language ?? "pt-BR"];
        const letter = await wordLetter(writers, { ...mail, context, words, readBooking });
        worded = true;
        if (letter) await context.mailer.send(letter);
        return "finished";
    } catch (error) {
        if (!worded || error instanceof LetterRefused) return judgeFailure(context, mail, error);
        context.log.warn({ err: error }, "the mail server is unavailable");
        return "unsent";
    }
}

/** Sends the letters together, and strikes them off before any other leaves. Answers those left unsent. */
async function sendRound(
    context: Context,
    round: Leased[],
    send: (mail: Leased) => Promise<Outcome>
): Promise<Leased[]> {
    const { db } = context;
    const outcomes = await Promise.all(round.map(send));
    const those = (outcome: Outcome): Leased[] => round.filter((_mail, index) => outcomes[index] === outcome);
    await db.executeQuery(deleteMail({ ids: those("finished").map(({ id }) => id) }));
    for (const mail of those("putOff")) {
        await db
            .updateTable("mailOutbox")
            .set({ sendAt: nextTry(context, mail) })
            .where("id", "=", mail.id)
            .execute();
    }
    return those("unsent");
}

/** Everything that is due waits, so that an outage costs one try and not one for each letter. */
async function waitOutOutage(context: Context, unsent: Leased[], until: Date): Promise<void> {
    await sql`
        update mail_outbox set send_at = ${until}
        where id in (
            select id from mail_outbox
            where id = any(${unsent.map((mail) => mail.id)}) or send_at <= ${new Date(context.clock.now())}
            for update skip locked)`.execute(context.db);
}

async function sendBatch(context: Context, writers: LetterWriters): Promise<number> {
    const batch = await leaseDueMail(context);
    const readBooking = readerOfBatch(context, batch);
    const waiting = [...batch];
    while (waiting.length > 0) {
        // Lets waiting requests in: the embedded database answers without yielding to them.
        await setImmediate();
        const round = waiting.splice(0, ROUND_SIZE);
        const unsent = await sendRound(context, round, (mail) => deliver(context, writers, mail, readBooking));
        if (unsent[0]) {
            await waitOutOutage(context, [...unsent, ...waiting], nextTry(context, unsent[0]));
            return batch.length - unsent.length - waiting.length;
        }
    }
    return batch.length;
}

const sending = new WeakSet<Context>();

/** A batch that is slow goes on by itself, so that a mail server that hangs holds up nobody who waits for the jobs. */
export async function sendDueMail(context: Context, writers: LetterWriters): Promise<number> {
    if (sending.has(context)) return 0;
    sending.add(context);
    const batch = sendBatch(context, writers)
        .catch((error: unknown) => {
            context.log.error({ err: error }, "could not work through the outbox");
            return 0;
        })
        .finally(() => sending.delete(context));
    return Promise.race([batch, setTimeout(PATIENCE_MS, 0, { ref: false })]);
}
