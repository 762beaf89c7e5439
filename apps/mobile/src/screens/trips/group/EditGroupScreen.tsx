import { useChangeGroupMutation, type Booking, type GroupChangePreview } from "@boat-rental/api";
import { seatsOf } from "@boat-rental/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { DiscardGuard } from "../../../components/DiscardGuard";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Stepper } from "../../../components/form/Stepper";
import { Screen } from "../../../components/Screen";
import { useAction } from "../../../hooks/useAction";
import { useKeptState } from "../../../hooks/useKeptForm";
import { TripSummary } from "../parts/BoatSummary";
import { tripScreen } from "../trip-screen";
import { useReturnToTrip } from "../useReturnToTrip";
import { useTripWords } from "../useTripWords";
import { summarise, type ChangeSummary } from "./change-summary";
import { ChangePreviewSheet } from "./ChangePreviewSheet";
import { applyEdits, NO_EDITS, type EditedGroup, type GroupEdits } from "./group-edits";
import { LinkSheet } from "./LinkSheet";
import { MembersSection } from "./MembersSection";
import { partyProblem, rosterProblem } from "./roster";
import { GuestsNotice, NamesakesNotice } from "./RosterNotices";
import { useGroupChange } from "./useGroupChange";
import { useGroupMessages } from "./useGroupMessages";

/** Why no share can be added or removed. */
function lockOf({ standing }: Booking): string | undefined {
    if (standing.can.changeShares) return undefined;
    return standing.stage === "collecting" ? "too_many_group_changes" : "group_locked";
}

function problemOf(booking: Booking, group: EditedGroup): string | undefined {
    if (!booking.standing.can.editParty) return booking.cancelRefusal ?? undefined;
    if (booking.shares.length === 0) return partyProblem(group.partySize, seatsOf(booking));
    return (group.resplits ? lockOf(booking) : undefined) ?? rosterProblem(group, seatsOf(booking));
}

function EditGroup({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const { shareName } = useTripWords();
    const messages = useGroupMessages(booking);
    const [edits, setEdits] = useKeptState(NO_EDITS);
    const [isFinished, setFinished] = useState(false);
    const [changeGroup] = useChangeGroupMutation();
    const { review, preview, confirm, dismiss, done } = useGroupChange(booking);
    const group = applyEdits(booking, done ? NO_EDITS : edits);
    const problem = problemOf(booking, group);
    useReturnToTrip(booking.id, isFinished);

    // Names and the party size move no money, so they need no preview.
    const save = useAction(async () => {
        await changeGroup({ id: booking.id, body: group.body }).unwrap();
        setFinished(true);
    });
    const send = (): void => (group.resplits ? review.run(group.body) : save.run());
    const edit = (changes: Partial<GroupEdits>): void => {
        review.clearError();
        save.clearError();
        setEdits({ ...edits, ...changes });
    };
    const summaryOf = (effects: GroupChangePreview): ChangeSummary =>
        summarise(effects, ({ id, label }) => label || (id ? shareName(booking, id) : t("groupEdit.someone")));

    const footer = (
        <>
            <ErrorNotice error={problem ?? review.error ?? save.error} onRetry={problem ? undefined : send} />
            {group.isEdited && <NamesakesNotice labels={group.labels} />}
            <Button
                kind="main"
                label={t(group.resplits ? "groupEdit.review" : "groupEdit.save")}
                disabled={problem !== undefined || !group.isEdited}
                loading={review.running || save.running}
                onPress={send}
            />
        </>
    );

    return (
        <Screen title={t("groupEdit.title")} footer={footer}>
            <TripSummary booking={booking} />
            <Stepper
                label={t("booking.partySize")}
                hint={t("booking.capacity", { capacity: seatsOf(booking) })}
                min={Math.max(1, group.members.length)}
                max={seatsOf(booking)}
                value={group.partySize}
                onChange={(partySize) => edit({ partySize })}
            />
            {booking.shares.length > 0 && (
                <>
                    {group.partySize > group.members.length && <GuestsNotice roster={group} />}
                    <MembersSection booking={booking} group={group} edits={edits} onEdit={edit} />
                </>
            )}
            {preview && !done && (
                <ChangePreviewSheet
                    preview={preview}
                    summary={summaryOf(preview)}
                    confirm={confirm}
                    onDismiss={dismiss}
                />
            )}
            {done && !isFinished && (
                <LinkSheet message={messages.changed(summaryOf(done))} onDismiss={() => setFinished(true)} />
            )}
            <DiscardGuard when={group.isEdited && !isFinished} />
        </Screen>
    );
}

export const EditGroupScreen = tripScreen("groupEdit.title", EditGroup);
