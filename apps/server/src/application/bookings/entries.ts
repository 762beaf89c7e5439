import type { Allocation, BookingTerms, Ledger } from "@boat-rental/core/ledger";
import { deleting, inserting, updating, type Write } from "../../database/writes";

// Turns the difference between a record and a decision on it into writes. Only changed columns are written, so
// the leases that jobs take on payments and refunds are left alone.

/** Fields that hold an instant are named for it. */
type InstantField = "at" | `${string}${"At" | "Until"}`;
const INSTANT_FIELD = /^at$|At$|Until$/;

type Columns<Fields> = {
    [Field in keyof Fields]: Field extends InstantField ? Date | Extract<Fields[Field], null> : Fields[Field];
};

function columnsOf<Fields extends object>(fields: Fields, isWanted: (field: keyof Fields) => boolean): Columns<Fields> {
    const columns = Object.entries(fields)
        .filter(([field]) => isWanted(field as keyof Fields))
        .map(([field, value]) => [field, value !== null && INSTANT_FIELD.test(field) ? new Date(value) : value]);
    return Object.fromEntries(columns);
}

/** Nulls are left to the columns' defaults. */
function newRows<Row extends object>(bookingId: string, rows: Row[]): (Columns<Row> & { bookingId: string })[] {
    return rows.map((row) => ({ bookingId, ...columnsOf(row, (field) => row[field] !== null) }));
}

function changedColumns<Fields extends object>(before: Fields, after: Fields): Partial<Columns<Fields>> | undefined {
    const columns = columnsOf(after, (field) => after[field] !== before[field]);
    return Object.keys(columns).length > 0 ? columns : undefined;
}

interface Difference<Row> {
    added: Row[];
    changed: [row: Row, columns: Partial<Columns<Row>>][];
    removed: Row[];
}

function difference<Row extends object>(before: Row[], after: Row[], keyOf: (row: Row) => string): Difference<Row> {
    const result: Difference<Row> = { added: [], changed: [], removed: [] };
    if (before === after) return result;
    const unseen = new Map(before.map((row) => [keyOf(row), row]));
    for (const row of after) {
        const old = unseen.get(keyOf(row));
        unseen.delete(keyOf(row));
        const columns = old && old !== row && changedColumns(old, row);
        if (columns) result.changed.push([row, columns]);
        if (!old) result.added.push(row);
    }
    return { ...result, removed: [...unseen.values()] };
}

function termsOf(ledger: Ledger): BookingTerms {
    return {
        status: ledger.status,
        paymentMode: ledger.paymentMode,
        installments: ledger.installments,
        partySize: ledger.partySize,
        date: ledger.date,
        startsAt: ledger.startsAt,
        endsAt: ledger.endsAt,
        checkingUntil: ledger.checkingUntil,
        settleAt: ledger.settleAt,
        postponedUntil: ledger.postponedUntil,
        postponeReason: ledger.postponeReason,
        cancelledAt: ledger.cancelledAt,
        cancelledBy: ledger.cancelledBy,
        cancelReason: ledger.cancelReason,
        cancelNote: ledger.cancelNote,
        refundCents: ledger.refundCents,
        heldAt: ledger.heldAt,
    };
}

type Stored = Ledger & { id: string; ownerId: string };

function* rowEntries(before: Stored, after: Ledger): Generator<Write> {
    const byId = (row: { id: string }): string => row.id;
    const shares = difference(before.shares, after.shares, byId);
    if (shares.added.length > 0) yield inserting("shares", newRows(before.id, shares.added));
    for (const [{ id }, columns] of shares.changed) yield updating("shares", { id }, columns);

    const payments = difference(before.payments, after.payments, byId);
    if (payments.added.length > 0) yield inserting("payments", newRows(before.id, payments.added));
    for (const [{ id }, columns] of payments.changed) yield updating("payments", { id }, columns);

    const refunds = difference(before.refunds, after.refunds, byId);
    if (refunds.added.length > 0) yield inserting("refunds", newRows(before.id, refunds.added));
    for (const [{ id }, columns] of refunds.changed) yield updating("refunds", { id }, columns);
    for (const { id } of refunds.removed) yield deleting("refunds", { id });
}

function* allocationEntries(before: Stored, after: Ledger): Generator<Write> {
    const keyOf = ({ paymentId, shareId }: Allocation) => ({ bookingId: before.id, paymentId, shareId });
    const { added, changed, removed } = difference(
        before.allocations,
        after.allocations,
        (part) => part.paymentId + part.shareId
    );
    if (added.length > 0) yield inserting("allocations", newRows(before.id, added));
    for (const [part, columns] of changed) yield updating("allocations", keyOf(part), columns);
    for (const part of removed) yield deleting("allocations", keyOf(part));
}

function* bookingEntries(before: Stored, after: Ledger): Generator<Write> {
    const { id: bookingId, ownerId } = before;
    const terms = changedColumns(termsOf(before), termsOf(after));
    if (terms) yield updating("bookings", { id: bookingId }, terms);

    if (after.payout && !before.payout) yield inserting("payouts", newRows(bookingId, [{ ...after.payout, ownerId }]));
    const payout = before.payout && after.payout && changedColumns(before.payout, after.payout);
    if (payout) yield updating("payouts", { bookingId }, payout);

    const news = after.history.slice(before.history.length);
    if (news.length > 0) yield inserting("bookingActivity", newRows(bookingId, news));
    // This table's key is the database's own guard of the one free change.
    for (const { at } of news.filter((entry) => entry.kind === "date_changed"))
        yield inserting("bookingChanges", [{ bookingId, oldDate: before.date, newDate: after.date, at: new Date(at) }]);
}

export function entriesOf(before: Stored, after: Ledger): Write[] {
    return [...rowEntries(before, after), ...allocationEntries(before, after), ...bookingEntries(before, after)];
}
