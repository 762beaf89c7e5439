import { useCallOffBookingMutation, usePostponeBookingMutation, type VesselBooking } from "@boat-rental/api";
import {
    CALL_OFF_REASONS,
    MAX_CALL_OFF_NOTE_LENGTH,
    POSTPONE_DAYS,
    POSTPONE_REASONS,
    stoppingBlocksDate,
    type CallOffReason,
    type PostponeReason,
} from "@boat-rental/core";
import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object, string, type ObjectSchema } from "yup";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { FormChoice } from "../../../components/form/Choice";
import { FormTextField } from "../../../components/form/TextField";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import { useServerNow } from "../../../hooks/useServerNow";
import { useSubmit } from "../../../hooks/useSubmit";
import { optionalLines } from "../text-rules";

const REMEDIES = ["postpone", "cancel"] as const;

interface Answers {
    reason: CallOffReason;
    remedy?: (typeof REMEDIES)[number];
    note: string;
}

const asPostponeReason = (reason?: string): PostponeReason | undefined =>
    POSTPONE_REASONS.find((known) => known === reason);

const schemaFor = (canPostpone: boolean): ObjectSchema<Answers> =>
    object({
        reason: string().oneOf(CALL_OFF_REASONS).required("choose_a_reason"),
        remedy: string()
            .oneOf(REMEDIES)
            .test(
                "remedy",
                "choose_a_remedy",
                (remedy, { parent }) => Boolean(remedy) || !canPostpone || !asPostponeReason(parent.reason)
            ),
        note: optionalLines(MAX_CALL_OFF_NOTE_LENGTH).test(
            "note",
            "required",
            (note, { parent }) => parent.reason !== "other" || note !== ""
        ),
    });

interface CallOffDialogProps {
    booking: VesselBooking;
    /** A suspension is offered as the reason only where there is one. */
    isWithdrawn: boolean;
    onClose: () => void;
}

/** Nothing is preselected, since the renter reads the reason as a fact. */
export function CallOffDialog({ booking, isWithdrawn, onClose }: CallOffDialogProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useServerNow();
    const { id, date: expectedDate, canPostpone } = booking;
    const [callOff] = useCallOffBookingMutation();
    const [postpone] = usePostponeBookingMutation();
    const form = useForm({ defaultValues: { note: "" }, resolver: yupResolver(schemaFor(canPostpone)) });
    const { control } = form;
    const { reason, remedy } = useWatch({ control });
    const portReason = asPostponeReason(reason);
    const offersPostponing = canPostpone && portReason !== undefined;
    const postpones = offersPostponing && remedy === "postpone";
    const isUndecided = canPostpone && (!reason || (offersPostponing && !remedy));

    const { submit, submitting, error } = useSubmit(form, ({ reason, note }) => {
        const request = postpones
            ? postpone({ id, body: { reason: portReason, expectedDate } })
            : callOff({ id, body: { reason, note: reason === "other" ? note : null, expectedDate } });
        return request.unwrap().then(onClose);
    });

    const action = postpones ? "postpone" : "cancel";
    const reasons = CALL_OFF_REASONS.filter((one) => one !== "vessel_suspended" || isWithdrawn);
    return (
        <ConfirmDialog
            visible
            destructive={!isUndecided && !postpones}
            title={t(canPostpone ? "callOff.either" : "callOff.title")}
            text={[booking.renterName, format.date(booking.date, "long")].filter(Boolean).join(" · ")}
            confirmLabel={t(isUndecided ? "callOff.confirm" : `callOff.${action}.confirm`)}
            loading={submitting}
            error={error}
            onConfirm={submit}
            onDismiss={onClose}
        >
            <FormChoice
                control={control}
                name="reason"
                label={t("callOff.reason")}
                options={reasons.map((value) => ({ value, label: t(`callOffReason.${value}`) }))}
            />
            {reason === "other" && <FormTextField multiline control={control} name="note" label={t("callOff.note")} />}
            {offersPostponing ? (
                <FormChoice
                    hideLabel
                    look="cards"
                    control={control}
                    name="remedy"
                    label={t("callOff.either")}
                    options={REMEDIES.map((value) => ({
                        value,
                        label: t(`callOff.${value}.name`),
                        detail: t(`callOff.${value}.text`, { days: POSTPONE_DAYS }),
                    }))}
                />
            ) : (
                <QuietText>{t(isUndecided ? "callOff.mayPostpone" : "callOff.cancel.text")}</QuietText>
            )}
            {stoppingBlocksDate({ date: booking.date, isPostponed: booking.stage === "postponed" }, reason, now) && (
                <QuietText>{t("callOff.blocksDate")}</QuietText>
            )}
        </ConfirmDialog>
    );
}
