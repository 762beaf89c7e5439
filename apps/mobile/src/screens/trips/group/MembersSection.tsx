import type { Booking } from "@boat-rental/api";
import { MAX_SHARES } from "@boat-rental/core";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { InfoRow } from "../../../components/InfoRow";
import { QuietText } from "../../../components/QuietText";
import { Section } from "../../../components/Section";
import { useTripWords } from "../useTripWords";
import type { EditedGroup, GroupEdits } from "./group-edits";
import { NameGrid } from "./NameGrid";

interface MembersSectionProps {
    booking: Booking;
    group: EditedGroup;
    edits: GroupEdits;
    onEdit: (changes: Partial<GroupEdits>) => void;
}

export function MembersSection({
    booking,
    group: { members, leaving },
    edits,
    onEdit,
}: MembersSectionProps): ReactElement {
    const { t } = useTranslation();
    const { shareName } = useTripWords();
    const { can, stage, groupChangesLeft } = booking.standing;
    const keyAt = (index: number): string => members[index]?.key ?? "";
    const lockedHint = t(stage === "collecting" ? "groupEdit.usedUpHint" : "groupEdit.lockedHint");

    return (
        <Section title={t("groupSetup.names")} hint={can.changeShares ? t("groupEdit.hint") : lockedHint}>
            <NameGrid
                cells={members.map(({ key, id, number, label }, index) => ({
                    key,
                    label,
                    title: index === 0 ? t("checkout.mine") : t("board.unnamed", { number }),
                    removable: index > 0 && (can.changeShares || !id),
                    autoFocus: !id,
                }))}
                onRename={(index, label) => onEdit({ labels: { ...edits.labels, [keyAt(index)]: label } })}
                onRemove={(index) =>
                    onEdit({
                        removed: [...edits.removed, keyAt(index)],
                        added: edits.added.filter((key) => key !== keyAt(index)),
                    })
                }
            />
            {can.changeShares && members.length < MAX_SHARES && (
                <Button
                    kind="tonal"
                    icon="account-plus-outline"
                    label={t("groupEdit.add")}
                    onPress={() => onEdit({ added: [...edits.added, randomUUID()] })}
                />
            )}
            {leaving.map(({ id }) => (
                <InfoRow
                    key={id}
                    icon="account-minus-outline"
                    title={t("groupEdit.leaves", { count: 1, names: shareName(booking, id) })}
                >
                    <Button
                        kind="text"
                        label={t("groupEdit.undo")}
                        accessibilityLabel={t("groupEdit.undoOf", { name: shareName(booking, id) })}
                        onPress={() => onEdit({ removed: edits.removed.filter((other) => other !== id) })}
                        style={styles.undo}
                    />
                </InfoRow>
            ))}
            {can.changeShares && <QuietText>{t("groupEdit.changesLeft", { count: groupChangesLeft })}</QuietText>}
        </Section>
    );
}

// Keeps its full touch target without making the row taller.
const styles = StyleSheet.create({ undo: { marginVertical: -11, paddingEnd: 0 } });
