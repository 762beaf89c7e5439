export interface Letter {
    to: string;
    subject: string;
    text: string;
}

/** The mail server works, but would not take this letter. */
export class LetterRefused extends Error {
    constructor(
        /** The address does not exist. Any other refusal may pass. */
        readonly badRecipient: boolean,
        /** The server's reply codes, without its words, which quote the address. */
        codes: string
    ) {
        super(`The mail server refused the letter: ${codes}`);
    }
}

export interface Mailer {
    /** Any error but `LetterRefused` means that no mail can be sent at the moment. */
    send(letter: Letter): Promise<void>;
}
