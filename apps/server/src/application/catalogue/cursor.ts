import { crc32 } from "node:zlib";
import { invalid } from "../../domain/errors";
import type { Place } from "./ranking";

/** `list` names the order. The checksum covers it, so a cursor that is damaged or from another order is caught. */
export function writeCursor({ rank, id }: Place, list: string): string {
    const place = `${rank[0]}_${rank[1]}_${id}`;
    return `${place}_${crc32(`${list} ${place}`).toString(36)}`;
}

export function readCursor(cursor: string, list: string): Place {
    const [first, second, id = ""] = cursor.split("_");
    const place: Place = { rank: [Number(first), Number(second)], id };
    if (writeCursor(place, list) === cursor) return place;
    throw invalid("cursor", "invalid_cursor", "This cursor is damaged, or belongs to another occasion or order.");
}
