import { defineConfig } from "@playwright/test";
import suite from "../playwright.config";

export default defineConfig(suite, {
    testDir: ".",
    testMatch: "readme-strip.ts",
    outputDir: "../../test-results",
    use: { locale: "pt-BR", deviceScaleFactor: 2 },
});
