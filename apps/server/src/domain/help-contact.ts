import { formatMobile } from "@boat-rental/core";
import { z } from "zod";

export const HelpContact = z
    .object({ email: z.string(), phone: z.string().nullable().describe("E.164") })
    .meta({ id: "HelpContact" });
export type HelpContact = z.infer<typeof HelpContact>;

export function contactLine({ email, phone }: HelpContact): string {
    return phone ? `${email} · ${formatMobile(phone)}` : email;
}
