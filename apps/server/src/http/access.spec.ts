import { readFileSync } from "node:fs";
import { afterAll, beforeAll, expect, test } from "vitest";
import { accessScene } from "../testing/access-scene";
import { newRegistration, PASSWORD } from "../testing/api-client";
import { bookAsGroup, orderFor } from "../testing/fixtures";
import { fileForm, picture, uploadPicture, vesselForm } from "../testing/fleet-fixtures";
import { startTestServer } from "../testing/test-server";

// The status that each caller gets. The owner owns the vessel, the renter booked it, and the stranger did neither.
const anyone = (status = 200) => ({ visitor: status, stranger: status, renter: status, owner: status, staff: status });
const signedIn = (status = 200) => ({ ...anyone(status), visitor: 401 });
const renterOnly = (status = 200) => ({ ...signedIn(404), renter: status });
const OWNER = { ...signedIn(404), owner: 200 };
const OWNER_OR_STAFF = { ...OWNER, staff: 200 };
const STAFF = { ...signedIn(403), staff: 200 };

// What a row sends: the path's parameters, and a body.
const theVessel = ({ boat }) => ({ id: boat.vesselId, date: "2027-03-20" });
const sending =
    (body, target = () => ({})) =>
    async (scene) => ({ ...(await target(scene)), body });
const hold = (scene) => scene.hold();
const paidTrip = (scene) => scene.paidTrip();
const file = async () => ({ body: fileForm(await picture().png().toBuffer()) });
const proven = (body) => sending({ ...body, currentPassword: PASSWORD });
const DEAD_TICKET = { secret: "unknown", code: "unknown" };
const REFERENCE = { reference: "E123" };

const ROWS = {
    "GET /health": [anyone()],
    "GET /capabilities": [anyone()],

    "POST /auth/register": [anyone(201), () => ({ body: newRegistration() })],
    "POST /auth/login": [anyone(), ({ people }) => ({ body: { email: people.owner.email, password: PASSWORD } })],
    "POST /auth/logout": [signedIn()],
    "POST /auth/recovery": [anyone(), () => ({ body: { email: newRegistration().email } })],
    // No session, not even staff's, stands in for a link or a ticket. This server has no social provider.
    "POST /auth/reset-password": [anyone(409), sending({ token: "unknown", password: PASSWORD })],
    "POST /auth/recovery/check": [anyone(409), sending({ token: "unknown" })],
    "POST /auth/social/start": [anyone(409), sending({ client: "web", purpose: "sign_in" })],
    "POST /auth/social/finish": [anyone(409), sending(DEAD_TICKET)],
    "POST /auth/social/register": [anyone(409), sending({ ...newRegistration(), social: DEAD_TICKET })],

    "GET /me": [signedIn()],
    "PATCH /me": [signedIn(), sending({ name: "Ana Nova" })],
    "DELETE /me": [signedIn()],
    "GET /me/deletion": [signedIn()],
    "PUT /me/email": [signedIn(), () => ({ body: { email: newRegistration().email, currentPassword: PASSWORD } })],
    // These people's addresses are confirmed.
    "POST /me/email/confirm": [signedIn(409), sending({ code: "123456" })],
    "POST /me/email/code": [signedIn(409)],
    "DELETE /me/email/pending": [signedIn()],
    "POST /me/proof-code": [signedIn()],
    "POST /me/deletion": [signedIn(), proven({})],
    "DELETE /me/deletion": [signedIn()],
    "PUT /me/password": [signedIn(), proven({ password: "outra-senha-longa" })],
    "GET /me/bank-details": [signedIn()],
    "PUT /me/bank-details": [
        signedIn(),
        proven({ holderName: "Ana", bankName: "Banco", branch: "1234", accountNumber: "12345-6" }),
    ],
    "GET /me/vessels": [signedIn()],
    "GET /me/payouts": [signedIn()],

    "GET /marinas": [anyone()],
    "GET /marinas/pins": [anyone()],
    "GET /suggestions": [anyone()],
    "GET /vessels": [anyone()],
    "GET /vessels/{id}": [anyone(), theVessel],
    "GET /vessels/{id}/free-dates": [anyone(), theVessel],

    "POST /bookings": [signedIn(201), ({ boat }) => ({ body: orderFor(boat, "2027-03-20") })],
    "GET /bookings": [signedIn()],
    "GET /bookings/{id}": [renterOnly(), hold],
    "POST /bookings/{id}/group": [
        renterOnly(),
        sending({ shares: [{}, {}] }, (scene) => scene.hold({ paymentMode: "group" })),
    ],
    "PUT /bookings/{id}/group": [renterOnly(), sending({ partySize: 5 }, hold)],
    "POST /bookings/{id}/group/preview": [renterOnly(), sending({ partySize: 5 }, hold)],
    "POST /bookings/{id}/payment-mode": [renterOnly(), sending({ paymentMode: "installments" }, hold)],
    "GET /bookings/by-key/{key}": [
        renterOnly(),
        ({ people, boat }) =>
            people.renter
                .post("/bookings", orderFor(boat, "2027-03-20"), { "idempotency-key": "lost" })
                .then(() => ({ key: "lost" })),
    ],
    "GET /bookings/hold-preview": [
        signedIn(),
        ({ boat }) => ({ query: `?${new URLSearchParams(orderFor(boat, "2027-03-20"))}` }),
    ],
    "GET /bookings/{id}/rebooking": [renterOnly(), (scene) => scene.expiredHold()],
    "POST /bookings/{id}/postpone": [OWNER_OR_STAFF, sending({ reason: "weather" }, paidTrip)],
    "POST /group/{token}/attempts": [
        anyone(201),
        async ({ people, boat }) => {
            const { groupUrl, shares } = await bookAsGroup(people.renter, boat, "2027-03-20");
            return { token: groupUrl.split("/").at(-1), body: { method: "pix", shareIds: [shares[1].id] } };
        },
    ],
    "GET /bookings/{id}/cancellation": [renterOnly(), hold],
    "POST /bookings/{id}/cancel": [renterOnly(), hold],
    "POST /bookings/{id}/change-date": [renterOnly(), sending({ date: "2027-03-21" }, paidTrip)],
    "POST /bookings/{id}/rebook": [renterOnly(201), (scene) => scene.expiredHold()],
    "POST /bookings/{id}/call-off": [OWNER_OR_STAFF, sending({ reason: "weather" }, hold)],
    "POST /pay/{token}/attempts": [
        anyone(201),
        async (scene) => ({ token: (await scene.hold()).paymentUrl.split("/").at(-1), body: { method: "pix" } }),
    ],

    "POST /uploads/photos": [signedIn(201), file],
    "POST /uploads/documents": [signedIn(201), file],
    "GET /documents/{id}": [
        OWNER_OR_STAFF,
        async ({ people }) => ({ id: await uploadPicture(people.owner, "documents") }),
    ],
    // Anyone may submit, but these uploads are the owner's.
    "POST /vessels": [
        { ...signedIn(422), owner: 201 },
        async ({ people }) => ({ body: await vesselForm(people.owner) }),
    ],
    "PUT /vessels/{id}": [
        OWNER,
        (scene) => scene.submitted().then(({ vessel, form }) => ({ id: vessel.id, body: form })),
    ],
    "GET /vessels/{id}/file": [OWNER_OR_STAFF, theVessel],
    "GET /vessels/{id}/bookings": [OWNER_OR_STAFF, theVessel],
    "GET /vessels/{id}/calendar": [OWNER, theVessel],
    "PUT /vessels/{id}/blocks/{date}": [OWNER, theVessel],
    "DELETE /vessels/{id}/blocks/{date}": [OWNER, theVessel],
    "POST /vessels/{id}/block": [OWNER, sending({ from: "2027-03-20", to: "2027-03-27" }, theVessel)],
    "POST /vessels/{id}/unblock": [OWNER, sending({ from: "2027-03-20", to: "2027-03-27" }, theVessel)],

    "GET /staff/review-queue": [STAFF],
    "GET /staff/vessels": [STAFF],
    "POST /vessels/{id}/review": [STAFF, sending({ decision: "approve" }, (scene) => scene.vesselIn("pending_review"))],
    "POST /vessels/{id}/suspend": [STAFF, sending({ reason: "Denúncia" }, theVessel)],
    "POST /vessels/{id}/reinstate": [STAFF, (scene) => scene.vesselIn("suspended")],
    "GET /staff/tasks": [STAFF],
    "GET /staff/money-due": [STAFF],
    "GET /staff/payouts": [STAFF],
    "GET /staff/bookings": [STAFF, () => ({ query: "?q=K7M2QX" })],
    "GET /staff/bookings/{id}": [STAFF, hold],
    "POST /staff/bookings/{id}/ask-bank": [STAFF, hold],
    "POST /staff/bookings/{id}/statement-checked": [STAFF, hold],
    "POST /staff/refunds/{id}/noted": [STAFF, (scene) => scene.reversal()],
    "POST /staff/payouts/{id}/paid": [STAFF, sending(REFERENCE, (scene) => scene.cancelledTrip())],
    "POST /staff/refunds/{id}/paid": [STAFF, sending(REFERENCE, (scene) => scene.refundByHand())],
};

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.close());

test("every route in the OpenAPI file has a row", () => {
    const { paths } = JSON.parse(readFileSync(new URL("../../../../api/openapi.json", import.meta.url), "utf8"));
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
        Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`)
    );
    expect(Object.keys(ROWS).sort()).toEqual(routes.sort());
});

test.each(Object.entries(ROWS))("%s answers each caller as its row says", async (route, [expected, prepare]) => {
    const [method, template] = route.split(" ");
    const statuses = {};
    for (const caller of Object.keys(expected)) {
        // A scene each, so that one caller's success cannot explain another's refusal.
        const scene = await accessScene(server);
        const { body, query = "", ...parameters } = (await prepare?.(scene)) ?? {};
        const path = template.replace(/\{(\w+)\}/g, (_braces, name) => parameters[name]);
        statuses[caller] = (await scene.people[caller].send(method, path + query, body)).status;
    }
    expect(statuses).toEqual(expected);
});
