import type { Marina } from "../../domain/marinas";
import type { Context } from "../context";

export function listMarinas({ db }: Context): Promise<Marina[]> {
    return db
        .selectFrom("marinas")
        .select(["id", "name", "address", "city", "state", "lat", "lng"])
        .where("listed", "=", true)
        .orderBy("cityKey")
        .orderBy("name")
        .execute();
}
