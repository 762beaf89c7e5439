import type { ReactElement, ReactNode } from "react";
import { Pressable } from "react-native";
import { Text } from "react-native-paper";
import { Panel } from "../../../components/Panel";
import { pressedLook } from "../../../theme";

export function LinkCard({ onPress, children }: { onPress: () => void; children: ReactNode }): ReactElement {
    return (
        <Pressable role="button" onPress={onPress} style={({ pressed }) => pressed && pressedLook}>
            <Panel>{children}</Panel>
        </Pressable>
    );
}

/** Lines that staff may copy into the bank's site. Empty ones are left out. */
export function Facts({ lines }: { lines: (string | false | null | undefined)[] }): ReactElement {
    return (
        <Text selectable variant="bodyMedium">
            {lines.filter(Boolean).join("\n")}
        </Text>
    );
}
