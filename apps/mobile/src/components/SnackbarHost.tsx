import { useIsFocused } from "@react-navigation/native";
import {
    createContext,
    useCallback,
    useContext,
    useEffect,
    useState,
    type PropsWithChildren,
    type ReactElement,
} from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { radius, space, useAppTheme } from "../theme";

type Notify = (message: string) => void;

const NotifyContext = createContext<Notify>(() => {});
const MessageContext = createContext<string | undefined>(undefined);
const SHOWN_FOR_MS = 4000;

/** Shows a passing message. What the user must act on belongs in a Notice instead. */
export function useNotify(): Notify {
    return useContext(NotifyContext);
}

/** Holds the message, so that it outlives the screen that sent it. */
export function SnackbarHost({ children }: PropsWithChildren): ReactElement {
    const [shown, setShown] = useState<{ text: string }>();
    const notify = useCallback<Notify>((text) => setShown({ text }), []);

    useAnnouncement(shown?.text);
    useEffect(() => {
        const timer = shown && setTimeout(() => setShown(undefined), SHOWN_FOR_MS);
        return () => clearTimeout(timer);
    }, [shown]);

    return (
        <NotifyContext value={notify}>
            <MessageContext value={shown?.text}>{children}</MessageContext>
        </NotifyContext>
    );
}

/** The screen in front draws the message over what lies above this, clear of its footer, tab bar and keyboard. */
export function Snackbar(): ReactElement | null {
    const { colors } = useAppTheme();
    const message = useContext(MessageContext);
    if (!useIsFocused() || !message) return null;
    return (
        <View style={styles.anchor}>
            <View role="alert" aria-live="polite" style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
                <Text variant="bodyMedium" style={{ color: colors.inverseOnSurface }}>
                    {message}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    anchor: { pointerEvents: "none" },
    bar: {
        position: "absolute",
        bottom: space.sm,
        left: space.lg,
        right: space.lg,
        padding: space.lg,
        borderRadius: radius.control,
    },
});
