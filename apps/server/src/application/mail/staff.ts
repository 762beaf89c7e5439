import { sql } from "kysely";
import type { Work } from "../transaction";

/** Everyone who gets a letter that is meant for staff. */
export async function staffIds({ db }: Work): Promise<string[]> {
    const { rows } = await sql<{ id: string }>`
        select id from users where roles @> '{staff}' and anonymised_at is null`.execute(db);
    return rows.map((row) => row.id);
}
