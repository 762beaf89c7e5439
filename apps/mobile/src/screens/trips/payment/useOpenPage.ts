import { dismissBrowser, openBrowserAsync } from "expo-web-browser";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { useNotify } from "../../../components/SnackbarHost";

/** Opens one of the server's pages. Call it straight from a tap: a browser blocks a window that is opened long after. */
export function useOpenPage(): (url: string) => void {
    const { t } = useTranslation();
    const notify = useNotify();
    return (url) => {
        // On Android the page must outlive a visit to the bank's app, where Pix is paid.
        const options = { showInRecents: true, dismissButtonStyle: "close" } as const;
        openBrowserAsync(url, options).catch(() => notify(t("checkout.cannotOpen")));
    };
}

/** Only iOS lets the app close the page. It refuses when the payer has already done so. */
function closePage(): void {
    if (Platform.OS === "ios") dismissBrowser().catch(() => {});
}

/** Closes the payment page once there is nothing left to pay on it, or its link back to the app is followed. */
export function useClosePageAfter(isPaying: boolean): void {
    useEffect(() => {
        if (!isPaying) return undefined;
        const links = Linking.addEventListener("url", closePage);
        return () => {
            links.remove();
            closePage();
        };
    }, [isPaying]);
}
