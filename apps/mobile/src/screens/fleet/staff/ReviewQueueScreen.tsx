import type { FleetVessel } from "@boat-rental/api";
import { MAX_TITLE_LENGTH } from "@boat-rental/core";
import { fleetApi } from "@boat-rental/redux";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { Choice } from "../../../components/form/Choice";
import { TextField } from "../../../components/form/TextField";
import { PagedList } from "../../../components/PagedList";
import { Screen } from "../../../components/Screen";
import type { RouteProps } from "../../../navigation/types";
import { LinkCard } from "../support/parts";
import { VesselSummary } from "../VesselSummary";
import { ReviewStatus } from "./ReviewStatus";

const STATUSES = ["pending_review", "approved", "suspended", "rejected"] as const;

export function ReviewQueueScreen({ navigation }: RouteProps<"ReviewQueue">): ReactElement {
    const { t } = useTranslation();
    const [status, setStatus] = useState<(typeof STATUSES)[number]>("pending_review");
    const [name, setName] = useState("");
    const query = fleetApi.useStaffVesselPagesInfiniteQuery({ status, name });
    const isQueue = status === "pending_review";

    const filters = (
        <>
            <Choice
                hideLabel
                label={t("review.status")}
                options={STATUSES.map((value) => ({ value, label: t(`vesselStatus.${value}`) }))}
                value={status}
                onChange={setStatus}
            />
            {!isQueue && (
                <TextField
                    label={t("review.search")}
                    value={name}
                    onChangeText={setName}
                    maxLength={MAX_TITLE_LENGTH}
                    inputMode="search"
                />
            )}
        </>
    );

    return (
        <Screen title={t("review.title")} layout="fixed">
            <PagedList
                query={query}
                header={filters}
                empty={<EmptyState title={t(isQueue ? "review.empty" : "review.noMatch")} />}
            >
                {(vessel: FleetVessel) => (
                    <LinkCard onPress={() => navigation.navigate("VesselReview", { vesselId: vessel.id })}>
                        <VesselSummary vessel={vessel}>
                            <ReviewStatus {...vessel} />
                        </VesselSummary>
                    </LinkCard>
                )}
            </PagedList>
        </Screen>
    );
}
