import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ThemeProvider } from "react-native-paper";
import { Button } from "../../components/Button";
import { HAS_MAP } from "../../components/map/PinMap";
import { Screen } from "../../components/Screen";
import { darkTheme, space, useAppTheme } from "../../theme";
import { experienceOf } from "./experiences";
import { MarinaResults, SearchSheets } from "./later";
import { useReadAhead } from "./results/useReadAhead";
import { useVesselSearch } from "./results/useVesselSearch";
import { VesselResults } from "./results/VesselResults";
import { SavedBoatsButton } from "./saved/SavedBoatsButton";
import { SearchBar } from "./search/SearchBar";
import { useFilters, type SearchControl, type SheetName } from "./useFilters";

const VIEW_ICONS = { list: "view-agenda-outline", map: "map-outline", marinas: "anchor" } as const;
const PLACES_VIEW = HAS_MAP ? "map" : "marinas";

interface SearchViewProps {
    control: SearchControl;
    sheet: SheetName | null;
    onCloseSheet: () => void;
    /** Takes the list's place. */
    places: ReactElement | false;
}

/** Apart from the screen's frame, which a request's progress then does not redraw. */
function SearchView({ control, sheet, onCloseSheet, places }: SearchViewProps): ReactElement {
    const theme = useAppTheme();
    const { filters } = control;
    const search = useVesselSearch(filters, !sheet);
    useReadAhead(filters, !sheet && Boolean(search.results?.total));

    return (
        <>
            {places || (
                <ThemeProvider theme={experienceOf(filters.occasion).atNight ? darkTheme : theme}>
                    <VesselResults control={control} search={search} />
                </ThemeProvider>
            )}
            {sheet && <SearchSheets open={sheet} total={search.results?.total} onClose={onCloseSheet} />}
        </>
    );
}

export function ExploreScreen(): ReactElement {
    const { t } = useTranslation();
    const [filters, onChange] = useFilters();
    const [showsList, setShowsList] = useState(true);
    const [sheet, setSheet] = useState<SheetName | null>(null);
    const control = useMemo(() => ({ filters, onChange, onOpen: setSheet }), [filters, onChange]);

    const actions = useMemo(() => {
        const otherView = showsList ? PLACES_VIEW : "list";
        return (
            <>
                <Button
                    kind="text"
                    icon={VIEW_ICONS[otherView]}
                    label={t(`explore.view.${otherView}`)}
                    onPress={() => setShowsList(!showsList)}
                    style={{ paddingHorizontal: space.sm }}
                />
                <SavedBoatsButton />
            </>
        );
    }, [showsList, t]);

    return (
        <Screen title={t("tabs.explore")} layout="fixed" actions={actions}>
            <SearchBar {...control} />
            <SearchView
                control={control}
                sheet={sheet}
                onCloseSheet={() => setSheet(null)}
                places={!showsList && <MarinaResults control={control} onPicked={() => setShowsList(true)} />}
            />
        </Screen>
    );
}
