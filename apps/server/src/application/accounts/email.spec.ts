import { DAY_MS, HOUR_MS } from "@boat-rental/core";
import { expect, test } from "vitest";
import { mailedCode, newRegistration, ok, PASSWORD, signUp } from "../../testing/api-client";
import { setUpBookingScene, TRIP_DATE } from "../../testing/booking-scene";
import { book, pay } from "../../testing/fixtures";
import { submitVessel } from "../../testing/fleet-fixtures";
import { mailTo } from "../../testing/gateway-controls";

const scene = setUpBookingScene();
const newcomer = (details) => signUp(scene.server.url, details);
const confirm = (person, code) => person.post("/me/email/confirm", { code });
const moveTo = (person, email) => person.send("PUT", "/me/email", { email, currentPassword: PASSWORD });
const logIn = (email) => scene.server.visitor.post("/auth/login", { email, password: PASSWORD });
const another = (code) => String((Number(code) + 1) % 1e6).padStart(6, "0");

test("signing up is instant, and the mailed code confirms the e-mail however it is typed", async () => {
    const person = await newcomer();
    expect(person.user.emailConfirmed).toBe(false);
    const code = await mailedCode(person, person.user.email);
    expect((await confirm(person, another(code))).body.fields).toEqual({ code: "wrong_code" });
    expect((await confirm(person, "12345")).body.fields).toEqual({ code: "invalid_code" });
    expect((await confirm(scene.renter, code)).body.code).toBe("nothing_to_confirm");

    const typed = ` ${code.slice(0, 3)}\u200e ${code.slice(3)}`;
    expect(await ok(confirm(person, typed))).toEqual({ ...person.user, emailConfirmed: true });
});

test("a likely slip in the address is pointed out until it is confirmed", async () => {
    const person = await newcomer({ email: "ana@gmial.con" });
    expect(person.user.suggestedEmail).toBe("ana@gmail.com");
    expect((await ok(confirm(person, await mailedCode(person, "ana@gmial.con")))).suggestedEmail).toBeNull();
});

test("until then, no letter of any kind holds a name, a trip or a link", async () => {
    const person = await newcomer({ name: "Zuleica Quixabeira" });
    const booking = await book(person, scene.boat, TRIP_DATE);
    await pay(person, booking.paymentUrl);
    await submitVessel(person, { name: "Estrela do Mar" });
    const before = await mailTo(person, person.user.email);
    expect(before).toHaveLength(3);
    expect(JSON.stringify(before)).not.toMatch(/Zuleica|Barco de Teste|Estrela|março|http/);

    await ok(confirm(person, await mailedCode(person, person.user.email)));
    await ok(person.post(`/bookings/${booking.id}/cancel`));
    const later = (await mailTo(person, person.user.email)).slice(3);
    expect(later).toContainEqual(expect.objectContaining({ text: expect.stringMatching(/Zuleica[^]*Barco de Teste/) }));
});

test("a code takes five guesses, however fast they come, and lasts a day", async () => {
    const person = await newcomer();
    const first = await mailedCode(person, person.user.email);
    const guesses = await Promise.all(Array.from({ length: 8 }, () => confirm(person, another(first))));
    expect(guesses.filter(({ body }) => body.code === "wrong_code")).toHaveLength(5);
    expect((await confirm(person, first)).body.code).toBe("code_dead");

    await ok(person.post("/me/email/code"));
    const second = await mailedCode(person, person.user.email);
    await scene.wait(DAY_MS);
    expect((await confirm(person, second)).body.code).toBe("code_dead");
});

test("an account may ask for five codes an hour, and is told the wait", async () => {
    const person = await newcomer();
    for (let asked = 0; asked < 5; asked++) await ok(person.post("/me/email/code"));
    expect(await person.post("/me/email/code")).toMatchObject({ status: 429, body: { retryAfterSeconds: 3600 } });
    await scene.wait(HOUR_MS);
    await ok(person.post("/me/email/code"));
});

test("a new e-mail takes over only once its code is typed, and the old one is told", async () => {
    const { renter } = scene;
    const { email } = newRegistration();
    expect(await ok(moveTo(renter, email))).toEqual({ ...renter.user, pendingEmail: email });
    await pay(renter, (await book(renter, scene.boat, TRIP_DATE)).paymentUrl);
    await ok(renter.post("/auth/recovery", { email }));
    expect(await mailTo(renter, email)).toMatchObject([{ subject: "Confirme seu e-mail no A Bordo" }]);
    expect([(await logIn(email)).status, (await logIn(renter.user.email)).status]).toEqual([401, 200]);

    expect(await ok(confirm(renter, await mailedCode(renter, email)))).toEqual({ ...renter.user, email });
    expect([(await logIn(email)).status, (await logIn(renter.user.email)).status]).toEqual([200, 401]);
    expect((await mailTo(renter, renter.user.email)).at(-1).subject).toBe("O e-mail da sua conta foi trocado");
});

test("a code confirms only the address that it was sent to", async () => {
    const person = await newcomer();
    const code = await mailedCode(person, person.user.email);
    await ok(moveTo(person, newRegistration().email));
    expect((await confirm(person, code)).body.code).toBe("code_dead");
});

test("an address that someone else took in the meantime does not take over", async () => {
    const { email } = newRegistration();
    await ok(moveTo(scene.renter, email));
    const code = await mailedCode(scene.renter, email);
    await scene.server.signUp({ email });
    expect((await confirm(scene.renter, code)).body.code).toBe("email_in_use");
});

test.each([
    ["DELETE", "/me/email/pending", undefined],
    ["PUT", "/me/password", { currentPassword: PASSWORD, password: "uma-senha-nova" }],
])("%s %s drops the address that was waiting", async (method, path, body) => {
    const { email } = newRegistration();
    await ok(moveTo(scene.renter, email));
    const code = await mailedCode(scene.renter, email);
    expect(await ok(scene.renter.send(method, path, body))).toEqual(scene.renter.user);
    expect((await confirm(scene.renter, code)).status).toBe(409);
});

test("an account made with an address that is now refused still signs in", async () => {
    const email = "ana..b@example.com";
    expect((await moveTo(scene.renter, email)).body.fields).toEqual({ email: "invalid_email" });
    await scene.server.db.updateTable("users").set({ email }).where("id", "=", scene.renter.user.id).execute();
    expect((await logIn(email)).status).toBe(200);
});
