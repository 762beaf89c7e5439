import { sql, type Expression, type RawBuilder, type Selectable } from "kysely";

type InstantColumn<Row> = { [Column in keyof Row]: NonNullable<Row[Column]> extends Date ? Column : never }[keyof Row];

type Fields<Row, Columns extends keyof Row> = {
    [Column in Columns]: Expression<
        Column extends InstantColumn<Row> ? number | Extract<Row[Column], null> : Row[Column]
    >;
};

/**
 * Picks a table's columns for `jsonObject`, each under its own name. Instants are listed apart, and arrive as
 * milliseconds since 1970.
 */
export function fieldPicker<Scope>() {
    return function fieldsOf<
        Table extends keyof Scope & string,
        Plain extends Exclude<keyof Selectable<Scope[Table]>, InstantColumn<Selectable<Scope[Table]>>> & string,
        Instant extends InstantColumn<Selectable<Scope[Table]>> & string = never,
    >(table: Table, plain: Plain[], instants: Instant[] = []): Fields<Selectable<Scope[Table]>, Plain | Instant> {
        const ref = (column: string): RawBuilder<unknown> => sql.ref(`${table}.${column}`);
        return Object.fromEntries([
            ...plain.map((column) => [column, ref(column)]),
            ...instants.map((column) => [column, sql`(date_part('epoch', ${ref(column)}) * 1000)::bigint`]),
        ]);
    };
}

type ValuesOf<Expressions> = {
    [Key in keyof Expressions]: Expressions[Key] extends Expression<infer Value>
        ? Value extends Date
            ? string
            : Value
        : never;
};

/** Like Kysely's `jsonBuildObject`, without its limit of 50 keys. */
export function jsonObject<Expressions extends Record<string, Expression<unknown>>>(
    fields: Expressions
): RawBuilder<ValuesOf<Expressions>> {
    // Raw, so that the keys are not turned into column names.
    const columns = Object.entries(fields).map(([key, value]) => sql`${value} as ${sql.raw(`"${key}"`)}`);
    return sql`(select to_json(fields) from (select ${sql.join(columns)}) fields)`;
}

/** The rows of a subquery as a JSON array, which is empty when there are none. */
export function jsonList<Row>(row: Expression<Row>, order: Expression<unknown>): RawBuilder<Row[]> {
    return sql`coalesce(json_agg(${row} order by ${order}), '[]')`;
}
