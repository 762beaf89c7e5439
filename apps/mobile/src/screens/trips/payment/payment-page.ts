import { dismissBrowser, openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

/** Call it straight from a tap: a browser blocks a window that is opened later. */
export function openPaymentPage(url: string): Promise<unknown> {
    // On Android the page must outlive a visit to the bank's app, where Pix is paid.
    return openBrowserAsync(url, { showInRecents: true, dismissButtonStyle: "close" });
}

/** Only iOS lets the app close the page. It refuses when the payer has already done so. */
export function closePaymentPage(): void {
    if (Platform.OS === "ios") dismissBrowser().catch(() => {});
}
