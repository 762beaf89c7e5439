import { StyleSheet } from "react-native";
import { radius, space, tabular, useAppTheme, type AppTheme } from "../../../theme";

function createStyles({ colors, fonts }: AppTheme) {
    const ink = { color: colors.onSurface };
    const quiet = { color: colors.onSurfaceVariant };
    const tag = {
        ...fonts.labelMedium,
        position: "absolute",
        start: space.lg + space.md,
        maxWidth: "75%",
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: 6,
        overflow: "hidden",
    } as const;

    return StyleSheet.create({
        tile: { paddingBottom: space.xl },
        rounded: { marginHorizontal: space.lg, borderRadius: radius.panel },
        grand: { aspectRatio: 4 / 3 },
        words: { gap: 2, paddingTop: space.sm, paddingHorizontal: space.lg },
        line: { flexDirection: "row", alignItems: "baseline", gap: space.md },
        fill: { flex: 1 },
        name: { ...fonts.titleLarge, ...ink },
        lineName: { ...fonts.titleLarge, ...ink, flex: 1 },
        grandName: { ...fonts.headlineSmall, ...ink, flex: 1 },
        price: { ...fonts.titleLarge, ...ink, ...tabular },
        lineBody: { ...fonts.bodyMedium, ...ink, flex: 1 },
        lineQuiet: { ...fonts.bodyMedium, ...quiet, flex: 1 },
        rowBody: { ...fonts.bodyMedium, ...ink, flexGrow: 1, paddingTop: 2 },
        quiet: { ...fonts.bodyMedium, ...quiet },
        small: { ...fonts.bodySmall, ...quiet },
        reason: { ...fonts.titleSmall, color: colors.primary },
        good: { ...fonts.titleSmall, color: colors.paid },
        placeTag: { ...tag, top: space.md, color: colors.onBand, backgroundColor: colors.band },
        heart: { position: "absolute", top: space.xs, end: space.lg + space.xs },
        row: {
            marginHorizontal: space.lg,
            paddingVertical: space.md,
            gap: space.xs,
            borderTopWidth: 1,
            borderColor: colors.outlineVariant,
        },
        rowHead: { flexDirection: "row", gap: space.md },
        rowPicture: { width: "44%", aspectRatio: 4 / 3, alignSelf: "flex-start", borderRadius: radius.control },
        rowHeart: { position: "absolute", top: space.md, start: space.lg },
    });
}

export type TileStyles = ReturnType<typeof createStyles>;

const byPalette = new WeakMap<AppTheme["colors"], TileStyles>();

/** Whole styles, made once for each theme. Rows are redrawn on every scroll, and styles put together there cost most. */
export function useTileStyles(): TileStyles {
    const theme = useAppTheme();
    const styles = byPalette.get(theme.colors) ?? createStyles(theme);
    byPalette.set(theme.colors, styles);
    return styles;
}
