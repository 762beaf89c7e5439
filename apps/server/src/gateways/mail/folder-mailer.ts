import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Mailer } from "../mailer";

/** Keeps each letter as a text file, named so that the newest sorts last. */
export function folderMailer(folder: string): Mailer {
    return {
        async send({ to, subject, text }) {
            const name = `${new Date().toISOString().replaceAll(":", "-")}-${randomUUID().slice(0, 8)}.txt`;
            await mkdir(folder, { recursive: true, mode: 0o700 });
            await writeFile(join(folder, name), `To: ${to}\nSubject: ${subject}\n\n${text}`);
        },
    };
}
