import { defineConfig } from "@playwright/test";
import { chromiumLaunchOptions } from "./support/chromium";

export default defineConfig({
    testDir: ".",
    outputDir: "../test-results",
    timeout: 120_000,
    expect: { timeout: 15_000 },
    workers: 2,
    reporter: "list",
    forbidOnly: Boolean(process.env.CI),
    use: {
        viewport: { width: 390, height: 844 },
        locale: "en-US",
        timezoneId: "America/Sao_Paulo",
        permissions: ["clipboard-read", "clipboard-write"],
        actionTimeout: 20_000,
        screenshot: "only-on-failure",
        launchOptions: chromiumLaunchOptions(),
    },
});
