import { expect, expectAccessible } from "./support";
import { button, copyWith, NOW, SATURDAY, shown, test } from "./support/organiser";
import { payByCard, payByPix } from "./support/payment-pages";

test("a newcomer signs up, picks a boat, splits it three ways and watches it turn confirmed", async ({
    page,
    browser,
    server,
}) => {
    await server.setClock(NOW);
    await page.goto("/");
    await expect(button(page, "Sign in")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Create account").click();
    const typed = {
        "Full name": "Nina Prado",
        CPF: "012.345.678-90",
        "Mobile number": "11 9 8765-4321",
        "E-mail": " Nina@Example.com ",
        Password: "uma senha comprida",
    };
    for (const [name, text] of Object.entries(typed)) await page.getByRole("textbox", { name, exact: true }).fill(text);
    await expectAccessible(page);
    await button(page, "Back").click();
    await button(page, "Keep editing").click();
    await button(page, "Create account").click();

    await button(page, /^Where/).click();
    await page.getByRole("radio", { name: /^Angra dos Reis/ }).click();
    await page.getByRole("link", { name: /^Maré Mansa/ }).click();
    await page.getByTestId(`day-${SATURDAY}`).click();
    await button(page, "Book").click();

    await page.getByRole("textbox", { name: "Party size" }).fill("3");
    await page.getByRole("radio", { name: /^Group split/ }).click();
    await button(page, "Book").click();
    await page.getByRole("textbox", { name: /^Share 2/ }).fill("Bia");
    await page.getByRole("textbox", { name: /^Share 3/ }).fill("Caio");
    await button(page, "Create links").click();
    const links = [];
    for (const name of ["Nina (you)", "Bia", "Caio"]) links.push(await copyWith(page, `Copy link: ${name}`));
    await button(page, "Follow the payments").click();

    const otherWindow = await browser.newPage();
    for (const [index, link] of links.entries()) {
        await expect(shown(page, `${index} of 3 paid`)).toBeVisible();
        await (index === 1 ? payByCard : payByPix)(otherWindow, { link });
    }
    await otherWindow.close();
    await expect(shown(page, "Confirmed")).toBeVisible();

    await page.reload();
    await expect(shown(page, "All set!")).toBeVisible();
});
