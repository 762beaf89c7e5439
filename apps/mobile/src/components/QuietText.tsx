import type { ComponentProps, ReactElement } from "react";
import { Text } from "react-native-paper";
import { useAppTheme } from "../theme";

/** Secondary text. */
export function QuietText({ style, ...props }: ComponentProps<typeof Text>): ReactElement {
    const { colors } = useAppTheme();
    return <Text variant="bodyMedium" {...props} style={[{ color: colors.onSurfaceVariant }, style]} />;
}
