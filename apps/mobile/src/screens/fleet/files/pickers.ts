import type { PickedFile } from "@boat-rental/redux";
import { getDocumentAsync } from "expo-document-picker";
import {
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
    type ImagePickerResult,
} from "expo-image-picker";

/** The files that were chosen, which may be none, or the code of why none could be. */
export type Picking = PickedFile[] | "camera_denied" | "camera_unavailable" | "not_a_photo" | "file_lost";

function picturesOf({ assets }: ImagePickerResult): PickedFile[] {
    return (assets ?? []).map(({ uri, fileName, mimeType, fileSize, width, height }) => ({
        uri,
        name: fileName ?? undefined,
        mimeType,
        bytes: fileSize,
        pixels: width * height,
    }));
}

export async function takePicture(): Promise<Picking> {
    if (!(await requestCameraPermissionsAsync()).granted) return "camera_denied";
    return launchCameraAsync({ quality: 0.8 }).then(picturesOf, () => "camera_unavailable");
}

/** The system's picker hands over only what was chosen, so it needs no permission. */
export function choosePictures(most: number): Promise<Picking> {
    const options = { allowsMultipleSelection: most > 1, selectionLimit: most, orderedSelection: true };
    // On the web, the picker itself turns down what is not a picture.
    return launchImageLibraryAsync(options).then(picturesOf, () => "not_a_photo");
}

export function chooseDocument(): Promise<Picking> {
    return getDocumentAsync({ type: ["application/pdf", "image/*"], base64: false }).then(
        ({ assets }) => (assets ?? []).map(({ uri, name, mimeType, size }) => ({ uri, name, mimeType, bytes: size })),
        () => "file_lost"
    );
}
