import { BarlowSemiCondensed_600SemiBold } from "@expo-google-fonts/barlow-semi-condensed/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { loadAsync } from "expo-font";
import { Platform } from "react-native";
import { DISPLAY_FACE } from "./theme";

/**
 * Resolves when text may be drawn. A browser redraws text when its font comes, so there the fonts download while the
 * first screen is being drawn. A phone does not, and waits for them to be read from the device.
 */
export async function prepareFonts(): Promise<void> {
    // Without its font, text is drawn in the system's.
    const loading = Promise.allSettled([
        loadAsync(DISPLAY_FACE, BarlowSemiCondensed_600SemiBold),
        MaterialCommunityIcons.loadFont(),
    ]);
    if (Platform.OS !== "web") await loading;
}
