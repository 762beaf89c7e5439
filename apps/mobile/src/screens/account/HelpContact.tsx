import { useGetCapabilitiesQuery } from "@boat-rental/api";
import { formatMobile } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Section } from "../../components/Section";
import { useHandOver } from "../../hooks/useHandOver";

/** How to reach the operator. With a booking's code, the message that it starts quotes it. */
export function HelpContact({ bookingCode }: { bookingCode?: string }): ReactElement | null {
    const { t } = useTranslation();
    const open = useHandOver(t("contact.noApp"));
    const contact = useGetCapabilitiesQuery(undefined, { refetchOnMountOrArgChange: false }).data?.helpContact;
    if (!contact) return null;

    const { email, phone } = contact;
    const subject = bookingCode ? `?subject=${encodeURIComponent(t("help.subject", { code: bookingCode }))}` : "";
    return (
        <Section title={t("help.title")} hint={bookingCode && t("help.quoteCode", { code: bookingCode })}>
            <Button icon="email-outline" label={email} onPress={() => open(`mailto:${email}${subject}`)} />
            {phone && <Button icon="phone-outline" label={formatMobile(phone)} onPress={() => open(`tel:${phone}`)} />}
        </Section>
    );
}
