import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { space } from "../theme";
import { QuietText } from "./QuietText";

interface SectionProps {
    title: string;
    hint?: string;
    children: ReactNode;
}

export function Section({ title, hint, children }: SectionProps): ReactElement {
    return (
        <View style={{ gap: space.md }}>
            <View>
                <Text role="heading" aria-level={2} variant="titleLarge">
                    {title}
                </Text>
                {hint ? <QuietText>{hint}</QuietText> : null}
            </View>
            {children}
        </View>
    );
}
