import type { Language } from "@boat-rental/core";
import { compileWrite, inserting, type Write } from "../../database/writes";
import type { Work } from "../transaction";

/** Every kind of letter, with what it is queued with. The file that words a kind adds it here, by augmentation. */
export interface LetterParams {}

export type LetterKind = keyof LetterParams;

/** A letter to someone without an account has no `userId`. Its writer gives the address. */
type Addressee = { userId: string } | { userId: null; language?: Language };

export type Mail<Kind extends LetterKind = LetterKind> = Addressee & {
    /** For a letter that is written now and leaves later. */
    dueAt?: number;
} & { [One in Kind]: { kind: One; params: LetterParams[One] } }[Kind];

/** For a caller that writes the mail in one statement with its cause. */
export function mailInsert(work: Work, mail: Mail[], sendAt: Date = new Date(work.now())): Write {
    return inserting(
        "mailOutbox",
        mail.map(({ dueAt, ...letter }) => ({
            ...letter,
            queuedAt: new Date(dueAt ?? work.now()),
            sendAt: dueAt ? new Date(dueAt) : sendAt,
        }))
    );
}

export async function queueMail(work: Work, mail: Mail[], sendAt?: Date): Promise<void> {
    if (mail.length > 0) await work.db.executeQuery(compileWrite(mailInsert(work, mail, sendAt)));
}

/** The `sendAt` of a letter that someone is waiting for, which puts it ahead of any backlog. */
export const URGENT: Date = new Date(0);
