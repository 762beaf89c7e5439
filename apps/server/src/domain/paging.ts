import { z } from "zod";
import { Id, typed } from "./fields";

export const PAGE_SIZE = 20;

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export function pageShape<Item extends z.ZodType>(
    item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
    return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The last row of a page that is ordered by an instant, then by id. */
export interface PageKey {
    at: Date;
    id: string;
}

function readPageKey(cursor: string): PageKey | null {
    const [, millis, id = ""] = /^(\d{1,14})_(.+)$/.exec(cursor) ?? [];
    return Id.safeParse(id).success ? { at: new Date(Number(millis)), id } : null;
}

export const Cursor = typed(readPageKey, "invalid_cursor");

/** `rows` is the result of asking for one row more than a page holds. */
export function pageOf<Row, Item>(rows: Row[], keyOf: (row: Row) => PageKey, present: (row: Row) => Item): Page<Item> {
    const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
    const key = last && keyOf(last);
    return { items: rows.slice(0, PAGE_SIZE).map(present), nextCursor: key ? `${key.at.getTime()}_${key.id}` : null };
}
