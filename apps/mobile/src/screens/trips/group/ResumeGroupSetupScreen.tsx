import type { Booking } from "@boat-rental/api";
import { tellApart } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../../hooks/useAction";
import type { RouteProps } from "../../../navigation/types";
import { TripSummary } from "../parts/BoatSummary";
import { TripLoader } from "../parts/TripLoader";
import { SharesForm } from "./SharesForm";
import { useNewRoster } from "./useNewRoster";
import { useSplit } from "./useSplit";

function ResumeGroupSetup({ booking }: { booking: Booking }): ReactElement {
    const roster = useNewRoster(booking.partySize);
    const split = useSplit();
    const { run, running, error } = useAction(() => split(booking, tellApart(roster.labels)));

    return (
        <SharesForm
            roster={roster}
            totalCents={booking.totalCents}
            deadline={Date.parse(booking.holdUntil)}
            sending={running}
            error={error}
            onSend={run}
        >
            <TripSummary booking={booking} />
        </SharesForm>
    );
}

/** For a group booking that holds its date but was interrupted before its links were made. */
export function ResumeGroupSetupScreen({ route }: RouteProps<"ResumeGroupSetup">): ReactElement {
    const { t } = useTranslation();
    return (
        <TripLoader bookingId={route.params.bookingId} title={t("groupSetup.title")}>
            {(booking) => <ResumeGroupSetup booking={booking} />}
        </TripLoader>
    );
}
