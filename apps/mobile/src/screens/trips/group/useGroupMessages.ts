import type { Booking, Share } from "@boat-rental/api";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/useFormat";
import { friendsToPay } from "../progress";
import { useTripWords } from "../useTripWords";

/** A link, and the words that go with it into a chat. */
export interface LinkMessage {
    title: string;
    text: string;
    link: string;
}

export interface GroupMessages {
    invite: LinkMessage;
    /** Names only the friends who have not paid. */
    reminder: LinkMessage;
    personal: (share: Share) => LinkMessage;
}

export function useGroupMessages(booking: Booking): GroupMessages {
    const { t } = useTranslation();
    const format = useFormat();
    const { payer } = useTripWords();
    const link = booking.groupUrl ?? "";
    const facts = {
        link,
        boat: booking.vesselName,
        date: format.date(booking.date),
        time: booking.startTime,
        deadline: format.instant(booking.holdUntil),
        amount: format.money(booking.shares.at(-1)?.amountCents ?? 0),
    };
    const names = format.list(friendsToPay(booking).map(({ id }) => payer(booking, id)));

    return {
        invite: { link, title: t("groupLinks.group"), text: t("groupMessage.invite", facts) },
        reminder: { link, title: t("board.reminder"), text: t("groupMessage.reminder", { ...facts, names }) },
        personal: ({ id, linkUrl, amountCents }) => ({
            link: linkUrl,
            title: t("groupLinks.linkOf", { name: payer(booking, id) }),
            text: t("groupMessage.personal", { ...facts, link: linkUrl, amount: format.money(amountCents) }),
        }),
    };
}
