import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { HAS_MAP } from "../../components/map/PinMap";
import { Screen } from "../../components/Screen";
import { space } from "../../theme";
import { MarinaResults } from "./results/MarinaResults";
import { useVesselSearch } from "./results/useVesselSearch";
import { VesselResults } from "./results/VesselResults";
import { OccasionEntries } from "./search/OccasionEntries";
import { OccasionQuestion } from "./search/OccasionQuestion";
import { SearchBar } from "./search/SearchBar";
import { SearchSheets, type SheetName } from "./search/SearchSheets";
import { SearchTools } from "./search/SearchTools";
import { useNearMe } from "./search/useNearMe";
import { useFilters } from "./useFilters";

const VIEW_ICONS = { list: "view-agenda-outline", map: "map-outline", marinas: "anchor" } as const;
const PLACES_VIEW = HAS_MAP ? "map" : "marinas";

export function ExploreScreen(): ReactElement {
    const { t } = useTranslation();
    const [filters, change] = useFilters();
    const search = useVesselSearch(filters);
    const [showsList, setShowsList] = useState(true);
    const [sheet, setSheet] = useState<SheetName | null>(null);
    const nearMe = useNearMe((found) => setSheet(found ? null : "place"));
    const otherView = showsList ? PLACES_VIEW : "list";

    return (
        <Screen
            title={t("tabs.explore")}
            layout="fixed"
            actions={
                <Button
                    kind="text"
                    icon={VIEW_ICONS[otherView]}
                    label={t(`explore.view.${otherView}`)}
                    onPress={() => setShowsList(!showsList)}
                />
            }
        >
            <SearchBar onAsk={setSheet} />
            {showsList ? (
                <VesselResults filters={filters} search={search}>
                    <View style={{ gap: space.lg }}>
                        <OccasionEntries counts={search.occasionCounts} />
                        {!search.isBare && <OccasionQuestion onAsk={setSheet} />}
                        <SearchTools nearMe={nearMe} onOpen={setSheet} />
                    </View>
                </VesselResults>
            ) : (
                <MarinaResults
                    filters={filters}
                    onPick={(marinaId) => {
                        change({ marinaId });
                        setShowsList(true);
                    }}
                >
                    <SearchTools nearMe={nearMe} onOpen={setSheet} overMarinas />
                </MarinaResults>
            )}
            <SearchSheets
                open={sheet}
                total={search.results?.total}
                nearMe={nearMe}
                onClose={() => {
                    setSheet(null);
                    nearMe.forgetProblem();
                }}
            />
        </Screen>
    );
}
