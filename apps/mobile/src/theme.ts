import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { Platform, StyleSheet } from "react-native";
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from "react-native-paper";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 10, panel: 14 } as const;
export const TOUCH_TARGET = 44;
export const MAX_COLUMN_WIDTH = 560;
/** iOS knows a built-in font by its PostScript name, and Android by its file's. */
export const DISPLAY_FACE = Platform.OS === "ios" ? "BarlowSemiCondensed-SemiBold" : "BarlowSemiCondensed_600SemiBold";
export const DISPLAY_FONT = Platform.OS === "web" ? `${DISPLAY_FACE}, system-ui, sans-serif` : DISPLAY_FACE;

/** For amounts and countdowns, so that digits keep their place. */
export const { tabular } = StyleSheet.create({ tabular: { fontVariant: ["tabular-nums"] } });
export const pressedLook = { opacity: 0.65 } as const;

const LIGHT = {
    background: "#FAF4E8",
    surface: "#FFFFFF",
    surfaceVariant: "#F0E6D2",
    onSurface: "#0B2239",
    onSurfaceVariant: "#4A5B6C",
    outlineVariant: "#E0D5BE",
    outline: "#71808F",
    primary: "#0A4577",
    onPrimary: "#FFFFFF",
    primaryContainer: "#D9EBF7",
    onPrimaryContainer: "#06304F",
    band: "#08304F",
    onBand: "#FAF4E8",
    accent: "#C8430F",
    onAccent: "#FFFFFF",
    paid: "#11653F",
    paidContainer: "#DCF1E3",
    waiting: "#714B00",
    waitingContainer: "#FBE9BD",
    error: "#AE1F28",
    errorContainer: "#FBE0DE",
};

type Palette = typeof LIGHT;

const DARK: Palette = {
    background: "#071A2B",
    surface: "#0F2940",
    surfaceVariant: "#173651",
    onSurface: "#F3EDE0",
    onSurfaceVariant: "#A9BCCD",
    outlineVariant: "#24465F",
    outline: "#7791A7",
    primary: "#8CC8F5",
    onPrimary: "#06223A",
    primaryContainer: "#16476E",
    onPrimaryContainer: "#D9EBF7",
    band: "#0B3558",
    onBand: "#F3EDE0",
    accent: "#FF9560",
    onAccent: "#2B1000",
    paid: "#86DDAE",
    paidContainer: "#103A2B",
    waiting: "#F4CE73",
    waitingContainer: "#3D3010",
    error: "#FFB1AC",
    errorContainer: "#4C1A1D",
};

export interface AppTheme extends MD3Theme {
    colors: MD3Theme["colors"] & Palette;
    navigation: NavigationTheme;
}

type Typeface = MD3Theme["fonts"]["bodyLarge"];

function lettering(fontSize: number, lineHeight: number): Typeface {
    return { fontFamily: DISPLAY_FONT, fontWeight: "normal", letterSpacing: 0, fontSize, lineHeight };
}

function system(fontSize: number, lineHeight: number, fontWeight: "400" | "600"): Typeface {
    return { fontFamily: "System", fontWeight, letterSpacing: 0, fontSize, lineHeight };
}

// On the web, a style from a style sheet is a ready class, and any other is worked out again for each text drawn.
const ownFonts = StyleSheet.create({
    default: { fontFamily: "System", fontWeight: "400", letterSpacing: 0 },
    headlineLarge: lettering(32, 38),
    headlineSmall: lettering(24, 30),
    titleLarge: lettering(20, 26),
    titleMedium: system(16, 22, "600"),
    titleSmall: system(14, 20, "600"),
    labelLarge: system(14, 20, "600"),
    labelMedium: system(12, 16, "600"),
    bodyLarge: system(16, 22, "400"),
    bodyMedium: system(14, 20, "400"),
    bodySmall: system(12, 16, "400"),
});

function buildTheme(base: MD3Theme, navigationBase: NavigationTheme, palette: Palette, opposite: Palette): AppTheme {
    const { surface } = palette;
    return {
        ...base,
        fonts: { ...base.fonts, ...ownFonts },
        roundness: 2.5,
        colors: {
            ...base.colors,
            ...palette,
            onBackground: palette.onSurface,
            secondary: palette.primary,
            onSecondary: palette.onPrimary,
            secondaryContainer: palette.primaryContainer,
            onSecondaryContainer: palette.onPrimaryContainer,
            onError: palette.onPrimary,
            onErrorContainer: palette.error,
            inverseSurface: opposite.surface,
            inverseOnSurface: opposite.onSurface,
            inversePrimary: opposite.primary,
            backdrop: "rgba(7, 26, 43, 0.6)",
            elevation: {
                level0: "transparent",
                level1: surface,
                level2: surface,
                level3: surface,
                level4: surface,
                level5: surface,
            },
        },
        navigation: {
            ...navigationBase,
            colors: {
                primary: palette.primary,
                background: palette.background,
                card: surface,
                text: palette.onSurface,
                border: palette.outlineVariant,
                notification: palette.primary,
            },
        },
    };
}

export const lightTheme = buildTheme(MD3LightTheme, DefaultTheme, LIGHT, DARK);
export const darkTheme = buildTheme(MD3DarkTheme, DarkTheme, DARK, LIGHT);

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>();
}

export type Tone = "info" | "paid" | "waiting" | "error" | "neutral";

export function useTone(tone: Tone): { ink: string; tint: string } {
    const { colors } = useAppTheme();
    return {
        info: { ink: colors.onPrimaryContainer, tint: colors.primaryContainer },
        paid: { ink: colors.paid, tint: colors.paidContainer },
        waiting: { ink: colors.waiting, tint: colors.waitingContainer },
        error: { ink: colors.error, tint: colors.errorContainer },
        neutral: { ink: colors.onSurfaceVariant, tint: colors.surfaceVariant },
    }[tone];
}
