import { expressionBuilder, sql, type CompiledQuery, type Expression, type RawBuilder } from "kysely";
import type { Database } from "../../database/connection";
import { fieldPicker, jsonList, jsonObject } from "../../database/json-fields";
import { around, QUERIES } from "../../database/prepared";
import type { Tables } from "../../database/tables";

type Scope = Tables & { b: Tables["bookings"] };

/** Builds conditions on the booking that is being loaded, which is called `b`. */
export const where = expressionBuilder<Scope, "b">();

const fieldsOf = fieldPicker<Scope>();

const BOOKING = fieldsOf(
    "b",
    // oxfmt-ignore
    ["id", "code", "renterId", "vesselId", "itineraryId", "itineraryTitle", "inclusions", "date", "startTime",
        "partySize", "priceCents", "feeCents", "totalCents", "paymentMode", "installments", "status", "payToken",
        "groupToken", "postponeReason", "cancelledBy", "cancelReason", "cancelNote", "refundCents", "rebookedAs"],
    // oxfmt-ignore
    ["startsAt", "endsAt", "holdUntil", "createdAt", "checkingUntil", "settleAt", "postponedUntil", "cancelledAt",
        "heldAt"]
);
const MARINA = fieldsOf("marinas", ["id", "name", "address", "city", "state", "lat", "lng"]);
const SHARE = fieldsOf("shares", ["id", "position", "label", "amountCents", "token"], ["removedAt"]);
const PAYMENT = fieldsOf(
    "payments",
    // oxfmt-ignore
    ["id", "shareIds", "gateway", "providerRef", "pixCode", "hostedUrl", "method", "installments", "payerName",
        "payerKey", "turn", "amountCents", "countedCents", "surplusReason", "status", "processing"],
    ["createdAt", "paidAt", "failedAt", "checkAt"]
);
const ALLOCATION = fieldsOf("allocations", ["paymentId", "shareId", "cents"]);
const REFUND = fieldsOf(
    "refunds",
    ["id", "paymentId", "shareId", "amountCents", "cause", "status", "providerRef", "lastWord", "manualReference"],
    ["createdAt", "sentAt", "retryAt", "returnedAt"]
);
const PAYOUT = fieldsOf("payouts", ["amountCents", "status", "reference"], ["dueAt", "paidAt"]);
const HISTORY_ENTRY = fieldsOf(
    "bookingActivity",
    // oxfmt-ignore
    ["kind", "actorRole", "actorId", "shareId", "paymentId", "amountCents", "date", "previousDate", "count",
        "previousCount"],
    ["at"]
);

type ChildTable = "shares" | "payments" | "allocations" | "refunds" | "payouts" | "bookingActivity";

function ofBooking<Value>(table: ChildTable, value: Expression<Value>): RawBuilder<Value | null> {
    return sql`(select ${value} from ${sql.table(table)} where ${sql.ref(`${table}.bookingId`)} = ${where.ref("b.id")})`;
}

function children<Table extends ChildTable, Row>(
    table: Table,
    order: keyof Tables[Table] & string,
    row: Expression<Row>
): RawBuilder<Row[]> {
    return ofBooking(table, jsonList(row, sql.ref(`${table}.${order}`))).$notNull();
}

const from = expressionBuilder<Scope, "b" | "vessels" | "itineraries" | "users">();

const RECORD = jsonObject({
    ...BOOKING,
    ...fieldsOf("vessels", ["ownerId", "capacity", "skipperName"]),
    vesselName: from.ref("vessels.name"),
    vesselType: from.ref("vessels.type"),
    vesselReview: jsonObject(fieldsOf("vessels", ["status", "rejectReason"])),
    coverPhotoId: sql<string | null>`${from.ref("vessels.photoIds")}[1]`,
    contact: jsonObject({
        phone: from.ref("vessels.contactPhone"),
        boardingNote: sql<string | null>`nullif(${from.ref("vessels.boardingNote")}, '')`,
    }),
    itineraryIsActive: from.ref("itineraries.active"),
    renterName: from.case().when("users.anonymisedAt", "is", null).then(from.ref("users.name")).end(),
    renterPhone: from.ref("users.phone"),
    marina: jsonObject(MARINA),
    shares: children("shares", "position", jsonObject(SHARE)),
    payments: children("payments", "serial", jsonObject(PAYMENT)),
    allocations: children("allocations", "serial", jsonObject(ALLOCATION)),
    refunds: children("refunds", "serial", jsonObject(REFUND)),
    payout: ofBooking("payouts", jsonObject(PAYOUT)),
    history: children("bookingActivity", "id", jsonObject(HISTORY_ENTRY)),
});

export type StoredRecord = NonNullable<typeof RECORD.expressionType>;

const SELECT_RECORDS = QUERIES.selectFrom("bookings as b")
    .innerJoin("vessels", "vessels.id", "b.vesselId")
    .innerJoin("itineraries", "itineraries.id", "b.itineraryId")
    .innerJoin("marinas", "marinas.id", "b.marinaId")
    .innerJoin("users", "users.id", "b.renterId")
    .select(where.cast<string>(RECORD, "text").as("json"))
    .compile().sql;

export const selectRecords = around<{ json: string }>((filter) => `${SELECT_RECORDS} where ${filter}`);

/** The inserted row stands in for the table, which saves reading it back. */
export const selectInserted = around<{ json: string }>(
    (insert) => `with bookings as (${insert} returning *) ${SELECT_RECORDS}`
);

/** Each booking arrives as one JSON text, which is far cheaper than nested values whose keys need renaming. */
export async function readStoredRecords(db: Database, query: CompiledQuery<{ json: string }>): Promise<StoredRecord[]> {
    const { rows } = await db.executeQuery(query);
    return rows.map((row) => JSON.parse(row.json));
}
