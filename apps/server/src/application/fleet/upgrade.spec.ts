import { readdir, readFile } from "node:fs/promises";
import { PGlite } from "@electric-sql/pglite";
import { expect, onTestFinished, test } from "vitest";

const REVISIONS = new URL("../../database/revisions/", import.meta.url);
const id = (digit) => `00000000-0000-0000-0000-00000000000${digit}`;

test("the upgrade joins twin marinas, and has staff look at a suspended vessel before it sells again", async () => {
    const db = new PGlite();
    onTestFinished(() => db.close());
    const files = (await readdir(REVISIONS)).sort();
    const apply = async (names) => {
        for (const name of names) await db.exec(await readFile(new URL(name, REVISIONS), "utf8"));
    };

    await apply(files.filter((name) => name < "0009"));
    await db.exec(`
        insert into users (id, name, email, cpf, phone, roles, language, created_at)
        values ('${id(0)}', 'Otto', 'otto@example.com', '52998224725', '+5511987654321', '{owner}', 'pt-BR', now());
        insert into marinas (id, name, state, address, city, city_key, lat, lng)
        select id::uuid, name, state, 'Cais', 'Valença', 'valenca', -13, -39 from (values
            ('${id(1)}', 'PIER DO SOL', 'BA'), ('${id(2)}', 'Píer do Sol', 'BA'), ('${id(3)}', 'Píer do Sol', 'RJ')
        ) m (id, name, state);
        insert into vessels (name, marina_id, status, owner_id, type, length_ft, capacity, skipper_name, skipper_license, created_at)
        select name, marina_id::uuid, status, '${id(0)}', 'other', 30, 8, 'João', 'MAC-1', now() from (values
            ('A', '${id(1)}', 'suspended'), ('B', '${id(2)}', 'approved'), ('C', '${id(2)}', 'approved'), ('D', '${id(3)}', 'approved')
        ) v (name, marina_id, status)`);
    await apply(files.filter((name) => name >= "0009"));

    const rows = async (query) => (await db.query(query, [], { rowMode: "array" })).rows;
    expect(await rows("select id from marinas where listed order by id")).toEqual([[id(2)], [id(3)]]);
    expect(
        await rows("select marina_id, resumes_as from vessels left join vessel_filings on vessel_id = id order by name")
    ).toEqual([
        [id(2), "pending_review"],
        [id(2), null],
        [id(2), null],
        [id(3), null],
    ]);
});
