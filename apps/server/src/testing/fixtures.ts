import { cityKey } from "@boat-rental/core";
import type { Database } from "../database/connection";
import { ok, type ApiClient } from "./api-client";

/** An approved vessel of capacity 8 with one itinerary at R$ 2.000, unless overridden. */
export async function addVessel(
    db: Database,
    ownerId: string,
    { vessel = {}, itinerary = {}, city = "Angra dos Reis" } = {}
) {
    const marina = await db
        .insertInto("marinas")
        .values({
            name: "Marina de Teste",
            address: "Cais 1",
            city,
            cityKey: cityKey(city),
            state: "RJ",
            lat: -23,
            lng: -44.2,
        })
        .returning("id")
        .executeTakeFirstOrThrow();
    const { id: vesselId } = await db
        .insertInto("vessels")
        .values({
            ownerId,
            marinaId: marina.id,
            type: "speedboat",
            name: "Barco de Teste",
            lengthFt: 30,
            capacity: 8,
            skipperName: "João da Silva",
            skipperLicense: "MAC-123456",
            status: "approved",
            submittedAt: new Date(),
            createdAt: new Date(),
            ...vessel,
        })
        .returning("id")
        .executeTakeFirstOrThrow();
    const { id: itineraryId } = await db
        .insertInto("itineraries")
        .values({
            vesselId,
            title: "Ilhas",
            durationHours: 6,
            priceCents: 200_000,
            startTimes: ["09:00"],
            occasions: ["leisure"],
            ...itinerary,
        })
        .returning("id")
        .executeTakeFirstOrThrow();
    return { vesselId, itineraryId };
}

export type Boat = Awaited<ReturnType<typeof addVessel>>;

export function orderFor(boat: Boat, date: string, overrides = {}) {
    return { ...boat, date, startTime: "09:00", partySize: 4, paymentMode: "full", ...overrides };
}

export function book(renter: ApiClient, boat: Boat, date: string, overrides = {}) {
    return ok(renter.post("/bookings", orderFor(boat, date, overrides)));
}

export async function bookAsGroup(renter: ApiClient, boat: Boat, date: string, labels = ["Ana", "Bia", "Caio"]) {
    const { id } = await book(renter, boat, date, { paymentMode: "group", partySize: labels.length });
    return ok(renter.post(`/bookings/${id}/group`, { shares: labels.map((label) => ({ label })) }));
}

/** Opens an attempt on a payment link and returns its payment id. */
export async function openAttempt(client: ApiClient, linkUrl: string, method = "pix", installments?: number) {
    return (await ok(client.post(`${new URL(linkUrl).pathname}/attempts`, { method, installments }))).paymentId;
}

export function settle(client: ApiClient, paymentId: string, outcome = "succeeded", callbacks = 1) {
    return ok(client.post(`/stand-in/payments/${paymentId}`, { outcome, callbacks }));
}

export async function pay(client: ApiClient, linkUrl: string, method = "pix") {
    const paymentId = await openAttempt(client, linkUrl, method);
    await settle(client, paymentId);
    return paymentId;
}

export function setClock(client: ApiClient, instant: number | string) {
    return ok(client.post("/stand-in/clock", { now: new Date(instant).toISOString() }));
}
