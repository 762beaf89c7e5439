import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/**
 * What a FormData takes for a file on the device, or null when the file is gone. One that was just picked is taken on
 * trust: in Expo Go on Android the document picker copies it outside the folders that `exists` is allowed to see.
 */
export async function formPartOf(uri: string, isJustPicked: boolean): Promise<Blob | null> {
    // React Native reads the file by its address while it sends.
    const part = { uri, name: "file", type: "application/octet-stream" };
    return isJustPicked || new File(uri).exists ? (part as unknown as Blob) : null;
}

/** Hands a file to the app that the user picks. It replaces the last of that name, so few copies linger. */
export async function openOutside(bytes: ArrayBuffer, name: string, mimeType: string): Promise<void> {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType });
}
