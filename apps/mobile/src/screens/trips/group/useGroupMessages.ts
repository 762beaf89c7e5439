import type { Booking, Share } from "@boat-rental/api";
import { canBePaid } from "@boat-rental/core";
import { useTranslation } from "react-i18next";
import { useBothClocks } from "../../../hooks/useBothClocks";
import { useFormat } from "../../../hooks/useFormat";
import { friendsToPay } from "../progress";
import { useTripWords } from "../useTripWords";
import { byAmount, type ChangeSummary, type NamedAmount } from "./change-summary";

/** A link, and the words that go with it into a chat. */
export interface LinkMessage {
    title: string;
    text: string;
    link: string;
}

export interface GroupMessages {
    /** How the trip stands now, whatever its stage. */
    news: LinkMessage;
    /** Names only the friends who have not paid. */
    reminder: LinkMessage;
    changed: (summary: ChangeSummary) => LinkMessage;
    personal: (share: Share) => LinkMessage;
}

export function useGroupMessages(booking: Booking): GroupMessages {
    const { t } = useTranslation();
    const format = useFormat();
    const { shareName } = useTripWords();
    const bothClocks = useBothClocks(booking.marina);
    const { stage } = booking.standing;
    const link = booking.groupUrl ?? "";
    const facts = {
        link,
        boat: booking.vesselName,
        date: format.date(booking.date),
        time: bothClocks(booking.startTime) ?? booking.startTime,
        deadline: format.instant(booking.holdUntil),
        amount: format.money(booking.shares.at(-1)?.amountCents ?? 0),
    };

    const amounts = (people: NamedAmount[]): string =>
        byAmount(people)
            .map(({ names, cents }) =>
                t("groupMessage.amountOf", {
                    count: names.length,
                    names: format.list(names),
                    amount: format.money(cents),
                })
            )
            .join("; ");
    const missing = friendsToPay(booking).map(({ id, owedCents }) => ({
        name: shareName(booking, id),
        cents: owedCents,
    }));

    const wasMoved = booking.history.some(({ kind }) => kind === "date_changed" || kind === "rescheduled");
    const newsWith = (url: string): string =>
        t(`groupMessage.${stage === "confirmed" && wasMoved ? "moved" : stage}`, {
            ...facts,
            link: url,
            context: booking.rebookedAs ? "rebooked" : undefined,
        });

    return {
        news: { link, title: t("groupLinks.group"), text: newsWith(link) },
        reminder: {
            link,
            title: t("board.reminder"),
            text: t("groupMessage.reminder", { ...facts, missing: amounts(missing) }),
        },
        changed: ({ left, joined, refunds, differences }) => ({
            link,
            title: t("groupEdit.tell"),
            text: [
                t("groupMessage.changed", { ...facts, payers: booking.shares.length }),
                left.length > 0 && t("groupMessage.left", { count: left.length, names: format.list(left) }),
                joined.length > 0 && t("groupMessage.joined", { count: joined.length, names: format.list(joined) }),
                refunds.length > 0 && t("groupMessage.refunds", { amounts: amounts(refunds) }),
                differences.length > 0 && t("groupMessage.differences", { amounts: amounts(differences) }),
                t("groupMessage.sameLink", facts),
            ]
                .filter(Boolean)
                .join("\n"),
        }),
        personal({ id, linkUrl, owedCents, paidCents, stage: shareStage }) {
            const owed = { ...facts, link: linkUrl, amount: format.money(owedCents) };
            const asks = canBePaid({ owedCents, stage: shareStage });
            const whileCollecting = asks ? (paidCents > 0 ? "personalMore" : "personal") : "personalFollow";
            return {
                link: linkUrl,
                title: t("groupLinks.linkOf", { name: shareName(booking, id) }),
                text: stage === "collecting" ? t(`groupMessage.${whileCollecting}`, owed) : newsWith(linkUrl),
            };
        },
    };
}
