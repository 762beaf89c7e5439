import { DummyDriver, sql, type CompiledQuery, type RawBuilder } from "kysely";
import type { Database } from "./connection";
import { kyselyOver } from "./dialect";

/** Builds and compiles queries, and runs none. */
export const QUERIES: Database = kyselyOver(new DummyDriver());

/** The places in a query where each call's values go. */
export type Blanks<Values> = { readonly [Name in keyof Values]-?: RawBuilder<Values[Name]> };

class Blank<Name> {
    constructor(readonly name: Name) {}
}

/** Compiles a query once. Building one costs as much as running it, which counts on the busiest routes. */
export function prepared<Values extends object, Row>(
    build: (blanks: Blanks<Values>) => { compile(db: Database): CompiledQuery<Row> }
): (values: Values) => CompiledQuery<Row> {
    const blanks = new Proxy({} as Blanks<Values>, { get: (_blanks, name) => sql.val(new Blank(name)) });
    const compiled = build(blanks).compile(QUERIES);
    return (values) => ({
        ...compiled,
        parameters: compiled.parameters.map((value) =>
            value instanceof Blank ? values[value.name as keyof Values] : value
        ),
    });
}

/** Puts a statement around a part of it. The text is joined once for each shape of part. */
export function around<Row>(frame: (part: string) => string): (part: CompiledQuery) => CompiledQuery<Row> {
    const texts = new Map<string, string>();
    return (part) => {
        const text = texts.get(part.sql) ?? frame(part.sql);
        texts.set(part.sql, text);
        return { ...part, sql: text };
    };
}

export async function firstRow<Row>(db: Database, query: CompiledQuery<Row>): Promise<Row | undefined> {
    return (await db.executeQuery(query)).rows[0];
}

export async function onlyRow<Row>(db: Database, query: CompiledQuery<Row>): Promise<Row> {
    const row = await firstRow(db, query);
    if (!row) throw new Error("A statement that always answers a row gave none");
    return row;
}
