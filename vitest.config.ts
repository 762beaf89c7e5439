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
                    exclude: ["**/*.{pg,drill}.spec.ts", "**/node_modules/**"],
                    globalSetup: "apps/server/src/testing/empty-cluster.ts",
                },
            },
            {
                // The same server specs on a real PostgreSQL, plus those that need several connections.
                test: {
                    ...patient,
                    name: "postgres",
                    include: ["apps/server/src/**/*.spec.ts"],
                    exclude: ["**/*.drill.spec.ts"],
                    env: { TEST_ENGINE: "postgres" },
                },
            },
            {
                // One at a time, since some restart PostgreSQL.
                test: {
                    ...patient,
                    name: "drill",
                    include: ["apps/server/src/**/*.drill.spec.ts"],
                    fileParallelism: false,
                },
            },
            {
                test: {
                    name: "histories",
                    include: ["apps/server/src/**/histories.spec.ts"],
                    env: { TEST_ENGINE: "postgres", LONG_HISTORIES: "true" },
                },
            },
        ],
    },
});
