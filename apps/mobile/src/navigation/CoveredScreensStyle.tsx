import type { ReactElement } from "react";
import { Platform } from "react-native";

const RULE = '#root [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';

/**
 * On the web the navigators hide a covered screen with `display: none`. A list on it then measures every row as zero
 * high, draws them all, and fetches page after page. This hides the screen and leaves it its size.
 */
export function CoveredScreensStyle(): ReactElement | null {
    return Platform.OS === "web" ? <style>{RULE}</style> : null;
}
