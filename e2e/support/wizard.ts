import type { Locator, Page } from "@playwright/test";
import { pdfSaying, picture } from "../../apps/server/src/testing/fleet-fixtures";
import { field } from "./controls";
import { expect } from "./index";
import { button } from "./organiser";

const DOCUMENTS = ["Vessel registration (TIE)", "Insurance", "Owner ID"];

export async function photoFile(name: string, width = 600, height = 400) {
    return { name, mimeType: "image/jpeg", buffer: await picture(width, height).jpeg().toBuffer() };
}

export async function pdfFile(name: string) {
    return { name, mimeType: "application/pdf", buffer: await pdfSaying(name) };
}

export function group(page: Page, name: string): Locator {
    return page.getByRole("group", { name, exact: true });
}

export async function pick(source: Locator, ...files): Promise<void> {
    const [chooser] = await Promise.all([source.page().waitForEvent("filechooser"), source.click()]);
    await chooser.setFiles(files);
}

export function pickDocument(page: Page, kind: string, file): Promise<void> {
    return pick(group(page, kind).getByRole("button", { name: "File" }), file);
}

export async function goOnTo(page: Page, step: string): Promise<void> {
    await button(page, "Next").click();
    await expect(page.getByRole("heading", { name: step, exact: true })).toBeVisible();
}

/** From My vessels to the wizard's second step. */
export async function startVessel(page: Page, name: string): Promise<void> {
    await button(page, "Add vessel").click();
    await field(page, "Vessel name").fill(name);
    await field(page, "Length in feet").fill("26,5");
    await field(page, "Passengers").fill("8");
    await goOnTo(page, "Photos");
}

/** From the photos to the last step, filled in. */
export async function completeVessel(page: Page): Promise<void> {
    await goOnTo(page, "Documents");
    for (const kind of DOCUMENTS) {
        await pickDocument(page, kind, kind === "Owner ID" ? await photoFile("rg.jpg") : await pdfFile(`${kind}.pdf`));
        await expect(group(page, kind).getByText("Sent")).toBeVisible();
    }
    await goOnTo(page, "Marina");
    await page.getByLabel("Search by marina or city").fill("buzios");
    await page.getByRole("radio", { name: "Porto Veleiro" }).click();
    await goOnTo(page, "Itineraries");
    await field(page, "Title").fill("Praias de Búzios");
    await field(page, "Price in R$").fill("R$ 1.500,5");
    await expect(page.getByText("You receive R$1,500.50. The renter pays R$1,650.55")).toBeVisible();
    await field(page, "Duration in hours").fill("4h30");
    await field(page, "Start times").fill("9h, 14:30");
    await page.getByRole("checkbox", { name: "Leisure" }).click();
    await goOnTo(page, "Skipper");
    await field(page, "Skipper's full name").fill("João da Silva");
    await field(page, "Licence number").fill("MAC-123456");
}
