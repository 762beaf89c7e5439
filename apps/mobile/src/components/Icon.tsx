import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { useAppTheme } from "../theme";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IconProps {
    name: IconName;
    size?: number;
    color?: string;
}

/**
 * Always decoration: the words beside it, or its button's label, carry the meaning. It is one letter of the font that
 * `prepareFonts` loads, since the set's own component costs each icon a view, a state and a second draw.
 */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Text
            aria-hidden
            allowFontScaling={false}
            style={[
                styles.glyph,
                {
                    width: size,
                    height: size,
                    fontSize: size,
                    lineHeight: size,
                    color: color ?? colors.onSurfaceVariant,
                },
            ]}
        >
            {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
        </Text>
    );
}

const styles = StyleSheet.create({
    glyph: {
        fontFamily: MaterialCommunityIcons.getFontFamily(),
        fontWeight: "normal",
        flexShrink: 0,
        userSelect: "none",
    },
});
