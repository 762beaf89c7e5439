import sharp from "sharp";
import { apiClient, ok } from "../apps/server/src/testing/api-client";
import { expect, expectAccessible, logIn, openApp, register, test } from "./support";
import { field } from "./support/controls";
import { boat, pickCity } from "./support/explore";
import { button, shown } from "./support/organiser";
import { completeVessel, goOnTo, group, pdfFile, photoFile, pick, pickDocument, startVessel } from "./support/wizard";

test("check 2: a vessel submitted with all three documents shows as pending review and is absent from Explore", async ({
    page,
    server,
}) => {
    const owner = await register(server);
    await openApp(page, owner, "profile");
    await page.getByText("My vessels").click();
    await expect(shown(page, "No vessels yet")).toBeVisible();
    await startVessel(page, "Vento Leste");
    await pick(button(page, "Gallery"), await photoFile("proa.jpg", 3000, 2000), await photoFile("popa.jpg"));
    await expect(shown(page, "Sent")).toHaveCount(2);
    await expectAccessible(page);
    await completeVessel(page);
    await button(page, "Submit for review").dblclick();

    await expect(group(page, "Vento Leste").getByText("Pending review")).toBeVisible();
    await expectAccessible(page);
    const api = apiClient(server.url, owner.token);
    const { items } = await ok(api.get("/me/vessels"));
    expect(items).toHaveLength(1);
    expect(await ok(api.get(`/vessels/${items[0].id}/file`))).toMatchObject({
        lengthFt: 26.5,
        documents: [{ mediaType: "application/pdf" }, { mediaType: "application/pdf" }, { mediaType: "image/jpeg" }],
        itineraries: [{ priceCents: 150_050, durationHours: 4.5, startTimes: ["09:00", "14:30"] }],
    });
    const cover = await sharp(await (await page.request.get(items[0].photoUrl)).body()).metadata();
    expect([cover.width, cover.height]).toEqual([900, 600]);

    const [neighbour] = (await ok(api.get("/vessels?city=Búzios"))).items;
    await openApp(page, owner);
    await pickCity(page, "Búzios");
    await expect(boat(page, neighbour.name)).toBeVisible();
    await expect(boat(page, "Vento Leste")).toHaveCount(0);
    expect(JSON.stringify(await ok(api.get("/vessels?city=Búzios")))).not.toContain("Vento Leste");
});

test("a draft survives closing the app, and a failed submission", async ({ page, server }) => {
    await openApp(page, await register(server), "my-vessels");
    await startVessel(page, "Vento Leste");
    await pick(button(page, "Gallery"), await photoFile("proa.jpg"));
    await completeVessel(page);
    await page.waitForFunction(() => localStorage.getItem("persist:a-bordo").includes("MAC-123456"));

    await page.goto("/app/my-vessels");
    await button(page, "Continue the draft").click();
    await expect(field(page, "Licence number")).toHaveValue("MAC-123456");
    await server.addFault({ method: "POST", path: "/vessels", status: 503, times: 1 });
    await button(page, "Submit for review").click();
    await button(page, "Retry").click();
    await expect(group(page, "Vento Leste").getByText("Pending review")).toBeVisible();
    await expect(button(page, "Add vessel")).toBeVisible();
});

test("a bad file is named by its cause, a failed one is retried alone, and the draft is intact", async ({
    page,
    server,
}) => {
    await openApp(page, await register(server), "my-vessels");
    await startVessel(page, "Vento Leste");
    const photo = await photoFile("proa.jpg");
    const uploads = [];
    page.on("request", (request) => request.url().includes("/uploads/") && uploads.push(request));

    await server.addFault({ method: "POST", path: "/uploads/photos", status: 500, times: 1 });
    await pick(button(page, "Gallery"), photo, photo);
    await expect(shown(page, "Sent")).toHaveCount(1);
    await expect(page.getByText("Something went wrong on our side")).toBeVisible();
    await button(page, "Retry").click();
    await expect(shown(page, "Sent")).toHaveCount(2);
    expect(uploads).toHaveLength(3);

    for (const [buffer, cause] of [
        [Buffer.alloc(0), "This file is empty."],
        [Buffer.from("not a picture"), "This is not a photo. Use JPEG, PNG or WebP."],
        [photo.buffer.subarray(0, 100), "This file is damaged and won't open."],
        [Buffer.alloc(16 * 1024 * 1024), "This file is over 15 MB."],
    ]) {
        await pick(button(page, "Gallery"), { ...photo, buffer });
        await expect(shown(page, cause)).toBeVisible();
        await button(page, "Remove photo 3").click();
    }
    await pick(button(page, "Gallery"), ...Array(14).fill(photo));
    await expect(page.getByText("A vessel has at most 15 photos")).toBeVisible();
    await expect(shown(page, "Sent")).toHaveCount(15);
    await button(page, "Remove photo 15").click();
    await expect(page.getByText("A vessel has at most 15 photos")).toHaveCount(0);

    await goOnTo(page, "Documents");
    const pdf = await pdfFile("seguro.pdf");
    await pickDocument(page, "Insurance", { ...pdf, buffer: pdf.buffer.subarray(0, 300) });
    await expect(group(page, "Insurance").getByText("This file is damaged")).toBeVisible();
    await button(page, "Next").click();
    await expect(shown(page, "All three documents are needed.")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Previous").click();
    await button(page, "Previous").click();
    await expect(field(page, "Vessel name")).toHaveValue("Vento Leste");
});

test("an owner changes a price at once, and is warned before a change that needs review", async ({ page, server }) => {
    const owner = await logIn(server, "owner");
    const api = apiClient(server.url, owner.token);
    const [{ id, name }] = (await ok(api.get("/me/vessels"))).items;
    await openApp(page, owner, "my-vessels");
    await group(page, name).getByRole("button", { name: "Edit" }).click();

    await button(page, "Increase: Passengers").click();
    await expect(page.getByText("These changes need a new review")).toBeVisible();
    await button(page, "Decrease: Passengers").click();
    await page.getByRole("radio", { name: "Itineraries" }).click();
    await field(page, "Price in R$").first().fill("2 mil");
    await button(page, "Save changes").click();
    await expect(page.getByText("in figures, such as 2000")).toBeVisible();
    await expectAccessible(page);
    const before = await ok(api.get(`/vessels/${id}/file`));
    await field(page, "Price in R$").first().fill("7.777");
    await expect(page.getByText("Check the marked fields")).toHaveCount(0);
    await button(page, "Save changes").click();

    await expect(group(page, name).getByText("Approved")).toBeVisible();
    const [changed, ...others] = before.itineraries;
    expect((await ok(api.get(`/vessels/${id}/file`))).itineraries).toEqual([
        { ...changed, priceCents: 777_700 },
        ...others,
    ]);
    await expect(page.getByText("changes that were not sent")).toHaveCount(0);
});
