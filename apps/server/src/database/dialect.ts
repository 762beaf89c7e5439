import {
    CamelCasePlugin,
    Kysely,
    PostgresAdapter,
    PostgresIntrospector,
    PostgresQueryCompiler,
    type Driver,
} from "kysely";
import type { Tables } from "./tables";

class SqlNames extends CamelCasePlugin {
    quoted(name: string): string {
        return `"${this.snakeCase(name)}"`;
    }
}

/** Tables and columns are camelCase in the code, and snake_case in SQL. */
export const SQL_NAMES = new SqlNames();

export function kyselyOver(driver: Driver): Kysely<Tables> {
    return new Kysely<Tables>({
        dialect: {
            createDriver: () => driver,
            createAdapter: () => new PostgresAdapter(),
            createQueryCompiler: () => new PostgresQueryCompiler(),
            createIntrospector: (db) => new PostgresIntrospector(db),
        },
        plugins: [SQL_NAMES],
    });
}
