import { expect, test } from "vitest";
import { newcomersOf, readFriendList, tellApart } from "./friend-list";
import { MAX_LABEL_LENGTH } from "./typed-input";

test.each([
    "Bia\nCaio\nMaria Eduarda",
    "\r\n Bia \r\n\r\nCaio\r\nMaria  Eduarda\r\n",
    "Bia, Caio, Maria Eduarda",
    "Bia;Caio;Maria Eduarda;",
    "Bia,\nCaio,\nMaria Eduarda.",
    "Vão: Bia, Caio e Maria Eduarda.",
    "Bia, Caio, and Maria Eduarda",
    "1. Bia\n2) Caio\n3 - Maria Eduarda\n4.\n5.",
    "01 Bia\n02 Caio\n03 Maria Eduarda",
    "1º Bia\n2º Caio\n3º Maria Eduarda",
    "1. Bia 2. Caio 3. Maria Eduarda",
    "1️⃣ Bia ✅\n2️⃣ Caio 👍🏽\n3️⃣ Maria Eduarda",
    "- Bia\n* Caio\n• Maria Eduarda",
    "• Bia • Caio • Maria Eduarda",
    "1. \u2060Bia\n2. \u2060Caio\n3. \u2060Maria Eduarda",
    "@Bia\n@~Caio\n*Maria Eduarda*",
    "Quem vai:\nBia\nCaio\nMaria Eduarda",
    "🚤 *Lista do barco* 🚤\nSábado, 13/03, 09:00\n\n1. Bia\n2. Caio\n3. Maria Eduarda",
    "*Lista do barco*\n- Bia\n- Caio\n- Maria Eduarda",
    "[06/01, 09:12] Ana: Bia\n[06/01, 09:13] Ana: Caio, Maria Eduarda",
    "06/01/2027 09:12 - Ana: Bia\nCaio\nMaria Eduarda",
])("%j is three friends", (pasted) => {
    expect(readFriendList(pasted)).toEqual(["Bia", "Caio", "Maria Eduarda"]);
});

test("a name keeps its own initials, brackets and particles", () => {
    const names = ["João P.", "João (primo)", "Ana Costa e Silva", "Jean-Luc", "D'Ávila", "Leo 2"];
    expect(readFriendList(names.join("\n"))).toEqual(names);
});

test("text without a name is no list", () => {
    expect(readFriendList(" \n1.\n2.\n🎉, ,")).toEqual([]);
});

test("the organiser and friends already in the group are not added again, and namesakes are", () => {
    expect(newcomersOf(["Bia", "ANA", "Ana", "João", "joao"], "Ana Souza", ["João"])).toEqual(["Bia", "Ana", "joao"]);
    expect(newcomersOf(["Eu", "Ana Lima"], "Ana Souza", [])).toEqual(["Ana Lima"]);
});

test("namesakes are numbered, and unnamed shares are left alone", () => {
    expect(tellApart(["João", "", "joao ", "", "João"])).toEqual(["João", "", "joao (2)", "", "João (3)"]);
});

test("a number never takes another friend's name, or passes a label's length", () => {
    expect(tellApart(["João", "João", "João (2)"])).toEqual(["João", "João (3)", "João (2)"]);
    const longest = "a".repeat(MAX_LABEL_LENGTH);
    expect(tellApart([longest, longest])[1]).toHaveLength(MAX_LABEL_LENGTH);
});
