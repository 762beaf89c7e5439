import { pino } from "pino";
import { expect, test } from "vitest";
import { openInMemory } from "../database/embedded";
import { readPurpose } from "../database/purpose";
import { prepareDatabase } from "./storage";

const PURPOSES = ["demo", "sandbox", "real"] as const;

test.each(PURPOSES)("a database first used for %s refuses every other purpose", async (purpose) => {
    const storage = await openInMemory(pino({ level: "silent" }));
    await prepareDatabase(storage, purpose);
    for (const other of PURPOSES.filter((candidate) => candidate !== purpose)) {
        await expect(prepareDatabase(storage, other)).rejects.toThrow(/^This database holds .* Use another database/);
    }
    await prepareDatabase(storage, purpose);
    expect(await readPurpose(storage.db)).toBe(purpose);
    await storage.close();
});
