import { formatMobile } from "@boat-rental/core";
import type { FastifyReply } from "fastify";
import type { HelpContact } from "../../domain/help-contact";

declare module "fastify" {
    interface FastifyInstance {
        helpContact: HelpContact;
    }
}

/** For the foot of every page. */
export function helpLinks({ server }: FastifyReply): { href: string; text: string }[] {
    const { email, phone } = server.helpContact;
    return [
        { href: `mailto:${email}`, text: email },
        ...(phone ? [{ href: `tel:${phone}`, text: formatMobile(phone) }] : []),
    ];
}
