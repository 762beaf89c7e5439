import { sql } from "kysely";
import type { Database } from "../database/connection";

const BOOKS = [
    "bookings",
    "taken_dates",
    "booking_changes",
    "booking_activity",
    "shares",
    "payments",
    "allocations",
    "refunds",
    "payouts",
];
const DUMPED = [...BOOKS, "database_origins"];

const run = (db: Database, statements: string[]) => sql.raw(statements.join(";\n")).execute(db);

/** Forgets every booking, and so does the sandbox. People and boats stay. */
export async function emptyBooks(db: Database) {
    await run(db, [
        `truncate ${BOOKS}, sandbox_charges cascade`,
        "alter sequence booking_numbers restart",
        "truncate database_origins",
        "insert into database_origins default values",
    ]);
}

/** A dump that works on PGlite too. It leaves out the sandbox, which stands for someone outside. */
export async function dumpBooks(db: Database) {
    await run(db, [
        "drop schema if exists dump cascade",
        "create schema dump",
        ...DUMPED.map((table) => `create table dump.${table} as table ${table}`),
    ]);
}

export async function restoreBooks(db: Database) {
    const triggers = (state: string) => DUMPED.map((table) => `alter table ${table} ${state} trigger user`);
    await run(db, [
        `truncate ${DUMPED} cascade`,
        ...triggers("disable"),
        ...DUMPED.map((table) => `insert into ${table} overriding system value table dump.${table}`),
        ...triggers("enable"),
    ]);
}
