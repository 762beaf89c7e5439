import { sql, type RawBuilder } from "kysely";
import { PAGE_SIZE, type PageKey } from "../domain/paging";

/** Ends a `where` clause: the rows after the cursor in the order of `[instant, id]`, one more than a page holds. */
export function pageAfter(
    cursor: PageKey | undefined,
    columns: [instant: string, id: string],
    direction: "asc" | "desc"
): RawBuilder<unknown> {
    const beyond = sql.raw(`and (${columns.join(", ")}) ${direction === "asc" ? ">" : "<"}`);
    const order = sql.raw(columns.map((column) => `${column} ${direction}`).join(", "));
    const after = cursor ? sql`${beyond} (${cursor.at}, ${cursor.id})` : sql``;
    return sql`${after} order by ${order} limit ${sql.lit(PAGE_SIZE + 1)}`;
}

/** For rows that select their ordering columns as `at` and `id`. */
export function keyOf({ at, id }: PageKey): PageKey {
    return { at, id };
}
