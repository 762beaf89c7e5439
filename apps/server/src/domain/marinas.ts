import { z } from "zod";

export const Marina = z
    .object({
        id: z.string(),
        name: z.string(),
        address: z.string(),
        city: z.string(),
        state: z.string(),
        lat: z.number(),
        lng: z.number(),
    })
    .meta({ id: "Marina" });
export type Marina = z.infer<typeof Marina>;
