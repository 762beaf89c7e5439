import { StyleSheet } from "react-native";
import { space } from "../../theme";

export const layout = StyleSheet.create({
    fill: { flex: 1 },
    stack: { gap: space.lg },
    lines: { gap: space.xs },
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    /** Its children share a line, and wrap when they do not fit. */
    spread: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        gap: space.sm,
    },
    wrap: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    /** Keeps what is below a changing hint from moving under the finger. */
    twoLines: { minHeight: 40 },
    grow: { flexGrow: 1 },
});
