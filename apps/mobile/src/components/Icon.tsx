import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { useAppTheme } from "../theme";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IconProps {
    name: IconName;
    size?: number;
    color?: string;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View aria-hidden style={{ width: size, height: size, justifyContent: "center" }}>
            <MaterialCommunityIcons name={name} size={size} color={color ?? colors.onSurfaceVariant} />
        </View>
    );
}
