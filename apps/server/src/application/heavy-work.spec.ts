import { expect, test } from "vitest";
import { createLane } from "./heavy-work";

const BUSY = { status: 503, body: { code: "busy" } };

function occupy(lane) {
    let finish;
    const gate = new Promise((resolve) => (finish = resolve));
    return { done: lane(() => gate), finish };
}

test("a lane runs one task at a time, and is busy once its places are taken", async () => {
    const lane = createLane(2);
    const first = occupy(lane);
    let started = false;
    const second = lane(async () => (started = true));
    await expect(lane(async () => "third")).rejects.toMatchObject(BUSY);
    expect(started).toBe(false);

    first.finish();
    await second;
    expect(await lane(async () => "fourth")).toBe("fourth");
});

test("a task that waited too long is busy, and never runs", async () => {
    const lane = createLane(2, 1);
    const first = occupy(lane);
    let started = false;
    await expect(lane(async () => (started = true))).rejects.toMatchObject(BUSY);
    first.finish();
    expect(await lane(async () => started)).toBe(false);
});
