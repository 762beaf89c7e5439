import { cityKey, firstName, MAX_LABEL_LENGTH, tidyText } from "./typed-input";

/** A longer text is a conversation, not a list. */
export const MAX_FRIEND_LIST_LENGTH = 4000;

/** What a chat puts before each of several copied messages: "[06/01, 09:12] Ana: " or "06/01/27 09:12 - Ana: ". */
const MESSAGE_STAMP = /^(\[[\d/:., apm]+\]|[\d/:., apm]{10,} -) [^:]+: /i;
/** "1.", "2)", "3 -", "4 " and keycap digits, or whatever sign or emoji serves as a bullet. */
const ITEM_MARK = /^(\d{1,2}(?![\d/:])|[^\p{L}\d*_@~"“(]|\* )/u;
/** Commas, and the numbers and bullets of a list that lost its line breaks. */
const BETWEEN_ITEMS = /[,;•]| (?=\d{1,2}(?:[.)]| ?[-–]) ?\p{L})/u;
const LAST_AND = / (?:e|and|&) /i;
const ONESELF = ["eu", "me"];

/** Names are the same whatever their case and accents. */
const nameKey = cityKey;

function bareName(item: string): string {
    return item
        .replace(/^[^\p{L}]*(?:[ºª][^\p{L}]*)?/u, "")
        .replace(/[^\p{L}\d.)]+$/u, "")
        .replace(/(\p{L}{2})\.+$/u, "$1");
}

function namesOfLine(line: string): string[] {
    const items = line.split(BETWEEN_ITEMS);
    // "Going: Ana, Bia and Caio". Without a comma, "e" may be part of a surname.
    if (line.includes(",")) {
        items.unshift((items.shift() ?? "").replace(/^.*: /, ""));
        items.push(...` ${items.pop()}`.split(LAST_AND));
    }
    return items.map(bareName).filter(Boolean);
}

/** The names in a list copied from a chat: one a line, or with commas, numbers or bullets. Its heading is left out. */
export function readFriendList(pasted: string): string[] {
    const lines = pasted
        .split(/[\r\n\u2028]+/)
        .map((line) => tidyText(line).replace(MESSAGE_STAMP, ""))
        .filter((line) => line && !/:[^\p{L}\d]*$/u.test(line));
    const first = lines.findIndex((line) => /^0?1(?![\d/:])/.test(line));
    const marked = lines.filter((line) => ITEM_MARK.test(line));
    const start = marked.length > 1 && marked.length * 2 > lines.length ? lines.indexOf(marked[0] ?? "") : 0;
    return lines.slice(first < 0 ? start : first).flatMap(namesOfLine);
}

/** The listed names that the group lacks. The organiser, who is often on their own list, has a share already. */
export function newcomersOf(listed: readonly string[], organiser: string, friends: readonly string[]): string[] {
    const ownNames = [organiser, firstName(organiser), ...ONESELF].map(nameKey);
    const own = listed.findIndex((name) => ownNames.includes(nameKey(name)));
    const unmatched = friends.map(nameKey);
    return listed.filter((name, index) => {
        if (index === own) return false;
        const match = unmatched.indexOf(nameKey(name));
        if (match >= 0) unmatched.splice(match, 1);
        return match < 0;
    });
}

/** Numbers a name that an earlier share has, so that nobody pays a namesake's share: "João", "João (2)". */
export function tellApart(names: readonly string[]): string[] {
    const tidied = names.map(tidyText);
    const taken = new Set(tidied.map(nameKey));
    const seen = new Set<string>();
    return tidied.map((name) => {
        const isRepeat = name !== "" && seen.has(nameKey(name));
        seen.add(nameKey(name));
        if (!isRepeat) return name;
        let distinct = name;
        for (let number = 2; taken.has(nameKey(distinct)); number++) {
            const suffix = ` (${number})`;
            distinct = name.slice(0, MAX_LABEL_LENGTH - suffix.length) + suffix;
        }
        taken.add(nameKey(distinct));
        return distinct;
    });
}
