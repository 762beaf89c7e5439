import { Linking } from "react-native";

/** A browser has its own ways to save or send a picture, once it shows one. */
export async function sharePicture(url: string): Promise<void> {
    await Linking.openURL(url);
}
