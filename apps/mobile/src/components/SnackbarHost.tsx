import { createContext, useCallback, useContext, useState, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

type Notify = (message: string) => void;

const NotifyContext = createContext<Notify>(() => {});
const SHOWN_FOR_MS = 4000;

/** Shows a passing message. What the user must act on belongs in a Notice instead. */
export function useNotify(): Notify {
    return useContext(NotifyContext);
}

export function SnackbarHost({ children }: PropsWithChildren): ReactElement {
    const [shown, setShown] = useState<{ text: string; serial: number } | null>(null);
    const notify = useCallback<Notify>((text) => setShown((last) => ({ text, serial: (last?.serial ?? 0) + 1 })), []);

    return (
        <NotifyContext value={notify}>
            {children}
            {shown && (
                <Snackbar
                    key={shown.serial}
                    visible
                    duration={SHOWN_FOR_MS}
                    elevation={0}
                    onDismiss={() => setShown(null)}
                    wrapperStyle={styles.aboveBars}
                >
                    {shown.text}
                </Snackbar>
            )}
        </NotifyContext>
    );
}

const styles = StyleSheet.create({ aboveBars: { bottom: 80 } });
