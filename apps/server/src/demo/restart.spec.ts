import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { addDays, dateOf } from "@boat-rental/core";
import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";
import { openOnDisk } from "../database/embedded";
import { apiClient, ok, signUp } from "../testing/api-client";
import { book, bookAsGroup } from "../testing/fixtures";
import { runCommand, startServerProcess } from "../testing/server-process";

test("the demo's bookings survive a kill, and a hold that lapsed meanwhile expires", { timeout: 240_000 }, async () => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), "boat-rental-test-"));
    let demo = await startServerProcess(["demo"], { DATA_DIR });
    onTestFinished(async () => {
        await demo.stop();
        await rm(DATA_DIR, { recursive: true });
    });

    const renter = await signUp(demo.url);
    const { items } = await ok(renter.get("/vessels?city=Angra dos Reis"));
    const vessel = await ok(renter.get(`/vessels/${items.find(({ name }) => name === "Maré Mansa").id}`));
    const boat = { vesselId: vessel.id, itineraryId: vessel.itineraries[0].id };
    const date = addDays(dateOf(Date.now()), 20);
    const [group, solo] = [await bookAsGroup(renter, boat, date), await book(renter, boat, addDays(date, 1))];

    const second = await runCommand(["demo"], { DATA_DIR, PORT: demo.port });
    expect(second).toMatchObject({ code: 1, output: expect.stringContaining("Another process is using") });
    await demo.stop("SIGKILL");

    // The demo's clock cannot be moved, so the half hour passes by moving the deadline.
    const storage = await openOnDisk(DATA_DIR, pino({ level: "silent" }));
    await storage.db.updateTable("bookings").set({ holdUntil: new Date() }).where("id", "=", solo.id).execute();
    await storage.close();

    demo = await startServerProcess(["demo"], { DATA_DIR, PORT: demo.port });
    const reload = ({ id }) => ok(apiClient(demo.url, renter.token).get(`/bookings/${id}`));
    expect(await reload(group)).toEqual(group);
    await expect.poll(async () => (await reload(solo)).status, { timeout: 20_000 }).toBe("expired");
});
