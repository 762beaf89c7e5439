import type { Booking } from "@boat-rental/api";
import { isOpen } from "@boat-rental/core";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { Inclusions } from "../../../components/Inclusions";
import { Screen } from "../../../components/Screen";
import { HelpContact } from "../../account/HelpContact";
import { UnconfirmedEmailNotice } from "../../account/UnconfirmedEmailNotice";
import { Ticket } from "../parts/Ticket";
import { tripScreen } from "../trip-screen";
import { TripStanding } from "../parts/TripStanding";
import { PayStep } from "../payment/PayStep";
import { SwitchModeButton } from "../payment/SwitchModeButton";
import { useClosePageAfter } from "../payment/useOpenPage";
import { ownLink } from "../progress";
import { BoardingSection } from "./BoardingSection";
import { ChangesSection } from "./ChangesSection";
import { GroupBoard } from "./GroupBoard";
import { HistorySection } from "./HistorySection";
import { PriceSection, RefundsSection } from "./MoneySections";
import { PostponedStep } from "./PostponedStep";
import { BookAgainButton, RebookStep } from "./RebookStep";
import { StatusNotice } from "./StatusNotice";
import { TicketFacts } from "./TicketFacts";

/** While payments are checked and once they are in, the renter only waits. */
function nextStepOf(booking: Booking): ReactElement | null {
    switch (booking.standing.stage) {
        case "collecting":
            return <PayStep booking={booking} />;
        case "postponed":
            return <PostponedStep booking={booking} />;
        case "expired":
            return <RebookStep booking={booking} />;
        case "cancelled":
        case "completed":
            return <BookAgainButton booking={booking} />;
        case "checking":
        case "confirmed":
            return null;
    }
}

function BookingDetail({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const isPending = booking.status === "pending_payment";
    const isAhead = isOpen(booking);
    const board = booking.shares.length > 0 && <GroupBoard booking={booking} />;
    useClosePageAfter(isPending && ownLink(booking).stage !== "paid");

    // A new stage is told on the ticket, however far down the board the renter was.
    const { stage } = booking.standing;
    const scroll = useRef<ScrollView>(null);
    const toldStage = useRef(stage);
    useEffect(() => {
        if (toldStage.current !== stage) scroll.current?.scrollTo({ y: 0 });
        toldStage.current = stage;
    }, [stage]);

    return (
        <Screen title={t("trip.title")} footer={nextStepOf(booking)} scrollRef={scroll}>
            <Ticket booking={booking}>
                <TripStanding booking={booking} />
                <TicketFacts booking={booking} />
                <StatusNotice booking={booking} />
            </Ticket>
            {booking.standing.can.switchMode && <SwitchModeButton booking={booking} />}
            {isAhead && <UnconfirmedEmailNotice />}
            {isPending && board}
            {(isAhead || booking.contact) && <BoardingSection booking={booking} />}
            {isAhead && <Inclusions inclusions={booking.inclusions} />}
            <RefundsSection booking={booking} />
            {!isPending && board}
            <PriceSection booking={booking} />
            {isAhead && stage !== "postponed" && <ChangesSection booking={booking} />}
            <HistorySection booking={booking} />
            <HelpContact bookingCode={booking.code || undefined} />
        </Screen>
    );
}

export const BookingDetailScreen = tripScreen("trip.title", BookingDetail);
