import type { VesselFile } from "@boat-rental/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { InfoRow } from "../../../components/InfoRow";
import { useBothClocks } from "../../../hooks/useBothClocks";
import { useFormat } from "../../../hooks/useFormat";

interface MoveDialogProps {
    vessel: VesselFile;
    confirm: (tripIds: string[]) => void;
    dismiss: () => void;
}

/** The trips that keep the vessel's present marina, shown before it moves. */
export function MoveDialog({ vessel: { marina, openTrips }, confirm, dismiss }: MoveDialogProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const onBothClocks = useBothClocks(marina);
    return (
        <ConfirmDialog
            visible
            title={t("wizard.move.title")}
            text={t("wizard.move.text", { marina: marina.name, city: marina.city })}
            confirmLabel={t("wizard.move.confirm")}
            dismissLabel={t("common.discard.keep")}
            onConfirm={() => confirm(openTrips.map(({ id }) => id))}
            onDismiss={dismiss}
        >
            {openTrips.map(({ id, date, startTime, partySize }) => (
                <InfoRow
                    key={id}
                    icon="calendar-blank-outline"
                    title={`${format.date(date, "medium")} · ${onBothClocks(startTime) ?? startTime}`}
                    detail={t("common.people", { count: partySize })}
                />
            ))}
        </ConfirmDialog>
    );
}
