import { toApiError, type Upload } from "@boat-rental/api";
import { MAX_FILE_BYTES, MAX_PICTURE_PIXELS, PICTURE_SIDE } from "@boat-rental/core";
import {
    draftFileAdded,
    draftFileChanged,
    fleetApi,
    selectDraft,
    type AppDispatch,
    type DraftFile,
    type FileSlot,
    type PickedFile,
    type RootState,
} from "@boat-rental/redux";
import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { formPartOf } from "./device-files";

const THIS_RUN = randomUUID();
const pickedInThisRun = new Set<string>();

/** A server that asks for a pause is tried this often before the owner is asked to retry. */
const MAX_TRIES = 30;

/** Sending these again would end the same way. */
const FINAL_ERRORS = [
    "file_empty",
    "file_damaged",
    "file_too_large",
    "file_too_heavy",
    "pdf_needs_password",
    "too_many_pixels",
    "not_a_photo",
    "not_a_document",
    "file_lost",
];

export function isSending(file: DraftFile): boolean {
    return file.sentIn === THIS_RUN;
}

/** Why a file is neither stored nor on its way. */
export function errorOf(file: DraftFile): string | undefined {
    return file.upload || isSending(file) ? undefined : (file.error ?? "upload_interrupted");
}

export function canRetry(file: DraftFile): boolean {
    const error = errorOf(file);
    return Boolean(error && file.picked && !FINAL_ERRORS.includes(error));
}

async function compress(uri: string): Promise<string> {
    const original = await ImageManipulator.manipulate(uri).renderAsync();
    const longSide = original.width > original.height ? "width" : "height";
    const image =
        original[longSide] > PICTURE_SIDE
            ? await ImageManipulator.manipulate(original)
                  .resize({ [longSide]: PICTURE_SIDE })
                  .renderAsync()
            : original;
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}

type Send = (body: FormData) => Promise<Upload>;

async function sendPatiently(send: Send, body: FormData, isWanted: () => boolean): Promise<Upload> {
    for (let tries = 1; ; tries += 1) {
        try {
            return await send(body);
        } catch (error) {
            const { retryAfterSeconds } = toApiError(error);
            if (retryAfterSeconds === undefined || tries === MAX_TRIES) throw error;
            await new Promise((resolve) => setTimeout(resolve, retryAfterSeconds * 1000));
            if (!isWanted()) throw error;
        }
    }
}

async function store(slot: FileSlot, picked: PickedFile, send: Send): Promise<Pick<DraftFile, "upload" | "error">> {
    const { uri, mimeType = "", bytes = 0, pixels = 0 } = picked;
    if (bytes > MAX_FILE_BYTES) return { error: "file_too_large" };
    if (pixels > MAX_PICTURE_PIXELS) return { error: "too_many_pixels" };

    // The server cannot decode HEIC. What the device cannot decode goes as it is, for the server to say why.
    const isCompressed = slot === "photo" || /^image\/hei[cf]/.test(mimeType);
    const part = await formPartOf(isCompressed ? await compress(uri).catch(() => uri) : uri, pickedInThisRun.has(uri));
    if (!part) return { error: "file_lost" };

    const body = new FormData();
    body.append("file", part);
    return { upload: await send(body) };
}

let queue = Promise.resolve();

/** Files go one at a time, which bounds the memory that decoding takes, and go on after the wizard is left. */
export function sendDraftFile(draftId: string, { key, slot, picked }: DraftFile) {
    return (dispatch: AppDispatch, getState: () => RootState): void => {
        if (!picked) return;
        const report = (state: Partial<DraftFile>): void =>
            void dispatch(draftFileChanged({ draftId, file: { key, slot, picked, ...state } }));

        const isWanted = (): boolean =>
            Boolean(selectDraft(getState(), draftId)?.files.some((file) => file.key === key));
        const kind = slot === "photo" ? "photos" : "documents";
        const sendOnce: Send = (body) =>
            dispatch(fleetApi.endpoints.sendFile.initiate({ kind, body }, { track: false })).unwrap();
        const send: Send = (body) => sendPatiently(sendOnce, body, isWanted);

        report({ sentIn: THIS_RUN });
        queue = queue.then(async () => {
            if (isWanted())
                report(await store(slot, picked, send).catch((error) => ({ error: toApiError(error).code })));
        });
    };
}

export function addPickedFile(draftId: string, slot: FileSlot, picked: PickedFile) {
    return (dispatch: AppDispatch): void => {
        const file = { key: randomUUID(), slot, picked };
        pickedInThisRun.add(picked.uri);
        dispatch(draftFileAdded({ draftId, file }));
        dispatch(sendDraftFile(draftId, file));
    };
}
