import { gzipSync } from "node:zlib";
import { expect } from "./support";
import { button, test } from "./support/organiser";

test("the first screen's JavaScript is at most 600 KB with gzip", async ({ page, organiser }) => {
    const scripts = [];
    page.on("response", (response) => {
        if (response.request().resourceType() === "script") scripts.push(response.body());
    });
    await organiser.open();
    await expect(button(page, /^Where/)).toBeVisible();

    const bytes = (await Promise.all(scripts)).reduce((sum, script) => sum + gzipSync(script).length, 0);
    expect(bytes).toBeGreaterThan(0);
    expect(bytes).toBeLessThanOrEqual(600_000);
});
