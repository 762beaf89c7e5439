import { evenPlan, MAX_SHARES, maxShares, MIN_SHARES } from "@boat-rental/core";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Stepper } from "../../../components/form/Stepper";
import { Notice } from "../../../components/Notice";
import { PriceBar } from "../../../components/PriceBar";
import { QuietText } from "../../../components/QuietText";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import { NameGrid } from "./NameGrid";
import { PasteListSheet } from "./PasteListSheet";
import { rosterProblem } from "./roster";
import { GuestsNotice, NamesakesNotice } from "./RosterNotices";
import type { NewRoster } from "./useNewRoster";

interface SharesFormProps {
    roster: NewRoster;
    totalCents: number;
    /** Left out once the trip is booked, and its party is fixed. */
    capacity?: number;
    /** Left out while it is not known. */
    deadline?: string;
    sending: boolean;
    error: unknown;
    onSend: () => void;
    /** Says which trip this is. */
    children: ReactNode;
}

export function SharesForm(props: SharesFormProps): ReactElement {
    const { roster, totalCents, capacity, deadline, sending, error, onSend, children } = props;
    const { t } = useTranslation();
    const format = useFormat();
    const [pasting, setPasting] = useState(false);
    const { labels, partySize } = roster;
    const seats = capacity ?? partySize;
    const problem = rosterProblem(roster, seats);
    const payers = Math.min(MAX_SHARES, Math.max(MIN_SHARES, labels.length));
    const { firstCents, eachCents } = evenPlan(totalCents, payers);

    const footer = (
        <>
            {problem ? <ErrorNotice error={problem} /> : <ErrorNotice error={error} onRetry={onSend} />}
            <NamesakesNotice labels={labels} />
            <PriceBar
                price={format.money(eachCents)}
                caption={t("groupSetup.perShare", { payers, total: format.money(totalCents) })}
            >
                <Button
                    kind="main"
                    label={t("groupSetup.create")}
                    disabled={problem !== undefined}
                    loading={sending}
                    onPress={onSend}
                />
            </PriceBar>
        </>
    );

    return (
        <Screen title={t("groupSetup.title")} footer={footer}>
            {children}
            <View style={{ gap: space.md }}>
                <Button kind="tonal" icon="content-paste" label={t("roster.paste")} onPress={() => setPasting(true)} />
                {capacity !== undefined && (
                    <Stepper
                        label={t("booking.partySize")}
                        hint={t("booking.capacity", { capacity })}
                        min={MIN_SHARES}
                        max={capacity}
                        value={partySize}
                        onChange={roster.setPartySize}
                    />
                )}
                <Stepper
                    label={t("groupSetup.count")}
                    hint={t("groupSetup.countHint", { most: maxShares(partySize) })}
                    min={MIN_SHARES}
                    max={maxShares(partySize)}
                    value={roster.count}
                    onChange={roster.setCount}
                />
                <GuestsNotice roster={roster} />
            </View>
            <Section title={t("groupSetup.names")} hint={t("groupSetup.namesHint")}>
                <NameGrid
                    cells={labels.map((label, index) => ({
                        key: index,
                        label,
                        title: index === 0 ? t("checkout.mine") : t("board.unnamed", { number: index + 1 }),
                        removable: index > 0,
                    }))}
                    onRename={roster.rename}
                    onRemove={roster.remove}
                />
                {firstCents !== eachCents && (
                    <QuietText>{t("groupSetup.oddCents", { amount: format.money(firstCents) })}</QuietText>
                )}
            </Section>
            {deadline && (
                <Notice
                    icon="timer-sand"
                    title={t("groupSetup.deadlineTitle", { when: format.instant(deadline) })}
                    text={t("groupSetup.deadlineText")}
                />
            )}
            {pasting && (
                <PasteListSheet
                    refusalOf={(names) => {
                        const people = roster.labelsWith(names).length;
                        return people > seats ? t("roster.listTooLong", { people, seats }) : undefined;
                    }}
                    onUse={(names) => {
                        roster.paste(names);
                        setPasting(false);
                    }}
                    onDismiss={() => setPasting(false)}
                />
            )}
        </Screen>
    );
}
