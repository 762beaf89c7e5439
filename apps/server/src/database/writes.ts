import { CompiledQuery, type Insertable, type Selectable, type Updateable } from "kysely";
import { SQL_NAMES } from "./dialect";
import type { Tables } from "./tables";

// Writes of plain values whose columns vary from call to call, so that they cannot be `prepared`.

/** Gives its SQL. `place` takes a value as a parameter, and answers the mark that stands for it. */
export type Write = (place: (value: unknown) => string) => string;

type Key<Table extends keyof Tables> = Partial<Selectable<Tables[Table]>>;

const quoted = (name: string): string => SQL_NAMES.quoted(name);

function equations(columns: object, place: Parameters<Write>[0]): string[] {
    return Object.entries(columns).map(([column, value]) => `${quoted(column)} = ${place(value)}`);
}

/** A column that a row leaves out gets its default. */
export function inserting<Table extends keyof Tables>(table: Table, rows: Insertable<Tables[Table]>[]): Write {
    return (place) => {
        const columns = [...new Set(rows.flatMap(Object.keys))];
        const tuples = rows.map((row: Record<string, unknown>) =>
            columns.map((column) => (row[column] === undefined ? "default" : place(row[column])))
        );
        return `insert into ${quoted(table)} (${columns.map(quoted).join()}) values (${tuples.join("), (")})`;
    };
}

export function updating<Table extends keyof Tables>(
    table: Table,
    key: Key<Table>,
    columns: Updateable<Tables[Table]>
): Write {
    const given = Object.fromEntries(Object.entries(columns).filter(([, value]) => value !== undefined));
    return (place) =>
        `update ${quoted(table)} set ${equations(given, place).join()} where ${equations(key, place).join(" and ")}`;
}

export function deleting<Table extends keyof Tables>(table: Table, key: Key<Table>): Write {
    return (place) => `delete from ${quoted(table)} where ${equations(key, place).join(" and ")}`;
}

/** They run in no set order, so none may touch another's row or take a unique key that another frees. */
export function together(writes: Write[]): Write {
    return (place) => `with ${writes.map((write, index) => `write${index} as (${write(place)})`).join()} select`;
}

export function compileWrite(write: Write): CompiledQuery {
    const parameters: unknown[] = [];
    const text = write((value) => `$${parameters.push(value)}`);
    return CompiledQuery.raw(text, parameters);
}
