export const PUBLIC_URL = "https://boats.example";

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/**
 * Uses the released server for 100 days, through its API and with its own test helpers, and leaves it in the middle of
 * everything. Answers with who is there, and with what that server then said to them.
 */
export async function playScene(server, released) {
    const { ok, book, bookAsGroup, openAttempt, pay, settle, START, PASSWORD } = released;
    const { visitor, context } = server;
    const [gateway] = context.gateways;
    const people = {};
    const bookings = {};
    const vessels = {};

    /** Unlike the control route, this runs no job. */
    const standAt = (ms) => context.clock.stopAt(START + ms);
    const runOnly = (job) => server.jobs.runUntilIdle(server.jobs.jobs.filter(({ name }) => name === job));
    async function goTo(ms) {
        await released.setClock(visitor, START + ms);
        for (const name of Object.keys(people)) people[name] = await released.logInAgain(server.url, people[name]);
    }
    async function addVessel(name, decide?) {
        const place = { address: "Cais 1", city: "Ubatuba", state: "SP", coordinates: "-23.5, -45.12" };
        const newMarina = { ...place, name: `Marina ${name}` };
        vessels[name] = await released.submitVessel(people.owner, { name: `Barco ${name}`, newMarina });
        await decide?.(vessels[name].vessel.id);
    }
    const approve = (id) => released.approve(people.staff, id);

    let dates = 0;
    /** Each booking has a renter of its own, under the same name. */
    async function hold(name, { date = `2027-04-${10 + dates++}`, isGroup = false, ...order } = {}) {
        const renter = (people[name] = await server.signUp());
        const { boat } = vessels.approved;
        return (bookings[name] = await (isGroup ? bookAsGroup(renter, boat, date) : book(renter, boat, date, order)));
    }
    const paidTrip = async (name, order?) => pay(visitor, (await hold(name, order)).paymentUrl);
    const act = (name, action, body?, by = name) =>
        ok(people[by].post(`/bookings/${bookings[name].id}/${action}`, body));

    await goTo(-100 * DAY);
    people.owner = await server.signUp({ name: "Otto Dono" });
    people.staff = await server.signUpStaff();
    await addVessel("approved", approve);
    await paidTrip("paidOut", { date: "2026-12-05" });
    await paidTrip("payoutDue", { date: "2026-12-06" });
    await paidTrip("refundByHand");
    await pay(visitor, (await hold("halfRefunded", { date: "2027-02-28" })).paymentUrl, "card");

    await goTo(-4 * DAY);
    await ok(people.staff.post(`/staff/payouts/${bookings.paidOut.id}/paid`, { reference: "TED 1" }));
    await act("refundByHand", "cancel");
    await act("halfRefunded", "cancel");
    await pay(visitor, (await hold("expiredGroup", { isGroup: true })).shares[1].linkUrl);
    await hold("wastedGroupHold", { isGroup: true });
    await pay(
        visitor,
        (await hold("inInstallments", { paymentMode: "installments", installments: 12 })).paymentUrl,
        "card"
    );
    const withRest = await hold("restPaid", { isGroup: true });
    const overlapping = await openAttempt(visitor, withRest.shares[2].linkUrl);
    await pay(visitor, withRest.shares[1].linkUrl);
    await pay(visitor, withRest.paymentUrl, "card");
    await settle(visitor, overlapping);
    const erased = await server.signUp();
    await ok(erased.send("DELETE", "/me"));
    await goTo(-3 * DAY);
    const lapsing = await hold("lapsedUnswept", { isGroup: true });
    await pay(visitor, lapsing.shares[0].linkUrl);

    await goTo(-DAY - 10 * MINUTE);
    // From here on the jobs get no regular turn, so letters wait and nothing expires.
    standAt(-20 * MINUTE);
    people.forgetful = await server.signUp({ language: "en" });
    const askForRecovery = () => ok(visitor.post("/auth/recovery", { email: people.forgetful.user.email }));
    await askForRecovery();
    await runOnly("sendMail");
    const [, recoveryToken] = /token=([\w-]+)/.exec(server.letters.at(-1).text);
    await askForRecovery();

    await addVessel("pending_review");
    await addVessel("rejected", (id) =>
        ok(people.staff.post(`/vessels/${id}/review`, { decision: "reject", reason: "Seguro vencido" }))
    );
    await addVessel("suspended", async (id) => {
        await approve(id);
        await ok(people.staff.post(`/vessels/${id}/suspend`, { reason: "Denúncia" }));
    });
    await ok(people.owner.send("PUT", `/vessels/${vessels.approved.vessel.id}/blocks/2027-05-01`));
    const bank = { holderName: "Otto Dono", bankName: "Banco de Teste", branch: "0001", accountNumber: "12345-6" };
    await ok(people.owner.send("PUT", "/me/bank-details", { ...bank, currentPassword: PASSWORD }));
    await paidTrip("moved");
    await act("moved", "change-date", { date: "2027-05-02" });
    await paidTrip("leaving");
    await ok(people.leaving.send("DELETE", "/me"));

    await hold("untouched");
    await hold("unsplit", { paymentMode: "group" });
    await openAttempt(visitor, (await hold("pixOpen")).paymentUrl);
    await settle(visitor, await openAttempt(visitor, (await hold("underReview")).paymentUrl, "card"), "pending");
    const collecting = await hold("collecting", { isGroup: true });
    await pay(visitor, collecting.shares[0].linkUrl);
    await settle(visitor, await openAttempt(visitor, collecting.shares[1].linkUrl, "card", 3), "failed");
    await openAttempt(visitor, collecting.shares[1].linkUrl);
    await openAttempt(visitor, collecting.paymentUrl);
    await settle(visitor, await openAttempt(visitor, (await hold("paidUnheard")).paymentUrl), "succeeded", 0);
    await paidTrip("refundAnswerLost");
    await paidTrip("refundUnsent");

    const { refund } = gateway;
    const fail = () => Promise.reject(new Error("No answer"));
    gateway.refund = (request) => refund.call(gateway, request).then(fail);
    await act("refundAnswerLost", "cancel");
    await runOnly("sendRefunds");
    await act("refundUnsent", "call-off", { reason: "weather" }, "owner");
    gateway.openCharge = fail;
    await visitor.post(`${new URL((await hold("neverOpened")).paymentUrl).pathname}/attempts`, { method: "pix" });

    standAt(0);
    const vesselPaths = Object.values(vessels).map(({ vessel }) => `/vessels/${vessel.id}/file`);
    const boatPath = `/vessels/${vessels.approved.vessel.id}`;
    const questions = [
        ...Object.keys(people).map((name) => [name, "/me"]),
        ...Object.entries(bookings).map(([name, { id }]) => [name, `/bookings/${id}`]),
        ...[...vesselPaths, boatPath, `${boatPath}/calendar`, "/me/payouts", "/me/bank-details"].map((path) => [
            "owner",
            path,
        ]),
        ["staff", "/staff/money-due"],
        ["staff", "/staff/review-queue"],
    ];
    const answers = [];
    for (const [who, path] of questions) answers.push({ who, path, body: await ok(people[who].get(path)) });
    const tokens = Object.fromEntries(Object.entries(people).map(([name, { token }]) => [name, token]));
    return { tokens, recoveryToken, answers };
}
