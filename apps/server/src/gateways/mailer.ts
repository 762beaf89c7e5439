export interface Letter {
    to: string;
    subject: string;
    text: string;
}

/** The mail server works, but would not take this letter. */
export class LetterRefused extends Error {
    constructor(readonly permanent: boolean) {
        super(`The mail server refused the letter ${permanent ? "for good" : "for now"}.`);
    }
}

export interface Mailer {
    /** Any error but `LetterRefused` means that no mail can be sent at the moment. */
    send(letter: Letter): Promise<void>;
}
