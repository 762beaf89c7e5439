import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import type { TestProject } from "vitest/node";

/** Initialising PGlite takes seconds, so it is done once and each test server starts from a copy. */
export default async function dumpEmptyCluster(project: TestProject) {
    const folder = await mkdtemp(join(tmpdir(), "boat-rental-test-"));
    const path = join(folder, "cluster.tar");
    const pglite = await PGlite.create();
    await writeFile(path, (await pglite.dumpDataDir("none")).stream());
    await pglite.close();
    project.provide("emptyCluster", path);
    return () => rm(folder, { recursive: true });
}
