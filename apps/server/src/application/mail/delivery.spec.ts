import { setTimeout } from "node:timers/promises";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@boat-rental/core";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { accountGatewaysFrom } from "../../cli/account-gateways";
import { smtpMailer } from "../../gateways/mail/smtp-mailer";
import { ok } from "../../testing/api-client";
import { setUpBookingScene, TRIP_DATE } from "../../testing/booking-scene";
import { book, pay } from "../../testing/fixtures";
import { startSmtpServer } from "../../testing/smtp-server";
import { sendMail } from "../send-mail";
import { inTransaction } from "../transaction";
import { queueMail } from "./outbox";

const scene = setUpBookingScene();
let smtp, send;

beforeEach(async () => {
    smtp = await startSmtpServer();
    send = vi
        .spyOn(scene.server.context.mailer, "send")
        .mockImplementation(accountGatewaysFrom(smtp.env, null).mailer.send);
});
afterEach(() => smtp.stop());

const outbox = () => scene.server.db.selectFrom("mailOutbox").select("id").where("kind", "!=", "trip_near").execute();

function queueNotices(addresses) {
    const notice = (to) => ({ userId: scene.renter.user.id, kind: "email_changed", params: { to, at: 0 } });
    return inTransaction(scene.server.context, (work) => queueMail(work, addresses.map(notice)));
}

const manyAddresses = (count) => Array.from({ length: count }, (_, index) => `person${index}@example.com`);

test("mail queued during an outage arrives once the server is back, and only once", async () => {
    const { renter, owner, boat } = scene;
    await smtp.stop();
    await pay(renter, (await book(renter, boat, TRIP_DATE)).paymentUrl);
    await scene.wait(2 * DAY_MS);
    expect(await outbox()).toHaveLength(2);

    await smtp.start();
    await scene.wait(HOUR_MS);
    await scene.wait(HOUR_MS);
    for (const { user } of [renter, owner]) {
        expect(smtp.mailTo(user.email)).toMatchObject([{ subject: "Reserva confirmada: Barco de Teste, sáb, 20 mar" }]);
    }
    expect(await outbox()).toEqual([]);
});

test("an outage costs a few tries, however many letters wait", async () => {
    await smtp.stop();
    await queueNotices(manyAddresses(100));
    await scene.wait(0);
    await scene.wait(29_000);
    expect(send.mock.calls.length).toBeLessThanOrEqual(5);

    send.mockResolvedValue();
    await scene.wait(1000);
    expect(await outbox()).toEqual([]);
});

test("a mail server that hangs does not hold up the other jobs, and gets no letter twice", async () => {
    let answer;
    send.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await queueNotices(["slow@example.com"]);
    await scene.wait(0);
    await scene.wait(HOUR_MS);

    answer();
    await expect.poll(outbox).toEqual([]);
    expect(send).toHaveBeenCalledOnce();
});

test("behind a slow mail server, a letter whose news has since changed is still dropped", async () => {
    const { renter, owner, boat } = scene;
    const trips = [];
    for (const day of [20, 21, 22]) {
        trips.push(await book(renter, boat, `2027-03-${day}`));
        await pay(renter, trips.at(-1).paymentUrl);
    }
    let answer;
    send.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    const sending = sendMail({ ...scene.server.context });
    await expect.poll(() => send.mock.calls).toHaveLength(5);

    for (const { id } of trips) await ok(owner.post(`/bookings/${id}/call-off`, { reason: "weather" }));
    await setTimeout(600);
    answer();
    await sending;
    expect(send.mock.calls.filter(([{ subject }]) => subject.includes("confirmada"))).toHaveLength(5);
});

test("a refused address is given up, a busy one is tried again, and neither delays the rest", async () => {
    smtp.refusals.set("gone@example.com", "550 5.1.1 User unknown").set("busy@example.com", "451 4.2.0 Busy");
    await queueNotices(["gone@example.com", "busy@example.com", "fine@example.com"]);
    await scene.wait(0);
    expect(smtp.mailTo("fine@example.com")).toHaveLength(1);

    for (let hour = 0; hour < 4; hour++) await scene.wait(HOUR_MS);
    smtp.refusals.delete("busy@example.com");
    await scene.wait(HOUR_MS);
    expect(smtp.recipientsTried.filter((address) => address === "gone@example.com")).toHaveLength(3);
    expect(smtp.mailTo("busy@example.com")).toHaveLength(1);
    expect(await outbox()).toEqual([]);
});

test.each([
    ["ana@example.com", "553 5.7.1 Sender address rejected: not owned by user"],
    ["ana@example.com", "550 5.1.0 Sender address rejected: User unknown"],
    ["ana@example.com", "550 Sender verify failed"],
    ["DATA", "554 Message rejected: Email address is not verified"],
])("a relay that refuses our sender at %s with %s loses no letter", async (stage, reply) => {
    smtp.refusals.set(stage, reply);
    await queueNotices(["ana@example.com"]);
    for (let hour = 0; hour < 5; hour++) await scene.wait(HOUR_MS);
    expect(smtp.mailTo("ana@example.com")).toEqual([]);

    smtp.refusals.clear();
    await scene.wait(HOUR_MS);
    expect(smtp.mailTo("ana@example.com")).toHaveLength(1);
});

test("a letter reaches an address that has no account, in the language it was queued with", async () => {
    const letter = { userId: null, language: "en", kind: "email_changed", params: { to: "bia@example.com", at: 0 } };
    await inTransaction(scene.server.context, (work) => queueMail(work, [letter]));
    await scene.wait(0);
    expect(smtp.mailTo("bia@example.com")).toMatchObject([{ text: expect.stringMatching(/^Hello\.\n/) }]);
});

test("processes share a backlog without sending a letter twice", async () => {
    send.mockResolvedValue();
    const addresses = manyAddresses(80);
    await queueNotices(addresses);
    await Promise.all(Array.from({ length: 4 }, () => sendMail({ ...scene.server.context })));
    await scene.wait(0);
    await expect.poll(outbox).toEqual([]);
    expect(send.mock.calls.map(([letter]) => letter.to).sort()).toEqual(addresses.sort());
});

test("a letter whose process died is sent when its lease ends", async () => {
    send.mockReturnValueOnce(new Promise(() => {}));
    await queueNotices(["patient@example.com"]);
    void sendMail({ ...scene.server.context });
    await expect.poll(() => send.mock.calls).toHaveLength(1);
    await scene.wait(9 * MINUTE_MS);
    expect(smtp.mailTo("patient@example.com")).toEqual([]);
    await scene.wait(MINUTE_MS);
    expect(smtp.mailTo("patient@example.com")).toHaveLength(1);
});

test("a backlog lets requests through, and a recovery link goes ahead of it", async () => {
    const { server, renter } = scene;
    send.mockResolvedValue();
    await queueNotices(manyAddresses(1000));
    const draining = server.jobs.runUntilIdle();
    await ok(server.visitor.post("/auth/recovery", { email: renter.user.email }));
    await draining;
    expect(send.mock.calls.findIndex(([letter]) => letter.to === renter.user.email)).toSatisfy(
        (place) => place >= 0 && place < 500
    );
});

test("a vessel's name cannot add a header or a recipient", async () => {
    const { server, renter } = scene;
    const name = "Maré\r\nBcc: spy@example.com\r\n\r\n{{renter}} <b>";
    const { boat } = await server.addBoat({ vessel: { name } });
    await pay(renter, (await book(renter, boat, TRIP_DATE)).paymentUrl);
    await scene.wait(0);

    const [{ subject, headers }] = smtp.mailTo(renter.user.email);
    expect(subject).toMatch(/Maré\s+Bcc: spy@example.com\s+{{renter}} <b>/);
    expect(headers.get("from").value).toEqual([{ name: "A Bordo", address: "contato@example.com" }]);
    expect(headers.get("message-id")).toMatch(/^<[\w-]{36}@example\.com>$/);
    expect(headers.has("bcc")).toBe(false);
    expect(headers.get("content-type").value).toBe("text/plain");
    expect(smtp.recipientsTried).toHaveLength(2);
});

test.each([
    ["plain words", "Hello.\n"],
    ["accents, signs and emoji", "Olá, João 🎂 =3D = R$ 1.000  \n\nFim\t\n"],
    ["lines that could end the message", "a\n.\n..\n.b\nQUIT\n"],
    ["a line past SMTP's limit", `${"Maré https://example.com/a?b=c ".repeat(80)}.\n`],
])("a letter with %s arrives as it was written", async (_kind, text) => {
    await send({ to: "ana@example.com", subject: "Réveillon ⛵", text });
    expect(smtp.mailTo("ana@example.com")).toMatchObject([{ subject: "Réveillon ⛵", text }]);
});

test("where TLS is required, a server without it gets nothing, and the letter is kept", async () => {
    send.mockImplementation(smtpMailer({ url: smtp.env.SMTP_URL, from: smtp.env.MAIL_FROM, requireTls: true }).send);
    await queueNotices(["private@example.com"]);
    await scene.wait(0);
    expect(smtp.recipientsTried).toEqual([]);
    expect(await outbox()).toHaveLength(1);
});
