import { BarlowSemiCondensed_600SemiBold } from "@expo-google-fonts/barlow-semi-condensed/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { loadAsync } from "expo-font";
import { Platform } from "react-native";
import { DISPLAY_FACE } from "./theme";

/**
 * Resolves when text may be drawn. The web page has asked for the fonts long before, and an installed app has the
 * lettering built in. Only Expo Go waits, since a phone does not redraw text when its font comes.
 */
export async function prepareFonts(): Promise<void> {
    // Without its font, text is drawn in the system's.
    const loading = loadAsync(DISPLAY_FACE, BarlowSemiCondensed_600SemiBold).catch(() => {});
    MaterialCommunityIcons.loadFont().catch(() => {});
    if (Platform.OS !== "web") await loading;
}
