import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RouteProps } from "../../../navigation/types";
import { TripSummary } from "../parts/BoatSummary";
import { TripLoader } from "../parts/TripLoader";
import { SharesForm } from "./SharesForm";
import { useSplit } from "./useSplit";

/** For a group booking that holds its date but was interrupted before its links were made. */
export function ResumeGroupSetupScreen({ route }: RouteProps<"ResumeGroupSetup">): ReactElement {
    const { t } = useTranslation();
    const split = useSplit();
    return (
        <TripLoader bookingId={route.params.bookingId} title={t("groupSetup.title")}>
            {(booking) => (
                <SharesForm
                    totalCents={booking.totalCents}
                    partySize={booking.partySize}
                    deadline={Date.parse(booking.holdUntil)}
                    onSplit={(shares) => split(booking, shares)}
                >
                    <TripSummary booking={booking} />
                </SharesForm>
            )}
        </TripLoader>
    );
}
