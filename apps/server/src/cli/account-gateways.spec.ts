import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, test } from "vitest";
import { accountGatewaysFrom } from "./account-gateways";

const SMTP = { SMTP_URL: "smtps://user:secret@mail.example.com", MAIL_FROM: "A Bordo <contato@example.com>" };
const OIDC = {
    OIDC_ISSUER: "https://id.example.com",
    OIDC_CLIENT_ID: "a",
    OIDC_CLIENT_SECRET: "b",
    OIDC_NAME: "Farol",
};

test.each([
    [{}, /SMTP_URL is not set.*\nMAIL_FROM is not set/],
    [{ ...SMTP, SMTP_URL: "mail.example.com:587" }, /^SMTP_URL is not valid/],
    [{ ...SMTP, MAIL_FROM: "A Bordo" }, /^MAIL_FROM is not valid/],
    [
        { ...SMTP, OIDC_CLIENT_ID: "a" },
        /OIDC_ISSUER is not set.*\nOIDC_CLIENT_SECRET is not set.*\nOIDC_NAME is not set/,
    ],
    [{ ...SMTP, ...OIDC, OIDC_ISSUER: "http://id.example.com" }, /^OIDC_ISSUER is not valid/],
    [{ ...SMTP, ...OIDC, OIDC_ISSUER: "farol" }, /^OIDC_ISSUER is not valid/],
])("production names what is wrong with %j", (env, problem) => {
    expect(() => accountGatewaysFrom(env, null)).toThrow(problem);
});

test("social sign-in is on only when it is configured", () => {
    expect(accountGatewaysFrom({ ...SMTP, OIDC_ISSUER: " " }, null).identityProvider).toBeNull();
    expect(accountGatewaysFrom({ ...SMTP, ...OIDC }, null).identityProvider.name).toBe("Farol");
});

test("without a mail server, the demo keeps each letter as a readable file", async ({ onTestFinished }) => {
    const data = await mkdtemp(join(tmpdir(), "boat-rental-"));
    onTestFinished(() => rm(data, { recursive: true }));
    const folder = join(data, "mail");
    await accountGatewaysFrom({}, folder).mailer.send({ to: "ana@example.com", subject: "Olá", text: "Até já" });
    const [name] = await readdir(folder);
    expect(await readFile(join(folder, name), "utf8")).toBe("To: ana@example.com\nSubject: Olá\n\nAté já");
});

test("the help contact is the sender, unless the operator names another", () => {
    const helpWith = (env) =>
        accountGatewaysFrom({ ...SMTP, MAIL_FROM: "A Bordo <oi@example.com>", ...env }, null).helpContact;
    expect(helpWith({})).toEqual({ email: "oi@example.com", phone: null });
    expect(helpWith({ SUPPORT_EMAIL: "Ajuda@example.com", SUPPORT_PHONE: "(21) 3456-7890" })).toEqual({
        email: "ajuda@example.com",
        phone: "+552134567890",
    });
    expect(() => helpWith({ SUPPORT_PHONE: "3456" })).toThrow(/SUPPORT_PHONE is not valid: give a number/);
});
