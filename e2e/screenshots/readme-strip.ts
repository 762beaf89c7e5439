import sharp from "sharp";
import { expect } from "../support";
import { boat, occasion } from "../support/explore";
import { button, SATURDAY, shown, test } from "../support/organiser";

const [WIDTH, HEIGHT, GAP] = [468, 1013, 20];

test("take the README's screenshots", async ({ page, server, organiser }) => {
    const shots = [];
    async function shoot() {
        await page.waitForLoadState("networkidle");
        // Pictures fade in.
        await page.waitForTimeout(1000);
        shots.push(
            await sharp(await page.screenshot())
                .resize(WIDTH, HEIGHT)
                .toBuffer()
        );
    }

    await organiser.open();
    await occasion(page, "Comemorações").click();
    await occasion(page, "12$").click();
    await occasion(page, "Próximo fim de semana").click();
    await shoot();

    await boat(page, "Saideira").click();
    await shoot();

    await button(page, "Reservar").click();
    await page.getByRole("radio", { name: /^Dividir/ }).scrollIntoViewIfNeeded();
    await shoot();

    const booking = await organiser.bookGroup(["Ana", "Bia", "Caio", "Duda", "Edu"], SATURDAY);
    for (const share of booking.shares.slice(0, 3)) await server.pay(share.linkUrl);
    await organiser.open(`trips/${booking.id}`);
    await expect(shown(page, "3 de 5 pagaram")).toBeVisible();
    await shoot();

    await page.goto(booking.shares[3].linkUrl);
    await shoot();

    const width = shots.length * (WIDTH + GAP) + GAP;
    await sharp({ create: { width, height: HEIGHT + 2 * GAP, channels: 3, background: "#08304F" } })
        .composite(shots.map((input, index) => ({ input, left: GAP + index * (WIDTH + GAP), top: GAP })))
        .webp({ quality: 85 })
        .toFile("docs/screens.webp");
});
