import { DAY_MS } from "@boat-rental/core";
import { expect, test } from "vitest";
import { apiClient, newRegistration, ok, PASSWORD } from "../../testing/api-client";
import { setUpBookingScene } from "../../testing/booking-scene";
import { listenTo } from "../../testing/live-events";
import { searchDatabase } from "../../testing/search-database";

const scene = setUpBookingScene();
const register = (overrides) => scene.server.visitor.post("/auth/register", newRegistration(overrides));
const logIn = (email, password = PASSWORD) => scene.server.visitor.post("/auth/login", { email, password });

test.each([
    ["cpf", "CPF: 529 982 247/25", "52998224725"],
    ["cpf", "012.345.678-90", "01234567890"],
    ["phone", "11 9 8765-4321", "+5511987654321"],
    ["phone", "+55 11 98765-4321", "+5511987654321"],
    ["phone", "011 98765-4321", "+5511987654321"],
    ["email", " Ana@Example.com ", "ana@example.com"],
    ["name", "  Ana \n Souza ", "Ana Souza"],
])("registering with the %s %j keeps %j", async (field, typed, clean) => {
    expect(await register({ [field]: typed })).toMatchObject({ status: 201, body: { user: { [field]: clean } } });
});

test.each([
    ["cpf", "111.111.111-11", "invalid_cpf"],
    ["cpf", "529.982.247-26", "invalid_cpf"],
    ["cpf", "529982247251", "invalid_cpf"],
    ["phone", "(11) 3456-7890", "invalid_mobile"],
    ["phone", "98765-4321", "invalid_mobile"],
    ["phone", "(11) 8765-4321", "invalid_mobile"],
    ["email", "ana@example", "invalid_email"],
    ["password", "curta", "too_short"],
    ["name", "  ", "required"],
])("the %s %j is refused as %s", async (field, typed, code) => {
    expect(await register({ [field]: typed })).toMatchObject({ status: 422, body: { fields: { [field]: code } } });
});

test("an e-mail or a CPF has one account, however it is typed", async () => {
    const { email, cpf } = scene.renter.user;
    expect(await register({ email: ` ${email.toUpperCase()}` })).toMatchObject({
        status: 409,
        body: { fields: { email: "email_taken" } },
    });
    expect(await register({ cpf: `${cpf.slice(0, 9)}-${cpf.slice(9)}` })).toMatchObject({
        status: 409,
        body: { fields: { cpf: "cpf_taken" } },
    });
});

test("nobody registers as staff", async () => {
    expect((await ok(register({ roles: ["staff"] }))).user.roles).toEqual(["renter"]);
});

test("a wrong password and an unknown e-mail get the same answer", async () => {
    const wrong = await logIn(scene.renter.user.email, "outra-senha");
    expect(wrong).toMatchObject({ status: 401, body: { code: "wrong_credentials" } });
    expect((await logIn("nobody@example.com")).body).toEqual(wrong.body);
});

test("logging out ends that session and its socket, and no other", async () => {
    const { server, renter } = scene;
    const other = apiClient(server.url, (await ok(logIn(renter.user.email))).token);
    const { socket } = await listenTo(server.url, renter.token);
    await ok(renter.post("/auth/logout"));

    expect((await renter.get("/me")).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
    expect(await ok(other.get("/me"))).toEqual(renter.user);
});

test("a session lasts 30 days", async () => {
    await scene.wait(30 * DAY_MS - 1);
    expect((await scene.renter.get("/me")).status).toBe(200);
    await scene.wait(1);
    expect((await scene.renter.get("/me")).status).toBe(401);
});

test("the database holds neither a token nor a password", async () => {
    const { token, user } = scene.renter;
    expect(await searchDatabase(scene.server.db, [token, PASSWORD, user.email])).toEqual([
        `users.email: ${user.email}`,
    ]);
});
