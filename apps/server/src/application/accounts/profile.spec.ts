import { expect, test } from "vitest";
import { apiClient, mailedCode, ok, PASSWORD } from "../../testing/api-client";
import { setUpBookingScene } from "../../testing/booking-scene";

const BANK = { holderName: "Otto Dono", bankName: "Banco do Porto", branch: "1234-5", accountNumber: "12345-X" };
const scene = setUpBookingScene();
const put = (path, body) => scene.owner.send("PUT", path, { currentPassword: PASSWORD, ...body });
const logIn = (email, password) => scene.server.visitor.post("/auth/login", { email, password });

async function subjectsFor(email) {
    await scene.server.jobs.runUntilIdle();
    return scene.server.letters
        .filter(({ to }) => to === email)
        .map(({ subject }) => subject)
        .sort();
}

test("name, mobile and language change, and nothing else does", async () => {
    const { owner } = scene;
    const change = { name: " Otto  Novo", phone: "(21) 99876-5432", language: "en" };
    await ok(owner.send("PATCH", "/me", { ...change, email: "a@example.com", cpf: "52998224725", roles: ["staff"] }));
    expect(await ok(owner.send("PATCH", "/me", {}))).toEqual({
        ...owner.user,
        name: "Otto Novo",
        phone: "+5521998765432",
        language: "en",
        languageChosen: true,
    });
});

test.each([
    ["/me/bank-details", BANK],
    ["/me/email", { email: "thief@example.com" }],
    ["/me/password", { password: "senha-do-ladrao" }],
])("%s asks for the sign-in again, without ending the session", async (path, change) => {
    for (const [currentPassword, code] of [
        [undefined, "required"],
        ["errada", "wrong_password"],
    ]) {
        expect(await put(path, { ...change, currentPassword })).toMatchObject({
            status: 422,
            body: { fields: { currentPassword: code } },
        });
    }
    expect((await put(path, { ...change, social: { secret: "made", code: "up" } })).status).toBe(409);
    expect((await put(path, { ...change, code: "123456" })).body.fields).toEqual({ code: "code_dead" });
    expect(await ok(scene.owner.get("/me/bank-details"))).toEqual({ bankDetails: null });
    await ok(logIn(scene.owner.user.email, PASSWORD));
});

test("bank details take what people type, and stay their owner's", async () => {
    await ok(put("/me/bank-details", { ...BANK, pixKey: "otto@example.com" }));
    await ok(put("/me/bank-details", { ...BANK, branch: " 1234 - 5", accountNumber: "12.345–x", pixKey: " " }));
    expect(await ok(scene.owner.get("/me/bank-details"))).toEqual({ bankDetails: { ...BANK, pixKey: null } });
    expect(await ok(scene.renter.get("/me/bank-details"))).toEqual({ bankDetails: null });

    const { body } = await put("/me/bank-details", { ...BANK, branch: "centro", accountNumber: "1-2-3" });
    expect(body.fields).toEqual({ branch: "invalid_branch", accountNumber: "invalid_account_number" });
});

test("a Pix key is stored in its clean form, and the owner's own mobile is never taken for a CPF", async () => {
    const save = (pixKey) => put("/me/bank-details", { ...BANK, pixKey });
    expect((await save("529.982.247-2")).body.fields).toEqual({ pixKey: "invalid_pix_key" });
    expect((await ok(save("51998259765"))).pixKey).toBe("51998259765");
    await ok(scene.owner.send("PATCH", "/me", { phone: "+55\ufe0d 51 99825-9765" }));
    expect((await ok(save("51998259765"))).pixKey).toBe("+5551998259765");
});

test("the notice of new bank details reaches the old address, though the e-mail is changed right after", async () => {
    await ok(put("/me/bank-details", BANK));
    await ok(put("/me/email", { email: " Novo@Example.com" }));
    await ok(scene.owner.post("/me/email/confirm", { code: await mailedCode(scene.owner, "novo@example.com") }));
    expect(await subjectsFor(scene.owner.user.email)).toEqual([
        "O e-mail da sua conta foi trocado",
        "Sua conta para repasses foi alterada",
    ]);
    await ok(logIn("novo@example.com", PASSWORD));
});

test("another account's e-mail is refused", async () => {
    expect(await put("/me/email", { email: scene.renter.user.email })).toMatchObject({
        status: 409,
        body: { fields: { email: "email_in_use" } },
    });
    expect(await subjectsFor(scene.owner.user.email)).toEqual([]);
});

test("a new password ends the other sessions and keeps this one", async () => {
    const { server, owner } = scene;
    const other = apiClient(server.url, (await ok(logIn(owner.user.email, PASSWORD))).token);
    await ok(put("/me/password", { password: "uma-senha-nova" }));

    expect([(await owner.get("/me")).status, (await other.get("/me")).status]).toEqual([200, 401]);
    expect((await logIn(owner.user.email, PASSWORD)).status).toBe(401);
    await ok(logIn(owner.user.email, "uma-senha-nova"));
    expect(await subjectsFor(owner.user.email)).toEqual(["Sua senha do A Bordo foi trocada"]);
});
