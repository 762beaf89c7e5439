import { timed } from "../database/driver";
import type { Context } from "./context";

export async function checkDatabase({ db }: Context): Promise<void> {
    await db.executeQuery(timed("select 1"));
}
