import { expect, expectAccessible } from "./support";
import { button, copyWith, mode, pageOpenedBy, SATURDAY, shareRow, shown, test } from "./support/organiser";
import { payByCard, payByPix } from "./support/payment-pages";

test("check 1: a new account's My trips says No trips yet, and leads to Explore", async ({ page, organiser }) => {
    await organiser.open();
    await page.getByRole("tab", { name: "My trips" }).click();
    await expect(shown(page, "No trips yet")).toBeVisible();
    await expectAccessible(page);

    await button(page, "Explore").click();
    await expect(page.getByRole("tab", { name: "Explore" })).toHaveAttribute("aria-selected", "true");
});

test("check 4: R$2,000 with the fee is R$2,200, shown and paid as 12 × R$183.33", async ({ page, organiser }) => {
    await organiser.openBooking();
    await page.getByTestId(`day-${SATURDAY}`).click();
    await mode(page, "Installments").click();
    await button(page, "Change the count").click();
    await page.getByRole("radio", { name: "12 × R$183.33", exact: true }).click();
    await expect(mode(page, "Installments")).toContainText("12 × R$183.33");
    await expect(shown(page, /The first is R\$183\.37/)).toBeInViewport();
    await expect(shown(page, "R$200.00")).toBeVisible();
    await expectAccessible(page);

    const payment = await pageOpenedBy(page, "Book");
    await expect(shown(page, "Card, 12 × R$183.33 with no interest")).toBeVisible();
    await expect(page.getByRole("timer")).toHaveText(/^(30:0\d|29:\d\d) left$/);
    await expectAccessible(page);

    await payByCard(payment);
    await expect(shown(page, "Confirmed")).toBeVisible();
    await expect(shown(page, "Paid by you: R$2,200.00, 12 × R$183.33.")).toBeVisible();
    await expectAccessible(page);
});

test("check 5: R$1,000 in 3 shares is R$333.34, R$333.33 and R$333.33, with 3 links", async ({ page, organiser }) => {
    await organiser.openBooking({ date: SATURDAY, partySize: "6" }, 90_909);
    await page.getByRole("radio", { name: /^Group split/ }).click();
    await button(page, "Book").click();
    await page.getByRole("textbox", { name: "Number of shares" }).fill("7");
    await expect(shown(page, "There cannot be more shares than people on the trip.")).toBeVisible();
    await page.getByRole("textbox", { name: "Number of shares" }).fill("3");
    await page.getByRole("textbox", { name: "Share 2" }).fill("Bia");
    await expect(shown(page, "The odd cents go on your share: R$333.34.")).toBeVisible();
    await expectAccessible(page);
    expect(await organiser.bookings()).toEqual([]);

    await button(page, "Create links").click();
    await expect(page.getByRole("listitem")).toHaveText([
        /Ana \(you\)R\$333\.34/,
        /BiaR\$333\.33/,
        /Share 3R\$333\.33/,
    ]);
    await expectAccessible(page);
    const links = [];
    for (const name of ["Ana (you)", "Bia", "Share 3"]) links.push(await copyWith(page, `Copy link: ${name}`));
    const [booking] = await organiser.bookings();
    expect(links).toEqual(booking.shares.map((share) => share.linkUrl));
    expect(new Set(links).size).toBe(3);

    await button(page, "Back").click();
    await expect(shareRow(page, "Bia")).toContainText("Resend link");
});

test("check 9: a party of 9 on a boat for 8 disables Book and shows an error", async ({ page, organiser }) => {
    await organiser.openBooking({ date: SATURDAY });
    await page.getByRole("textbox", { name: "Party size" }).fill("9");
    await expect(shown(page, "That is more people than this boat takes.")).toBeVisible();
    await expect(button(page, "Book")).toBeDisabled();
    await expect(shown(page, /^The boat takes up to 8 people/)).toBeInViewport({ ratio: 1 });

    await button(page, "Decrease: Party size").click();
    await expect(button(page, "Book")).toBeEnabled();
});

test("check 11: Group mode is disabled, with the reason, for a trip 3 days away", async ({ page, organiser }) => {
    await organiser.openBooking({ occasion: "celebration" });
    const group = page.getByRole("radio", { name: /^Group split/ });
    await page.getByTestId("day-2030-03-07").click();
    await expect(group).toBeDisabled();
    await expect(shown(page, /Group split: Only for trips at least 4 days away/)).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole("radio", { name: /^Full/ })).toBeChecked();

    await page.getByTestId("day-2030-03-09").click();
    await expect(group).toBeChecked();
});

test("a failed payment keeps the booking pending, and another try confirms it", async ({ page, organiser }) => {
    await organiser.openBooking({ date: SATURDAY });
    const payment = await pageOpenedBy(page, "Book");
    await payByCard(payment, { outcome: "failed" });
    await payment.close();
    await expect(shown(page, /^The payment failed and nothing was charged/)).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([{ status: "pending_payment" }]);

    await payByPix(await pageOpenedBy(page, "Pay by Pix"));
    await expect(shown(page, "Confirmed")).toBeVisible();
});

test("a date taken while the screen was open is named, and another can be booked", async ({
    page,
    organiser,
    rival,
}) => {
    await organiser.openBooking({ date: SATURDAY });
    await button(page, "Book").click({ trial: true });
    await rival.book(SATURDAY);

    await button(page, "Book").click({ force: true });
    await expect(shown(page, "The boat is not free on Sat, Mar 16. Pick another date.")).toBeInViewport();
    await expect(page.getByTestId(`day-${SATURDAY}`)).toBeDisabled();
    await page.getByTestId("day-2030-03-17").click();
    await button(page, "Book").click();
    await expect(button(page, "Pay now")).toBeVisible();
    expect(await organiser.bookings()).toMatchObject([{ date: "2030-03-17" }]);
});

for (const timezoneId of ["America/Manaus", "Europe/Lisbon", "Asia/Tokyo"]) {
    test.describe(`a phone set to ${timezoneId}`, () => {
        test.use({ timezoneId });

        test("books and shows the same date and deadline", async ({ page, organiser }) => {
            await organiser.openBooking({ occasion: "celebration" });
            await expect(page.getByTestId("day-2030-03-03")).toBeDisabled();
            await button(page, /^Sunday, March 31, 2030,.* free$/).click();
            await button(page, "Book").click();
            await button(page, "Create links").click();
            await button(page, "Follow the payments").click();

            await expect(shown(page, "Sun, Mar 31, 2030")).toBeVisible();
            await expect(shown(page, "Pay by Wed, Mar 6, 09:00 (Brasília time) to keep the date.")).toBeVisible();
            await expect(page.getByRole("timer")).toHaveText(/^(48\sh\s00|47\sh\s59)\smin left$/);
            expect(await organiser.bookings()).toMatchObject([{ date: "2030-03-31" }]);
        });
    });
}

test.describe("in the dark, on a narrow phone, in Portuguese", () => {
    test.use({ colorScheme: "dark", locale: "pt-BR", viewport: { width: 320, height: 640 } });

    test("a group booking is accessible from Booking to its board", async ({ page, organiser }) => {
        await organiser.openBooking({ date: SATURDAY, occasion: "celebration" });
        for (const action of ["Reservar", "Criar links", "Acompanhar pagamentos", "Pagar minha parte"]) {
            await expect(button(page, action)).toBeInViewport({ ratio: 1 });
            await expectAccessible(page);
            await button(page, action).click();
        }
        await expect(shown(page, "Sua parte")).toBeVisible();
    });
});
