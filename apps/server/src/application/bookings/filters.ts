import { OPEN_STATUSES } from "@boat-rental/core";
import { sql, type CompiledQuery, type Expression, type SqlBool } from "kysely";
import { prepared, QUERIES, type Blanks } from "../../database/prepared";
import { where } from "./record-query";

/** A compiled condition on `bookings b`. */
export type BookingFilter = CompiledQuery<SqlBool>;

/** For any query over `bookings`. The statuses are literals, so that the planner sees the partial indexes. */
export const IS_OPEN = sql<boolean>`status in (${sql.join(OPEN_STATUSES.map((status) => sql.lit(status)))})`;

export function matching(condition: Expression<SqlBool>): BookingFilter {
    return sql<SqlBool>`${condition}`.compile(QUERIES);
}

function filterBy(build: (value: Expression<string>) => Expression<SqlBool>): (value: string) => BookingFilter {
    const filter = prepared(({ value }: Blanks<{ value: string }>) => sql<SqlBool>`${build(value)}`);
    return (value) => filter({ value });
}

export const withId = filterBy((id) => where("b.id", "=", id));

export const withGroupToken = filterBy((token) => where("b.groupToken", "=", token));

/** The token of a share's link, or of the renter's own. */
export const withPayToken = filterBy((token) => {
    const ofShare = where.selectFrom("shares").select("bookingId").where("token", "=", token);
    const ofBooking = where.selectFrom("bookings").select("bookings.id").where("bookings.payToken", "=", token);
    return where("b.id", "=", where.fn.coalesce(ofShare, ofBooking));
});

export function withIds(bookingIds: readonly string[]): BookingFilter {
    const [only] = bookingIds;
    // PostgreSQL keeps one plan for a single id, but plans a list afresh each time.
    return only && bookingIds.length === 1
        ? withId(only)
        : matching(where("b.id", "=", sql<string>`any(${bookingIds})`));
}

const byRenterAndId = prepared(
    ({ renterId, bookingId }: Blanks<{ renterId: string; bookingId: string }>) =>
        sql<SqlBool>`${where("b.id", "=", bookingId).and("b.renterId", "=", renterId)}`
);

/** Someone else's booking is as good as missing. */
export function ofRenter(renterId: string, bookingId: string): BookingFilter {
    return byRenterAndId({ renterId, bookingId });
}
