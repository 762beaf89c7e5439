import { useGetCapabilitiesQuery } from "@boat-rental/api";
import { formatMobile } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "../../components/Button";
import { Section } from "../../components/Section";
import { useNotify } from "../../components/SnackbarHost";

/** How to reach the operator. With a booking's code, the message that it starts quotes it. */
export function HelpContact({ bookingCode }: { bookingCode?: string }): ReactElement | null {
    const { t } = useTranslation();
    const notify = useNotify();
    const contact = useGetCapabilitiesQuery(undefined, { refetchOnMountOrArgChange: false }).data?.helpContact;
    if (!contact) return null;

    const { email, phone } = contact;
    const open = (url: string): void => void Linking.openURL(url).catch(() => notify(t("contact.noApp")));
    const subject = bookingCode ? `?subject=${encodeURIComponent(t("help.subject", { code: bookingCode }))}` : "";
    return (
        <Section title={t("help.title")} hint={bookingCode && t("help.quoteCode", { code: bookingCode })}>
            <Button icon="email-outline" label={email} onPress={() => open(`mailto:${email}${subject}`)} />
            {phone && <Button icon="phone-outline" label={formatMobile(phone)} onPress={() => open(`tel:${phone}`)} />}
        </Section>
    );
}
