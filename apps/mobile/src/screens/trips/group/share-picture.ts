import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** expo-sharing takes only local files. */
export async function sharePicture(url: string): Promise<void> {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, "a-bordo-qr.png"), { idempotent: true });
    await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
}
