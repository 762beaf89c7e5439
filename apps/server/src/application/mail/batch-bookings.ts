import { withId, withIds } from "../bookings/filters";
import { loadBooking, loadBookings, type BookingRecord } from "../bookings/record";
import type { Context } from "../context";
import type { Mail } from "./outbox";

/** A letter is worded from how things stand, so behind a slow mail server the bookings are read again. */
const FRESH_MS = 500;

export type BookingReader = (bookingId: string) => Promise<BookingRecord>;

/** Reads in one statement all the bookings that a batch of letters is about. */
export function readerOfBatch({ db }: Context, batch: readonly Mail[]): BookingReader {
    const ids = new Set(batch.flatMap(({ params }) => ("bookingId" in params ? params.bookingId : [])));
    let reading: { at: number; bookings: Promise<BookingRecord[]> } | undefined;
    return async (bookingId) => {
        if (!reading || performance.now() - reading.at > FRESH_MS)
            reading = { at: performance.now(), bookings: loadBookings(db, withIds([...ids])) };
        return (await reading.bookings).find(({ id }) => id === bookingId) ?? loadBooking(db, withId(bookingId));
    };
}
