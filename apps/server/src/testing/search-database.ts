import { sql } from "kysely";
import type { Database } from "../database/connection";

/** Which of the texts stand anywhere in the database, as "table.column: text". The catalogue names the columns. */
export async function searchDatabase(db: Database, texts: string[]) {
    const { rows: columns } = await sql`
        select table_schema, table_name, column_name, data_type from information_schema.columns
        where table_schema not in ('pg_catalog', 'information_schema')`.execute(db);
    const found: string[] = [];
    for (const { tableSchema, tableName, columnName, dataType } of columns) {
        const column = sql.id(columnName);
        const asText = dataType === "bytea" ? sql`encode(${column}, 'escape')` : sql`${column}::text`;
        const { rows } = await sql`
            select wanted from unnest(${texts}::text[]) wanted
            where exists (select from ${sql.id(tableSchema, tableName)} where strpos(lower(${asText}), lower(wanted)) > 0)`.execute(
            db
        );
        found.push(...rows.map(({ wanted }) => `${tableName}.${columnName}: ${wanted}`));
    }
    return found;
}
