import { hashPassword } from "../application/accounts/passwords";
import { startSession } from "../application/accounts/sessions";
import { inTransaction } from "../application/transaction";
import { apiClient, newRegistration, ok, PASSWORD } from "./api-client";
import { addVessel, book, pay } from "./fixtures";
import { submitVessel } from "./fleet-fixtures";
import { reverse } from "./gateway-controls";
import type { TestServer } from "./test-server";

const passwordHash = await hashPassword(PASSWORD);

/** Skips registration, whose hashing would dominate hundreds of scenes. */
function addPerson(server: TestServer, roles = ["renter"]) {
    const { name, email, cpf } = newRegistration();
    return inTransaction(server.context, async (work) => {
        const { id } = await work.db
            .insertInto("users")
            .values({ name, email, cpf, phone: "+5511987654321", passwordHash, roles, createdAt: new Date(work.now()) })
            .returning("id")
            .executeTakeFirstOrThrow();
        return { ...apiClient(server.url, await startSession(work, id)), id, email };
    });
}

/** Fresh people and an approved boat, with ways to add what belongs to its owner or its renter. */
export async function accessScene(server: TestServer) {
    const people = {
        visitor: server.visitor,
        stranger: await addPerson(server),
        renter: await addPerson(server),
        owner: await addPerson(server, ["renter", "owner"]),
        staff: await addPerson(server, ["renter", "staff"]),
    };
    const { owner, renter } = people;
    const boat = await addVessel(server.db, owner.id);
    const hold = (overrides = {}) => book(renter, boat, "2027-03-06", overrides);

    async function paidTrip() {
        const booking = await hold();
        await pay(renter, booking.paymentUrl);
        return booking;
    }

    /** Five days ahead, so half is refunded and half is paid out. */
    async function cancelledTrip() {
        return ok(renter.post(`/bookings/${(await paidTrip()).id}/cancel`));
    }

    async function expiredHold() {
        const { id } = await hold();
        await server.db
            .updateTable("bookings")
            .set({ status: "expired", refundCents: 0 })
            .where("id", "=", id)
            .execute();
        return { id };
    }

    async function refundByHand() {
        const [{ id }] = (await cancelledTrip()).refunds;
        await server.db.updateTable("refunds").set({ status: "manual", retryAt: null }).where("id", "=", id).execute();
        return { id };
    }

    async function reversal() {
        const { id, paymentUrl } = await hold();
        await reverse(renter, await pay(renter, paymentUrl));
        return (await ok(renter.get(`/bookings/${id}`))).refunds[0];
    }

    return {
        people,
        boat,
        hold,
        paidTrip,
        cancelledTrip,
        expiredHold,
        refundByHand,
        reversal,
        submitted: () => submitVessel(owner),
        vesselIn: async (status) => ({ id: (await addVessel(server.db, owner.id, { vessel: { status } })).vesselId }),
    };
}
