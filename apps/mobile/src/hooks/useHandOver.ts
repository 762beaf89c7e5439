import { Linking } from "react-native";
import { useNotify } from "../components/SnackbarHost";

/** Hands an address to the device's own app for it, and says `noAppText` when there is none. */
export function useHandOver(noAppText: string): (url: string) => void {
    const notify = useNotify();
    return (url) => void Linking.openURL(url).catch(() => notify(noAppText));
}
