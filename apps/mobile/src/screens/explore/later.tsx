import { type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "../../components/Sheet";
import { lazyScreens } from "../../navigation/lazy-screens";

/** All that Explore does not need for its first list. */
const later = lazyScreens(() => import("./screens"), { preload: true });

function WaitingSheet({ onClose, children }: PropsWithChildren<{ onClose: () => void }>): ReactElement {
    const { t } = useTranslation();
    return (
        <Sheet visible title={t("tabs.explore")} onDismiss={onClose}>
            {children}
        </Sheet>
    );
}

export const VesselDetailScreen = later("VesselDetailScreen");
export const SavedBoatsScreen = later("SavedBoatsScreen");
export const SearchSheets = later("SearchSheets", WaitingSheet);
export const MarinaResults = later("MarinaResults", ({ children }) => <>{children}</>);
