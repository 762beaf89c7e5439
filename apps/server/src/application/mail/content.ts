import type { Language, Role } from "@boat-rental/core";

export interface Recipient {
    name: string;
    /** Null once the person's data is deleted. */
    email: string | null;
    language: Language;
    roles: Role[];
}

export interface Content {
    subject: string;
    paragraphs: (string | null)[];
    /** The screen of the app that the letter leads to. */
    path?: string;
}
