import { sql, type RawBuilder } from "kysely";
import type { UserRecord } from "./users";

export const ERASED = "—";

/** Words of a name that point to nobody. */
const PARTICLE = /^(.{0,2}|das|dos)$/i;

/** A regular expression for the person's names, e-mail, CPF and mobile, the numbers in any punctuation. */
function mentionsOf({ name, email, cpf, phone }: UserRecord): string {
    const words = name.split(" ").filter((word) => !PARTICLE.test(word));
    const texts = [name, email ?? name, ...words].map((text) => text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"));
    const numbers = [cpf, phone?.replace("+55", "")].flatMap((digits) => digits?.split("").join("[ ().-]*") ?? []);
    return [...texts.map((text) => `(?<!\\w)${text}(?!\\w)`), ...numbers].join("|");
}

/** For a text that others still need, such as the boat's name on a ticket. */
export function withoutMentions(column: string, user: UserRecord): RawBuilder<string> {
    return sql`regexp_replace(${sql.ref(column)}, ${mentionsOf(user)}, ${ERASED}, 'gi')`;
}
