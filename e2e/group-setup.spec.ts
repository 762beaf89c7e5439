import { ok } from "../apps/server/src/testing/api-client";
import { expect, expectAccessible } from "./support";
import { field } from "./support/controls";
import { button, mode, pasteList, SATURDAY, shown, test } from "./support/organiser";

const FRIENDS = "Bia Caio Duda Edu Fê Gui Helô Igor Júlia Leo Mari Nando Olívia Pedro Rafa Sofia Téo Vivi Zeca".split(
    " "
);
const numbered = (names: string[]) => names.map((name, index) => `${index + 1}. ${name}`).join("\n");

test("a pasted list becomes the shares, without the guest of honour and with namesakes told apart", async ({
    page,
    organiser,
}) => {
    await organiser.openBooking({ date: SATURDAY, occasion: "celebration" });
    await button(page, "Book").click();
    await expect(shown(page, /^Is there a guest of honour\?/)).toBeInViewport({ ratio: 1 });
    await pasteList(page, `🎉 *Niver da Duda*\n${numbered(["João ✅", "Ana", "Duda 🎂", "joão", "Bia"])}\n6.`);
    await expect(field(page, "Party size")).toHaveValue("5");
    await expect(shown(page, /it will show as joão \(2\)\.$/)).toBeInViewport({ ratio: 1 });

    await button(page, "Take off the split: Duda").click();
    await expect(shown(page, "5 aboard and 4 pay: 1 person goes free.")).toBeVisible();
    await expect(shown(page, "R$550.00")).toBeInViewport();
    await expectAccessible(page);

    await button(page, "Create links").click();
    await expect(page.getByRole("heading", { name: "Payment links" })).toBeVisible();
    const [{ partySize, shares }] = await organiser.bookings();
    expect([partySize, ...shares.map(({ label }) => label)]).toEqual([5, "Ana", "João", "joão (2)", "Bia"]);
});

test("twenty names fit one screen, and a twenty-first payer is refused beside the button", async ({
    page,
    organiser,
}) => {
    await organiser.openBookingFor(30, { occasion: "celebration" });
    await expect(shown(page, /At most 20 people pay, R\$[\d,.]+ each/)).toBeInViewport({ ratio: 1 });
    await mode(page, "Group split").click();
    await button(page, "Book").click();
    await pasteList(page, [...FRIENDS, "Yuri"].join(", "));
    await expect(button(page, "Create links")).toBeDisabled();
    await expect(shown(page, /^At most 20 people pay\. Take whoever/)).toBeInViewport({ ratio: 1 });

    await button(page, "Take off the split: Yuri").click();
    await expect(button(page, "Create links")).toBeEnabled();
    await field(page, "Your share").evaluate((first) => first.scrollIntoView({ block: "start" }));
    await expect(field(page, "Your share")).toBeInViewport({ ratio: 0.9 });
    await expect(field(page, "Share 20")).toBeInViewport({ ratio: 1 });
});

test("a list longer than the boat takes is refused, and stays to be edited", async ({ page, organiser }) => {
    await organiser.openBooking({ date: SATURDAY, occasion: "celebration" });
    await button(page, "Book").click();
    await button(page, "Paste the list from the chat").click();
    await field(page, "List of names").fill(numbered(FRIENDS));
    await expect(shown(page, /^With you that is 20 people, and there is room for 8\./)).toBeInViewport();
    await expect(button(page, "Use these 19 names")).toBeDisabled();
    await expect(field(page, "List of names")).toHaveValue(numbered(FRIENDS));
});

test("a second group for a date is shown the first one's deadline, and told before any typing when it is over", async ({
    page,
    server,
    organiser,
}) => {
    const first = await organiser.bookGroup();
    await ok(organiser.api.post(`/bookings/${first.id}/cancel`));
    await server.setClock("2030-03-05T12:00:00-03:00");
    await organiser.openBooking({ date: SATURDAY, occasion: "celebration" });
    await button(page, "Book").click();
    await expect(shown(page, /^The date is held until Wed, Mar 6/)).toBeVisible();

    await server.setClock(first.holdUntil);
    await page.reload();
    await expect(shown(page, /^Your group's time for this date ran out/)).toBeInViewport({ ratio: 1 });
    await expect(shown(page, /^The date is held until/)).toHaveCount(0);
});

test("the deadline stays in view when its refresh fails", async ({ page, server, organiser }) => {
    await organiser.openBooking({ date: SATURDAY, occasion: "celebration" });
    await button(page, "Book").click();
    await expect(shown(page, /^The date is held until/)).toBeVisible();

    await server.addFault({ method: "GET", path: "/bookings/hold-preview", status: 503 });
    const refresh = page.waitForResponse((response) => response.status() === 503);
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await (await refresh).finished();
    await pasteList(page, numbered(["Ana", "Bia", "Caio"]));
    await expect(field(page, "Party size")).toHaveValue("3");
    await expect(shown(page, /^The date is held until/)).toBeInViewport();
});
