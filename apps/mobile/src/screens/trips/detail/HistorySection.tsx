import type { Activity, Booking } from "@boat-rental/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import type { IconName } from "../../../components/Icon";
import { InfoRow } from "../../../components/InfoRow";
import { Section } from "../../../components/Section";
import { useFormat } from "../../../hooks/useFormat";
import { useTripWords } from "../useTripWords";

const SHOWN_AT_FIRST = 5;

const ICONS: Record<Activity["kind"], IconName> = {
    created: "ticket-outline",
    links_created: "link-variant",
    payment: "cash-check",
    surplus_payment: "cash-plus",
    confirmed: "check-circle-outline",
    date_changed: "calendar-sync-outline",
    cancelled: "close-circle-outline",
    expired: "timer-off-outline",
    completed: "flag-checkered",
    refund_returned: "cash-refund",
    reversal: "cash-refund",
    group_changed: "account-group-outline",
    share_added: "account-plus-outline",
    share_removed: "account-minus-outline",
    share_renamed: "pencil-outline",
    party_changed: "account-group-outline",
    mode_changed: "credit-card-outline",
    postponed: "weather-rainy",
    rescheduled: "calendar-sync-outline",
    vessel_withdrawn: "alert-circle-outline",
};

function Entry({ booking, entry }: { booking: Booking; entry: Activity }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { payer, shareName } = useTripWords();
    const { kind, at, by, shareId, paymentId, amountCents, date, previousDate, count, previousCount } = entry;
    const shareIds = booking.payments.find(({ id }) => id === paymentId)?.shareIds ?? [];
    const name = paymentId ? payer(booking, paymentId) : shareName(booking, shareId);
    const covered = kind === "payment" ? format.list(shareIds.map((id) => shareName(booking, id))) : "";

    const title = t(`activity.${kind}`, {
        name,
        amount: format.money(amountCents ?? 0),
        date: date && format.date(date),
        previousDate: previousDate && format.date(previousDate),
        from: previousCount,
        to: count,
    });
    const details = [
        format.instant(at),
        covered && covered !== name && t("activity.covering", { names: covered }),
        (by === "renter" || by === "owner" || by === "staff") && t(`activity.by.${by}`),
    ];
    return <InfoRow icon={ICONS[kind]} title={title} detail={details.filter(Boolean).join(" · ")} />;
}

export function HistorySection({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const [showsAll, setShowsAll] = useState(false);
    const latestFirst = booking.history.map((entry, position) => ({ entry, position })).reverse();
    const shown = showsAll ? latestFirst : latestFirst.slice(0, SHOWN_AT_FIRST);

    return (
        <Section title={t("trip.history")}>
            {shown.map(({ entry, position }) => (
                <Entry key={position} booking={booking} entry={entry} />
            ))}
            {shown.length < latestFirst.length && (
                <Button
                    kind="text"
                    label={t("trip.allHistory", { entries: latestFirst.length })}
                    onPress={() => setShowsAll(true)}
                />
            )}
        </Section>
    );
}
