import { defineConfig } from "vitest/config";

const patient = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
    test: {
        projects: [
            {
                test: {
                    ...patient,
                    name: "unit",
                    include: ["libs/*/src/**/*.spec.ts", "apps/server/src/**/*.spec.ts", "tools/**/*.spec.ts"],
                    exclude: ["**/*.pg.spec.ts", "**/node_modules/**"],
                },
            },
            {
                // The same server specs on a real PostgreSQL, plus those that need several connections.
                test: {
                    ...patient,
                    name: "postgres",
                    include: ["apps/server/src/**/*.spec.ts"],
                    env: { TEST_ENGINE: "postgres" },
                },
            },
        ],
    },
});
