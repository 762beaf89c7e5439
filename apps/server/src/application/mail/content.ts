import type { Language, Role } from "@boat-rental/core";
import type { Context } from "../context";
import type { Wording } from "../wording";
import type { BookingReader } from "./batch-bookings";
import type { LetterKind, LetterParams } from "./outbox";

export interface Recipient {
    id: string;
    name: string;
    /** Null once the person's data is deleted. */
    email: string | null;
    emailConfirmed: boolean;
    language: Language;
    roles: Role[];
}

/** A queued letter, at the moment it is about to leave. */
export interface Draft<Kind extends LetterKind> {
    context: Context;
    id: string;
    kind: Kind;
    params: LetterParams[Kind];
    /** Null for someone without an account. */
    recipient: Recipient | null;
    words: Wording;
    readBooking: BookingReader;
}

export interface Content {
    subject: string;
    paragraphs: (string | null)[];
    /** The screen of the app that the letter leads to. */
    path?: string;
    /** In place of the account's address. */
    to?: string;
    /** It names nobody and no trip, so even an address that was never confirmed may read it. */
    impersonal?: boolean;
}

/** Answers null when the letter's news no longer holds. */
export type LetterWriter<Kind extends LetterKind> = (draft: Draft<Kind>) => Content | null | Promise<Content | null>;

export type LetterWriters<Kind extends LetterKind = LetterKind> = { [One in Kind]: LetterWriter<One> };
