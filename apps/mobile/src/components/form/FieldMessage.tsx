import type { ReactElement } from "react";
import { Text } from "react-native-paper";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAppTheme } from "../../theme";
import { QuietText } from "../QuietText";

interface FieldMessageProps {
    id?: string;
    error?: string;
    hint?: string;
}

/** The line under a field: its error if it has one, otherwise its hint. */
export function FieldMessage({ id, error, hint }: FieldMessageProps): ReactElement | null {
    const { colors } = useAppTheme();
    useAnnouncement(error);
    if (!error) return hint ? <QuietText id={id}>{hint}</QuietText> : null;
    return (
        <Text id={id} role="alert" aria-live="polite" variant="bodyMedium" style={{ color: colors.error }}>
            {error}
        </Text>
    );
}
