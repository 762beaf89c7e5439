import { z } from "zod";
import { Registration, SignedIn, SocialTicket } from "./users";

export const SocialStart = z.object({
    client: z.enum(["phone", "web"]).describe("Decides how the code is handed back. No client names an address."),
    purpose: z
        .enum(["sign_in", "confirm"])
        .describe("`confirm` takes only a sign-in that the provider dates within minutes."),
});
export type SocialStart = z.infer<typeof SocialStart>;

export const SocialStarted = z.object({ url: z.string(), secret: z.string() }).meta({ id: "SocialStarted" });
export type SocialStarted = z.infer<typeof SocialStarted>;

export const SocialOutcome = z
    .object({
        signedIn: SignedIn.nullable(),
        newcomer: z
            .object({ name: z.string(), email: z.string() })
            .nullable()
            .describe("Someone without an account, who registers with the same ticket."),
    })
    .meta({ id: "SocialOutcome" });
export type SocialOutcome = z.infer<typeof SocialOutcome>;

export const SocialRegistration = Registration.omit({ email: true, password: true }).extend({ social: SocialTicket });
export type SocialRegistration = z.infer<typeof SocialRegistration>;
