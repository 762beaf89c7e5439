import type { Booking } from "@boat-rental/api";
import { tellApart } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useAction } from "../../../hooks/useAction";
import { TripSummary } from "../parts/BoatSummary";
import { tripScreen } from "../trip-screen";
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
            deadline={booking.holdUntil}
            sending={running}
            error={error}
            onSend={run}
        >
            <TripSummary booking={booking} />
        </SharesForm>
    );
}

/** For a group booking that holds its date but was interrupted before its links were made. */
export const ResumeGroupSetupScreen = tripScreen("groupSetup.title", ResumeGroupSetup);
