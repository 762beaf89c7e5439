import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { useNotify } from "../components/SnackbarHost";

export interface Sharing {
    copy: (text: string) => Promise<void>;
    /** Opens the system's share sheet, or copies where there is none, as in most desktop browsers. */
    share: (text: string) => Promise<void>;
}

export function useShare(): Sharing {
    const { t } = useTranslation();
    const notify = useNotify();

    const copy = async (text: string): Promise<void> => {
        const copied = await setStringAsync(text).catch(() => false);
        notify(t(copied ? "common.copied" : "common.copyFailed"));
    };

    const share = async (message: string): Promise<void> => {
        try {
            await Share.share({ message });
        } catch (error) {
            const wasDismissed = error instanceof Error && error.name === "AbortError";
            if (!wasDismissed) await copy(message);
        }
    };

    return { copy, share };
}
