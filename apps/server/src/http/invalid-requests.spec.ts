import { pino } from "pino";
import { afterAll, beforeAll, expect, test } from "vitest";
import { newRegistration, PASSWORD } from "../testing/api-client";
import { book, orderFor, pay } from "../testing/fixtures";
import { approve, submitVessel, vesselForm } from "../testing/fleet-fixtures";
import { invalidRequests, OPERATIONS } from "../testing/invalid-requests";
import { startTestServer, type TestServer } from "../testing/test-server";

let server: TestServer;
let lastFault = "";

beforeAll(async () => {
    server = await startTestServer({
        log: pino({ level: "error" }, { write: (line) => (lastFault = JSON.parse(line).err?.message) }),
    });
});
afterAll(() => server.close());

/** Real people and things for one route to work on, so that requests get past "not found". */
async function setScene(path: string) {
    const [renter, owner, staff] = await Promise.all([server.signUp(), server.signUp(), server.signUpStaff()]);
    const { boat } = await submitVessel(owner);
    if (!path.endsWith("/review")) await approve(staff, boat.vesselId);
    const known = {
        ...(path.startsWith("/vessels") ? await vesselForm(owner) : orderFor(boat, "2027-03-25")),
        ...(/^\/(auth|me)/.test(path) && newRegistration()),
        id: boat.vesselId,
        date: "2027-03-25",
        from: "2027-03-01",
        to: "2027-03-31",
        currentPassword: PASSWORD,
        branch: "0001",
        accountNumber: "12345-6",
    };
    if (/^\/(bookings|pay)\//.test(path)) {
        const booking = await book(renter, boat, "2027-03-20", { paymentMode: "group" });
        if (path.endsWith("/change-date")) await pay(renter, booking.paymentUrl);
        Object.assign(known, { id: booking.id, token: booking.paymentUrl.split("/").at(-1) });
    }
    return { people: [renter, owner, staff], known };
}

test.each(OPERATIONS)("no invalid request to $method $path is a server error", async (operation) => {
    const { people, known } = await setScene(operation.path);
    const faults = [];
    for (const person of operation.security ? people : people.slice(0, 1)) {
        for (const request of invalidRequests(operation, known)) {
            const headers = { ...request.headers, authorization: `Bearer ${person.token}` };
            const answer = await server.app.inject({ ...request, headers });
            if (answer.statusCode >= 500) faults.push(`${lastFault}: ${request.url} ${request.body}`.slice(0, 900));
        }
    }
    expect(faults).toEqual([]);
});
