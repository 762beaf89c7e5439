import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import type { RouteProps } from "../../../navigation/types";
import { VesselLoader } from "../parts/VesselLoader";
import { usePaymentMethods } from "../payment/usePaymentMethods";
import { BookingForm } from "./BookingForm";

export function BookingScreen({ route: { params } }: RouteProps<"Booking">): ReactElement {
    const { t } = useTranslation();
    const title = t("booking.title");
    const methods = usePaymentMethods();

    return (
        <VesselLoader vesselId={params.vesselId} title={title}>
            {(vessel) =>
                methods.currentData ? (
                    <BookingForm vessel={vessel} wish={params} methods={methods.currentData} />
                ) : (
                    <Screen title={title}>
                        <QueryPlaceholder query={methods} />
                    </Screen>
                )
            }
        </VesselLoader>
    );
}
