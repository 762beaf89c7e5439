import { draftFileAdded, draftStepChanged, NEW_VESSEL } from "@boat-rental/redux";
import { act, screen, userEvent } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import * as picker from "expo-image-picker";
import { Linking } from "react-native";
import { Refusal, renderScreen } from "../../../testing/render";
import { VesselWizardScreen } from "./VesselWizardScreen";

jest.mock("expo-image-picker", () => ({
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false })),
    launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
// As in Expo Go on Android, where the document picker's folder is out of this library's sight.
jest.mock("expo-file-system", () => ({
    File: jest.fn((uri) => ({ exists: !uri.includes("/DocumentPicker/") })),
}));
jest.mock("expo-image-manipulator", () => {
    const editing = (width, height) => ({
        resize: (size) => editing(size.width ?? "auto", size.height ?? "auto"),
        renderAsync: async () => ({
            width,
            height,
            saveAsync: async ({ format }) => ({ uri: `file:///${width}x${height}.${format}` }),
        }),
    });
    return { SaveFormat: { JPEG: "jpeg" }, ImageManipulator: { manipulate: () => editing(3000, 4000) } };
});

const press = (name) => userEvent.press(screen.getByRole("button", { name }));
const UPLOAD = { id: "photo-1", url: "https://example.com/photo-1", mediaType: "image/jpeg" };

async function openAt(step, reply = () => UPLOAD) {
    const app = await renderScreen(VesselWizardScreen, {
        replies: { "POST /uploads/photos": reply, "POST /uploads/documents": reply },
    });
    await act(() => app.store.dispatch(draftStepChanged({ draftId: NEW_VESSEL, step })));
    return app;
}

test("denied access to the camera shows a message and a link to settings", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockClear().mockResolvedValue();
    await openAt(1);
    await press("Camera");
    expect(await screen.findByText("Allow access to the camera to take a photo.")).toBeOnTheScreen();
    await press("Open settings");
    expect(openSettings).toHaveBeenCalledTimes(1);
});

test("the gallery needs no permission, and its photo is shrunk and sent as a JPEG, unless it is over 100 megapixels", async () => {
    picker.launchImageLibraryAsync.mockResolvedValueOnce({
        assets: [
            { uri: "file:///panorama.jpg", width: 20_000, height: 6000 },
            { uri: "file:///boat.heic", mimeType: "image/heic", width: 3000, height: 4000 },
        ],
    });
    const append = jest.spyOn(FormData.prototype, "append");
    await openAt(1);
    await press("Gallery");
    expect(await screen.findByText("Sent")).toBeOnTheScreen();
    expect(screen.getByText("This picture is over 100 megapixels.")).toBeOnTheScreen();
    expect(append.mock.calls).toMatchObject([["file", { uri: "file:///autox2048.jpeg" }]]);
});

test("an upload that closing the app cut short can be retried", async () => {
    const { store } = await openAt(1);
    const file = { key: "1", slot: "photo", picked: { uri: "file:///boat.jpg" }, sentIn: "an earlier run" };
    await act(() => store.dispatch(draftFileAdded({ draftId: NEW_VESSEL, file })));
    expect(screen.getByText("Sending was interrupted.")).toBeOnTheScreen();
    await press("Retry");
    expect(await screen.findByText("Sent")).toBeOnTheScreen();
});

test("a start that runs past 05:00 is refused beside its field, until a shorter duration mends it", async () => {
    await openAt(4);
    await userEvent.paste(screen.getByLabelText("Duration in hours"), "6");
    await userEvent.paste(screen.getByLabelText("Start times"), "23h30");
    await press("Next");
    expect(await screen.findByText(/ends by 05:00 the next day/)).toBeOnTheScreen();
    expect(screen.getByText(/Step 5 of 6/)).toBeOnTheScreen();

    await userEvent.paste(screen.getByLabelText("Duration in hours"), "4");
    expect(await screen.findByText("23:30, Brasília time")).toBeOnTheScreen();
    expect(screen.queryByText(/ends by 05:00 the next day/)).toBeNull();
});

describe("a document", () => {
    const PICKED = { uri: "file:///cache/DocumentPicker/1.pdf", name: "seguro.pdf", mimeType: "application/pdf" };

    async function pickDocument(reply) {
        getDocumentAsync.mockResolvedValueOnce({ assets: [PICKED] });
        const app = await openAt(2, reply);
        await userEvent.press(screen.getAllByRole("button", { name: "File" })[0]);
        return app;
    }

    test("that was just picked is sent, though the device will not say that it exists", async () => {
        await pickDocument();
        expect(await screen.findByText("Sent")).toBeOnTheScreen();
    });

    test("from an earlier run that is gone is asked for again", async () => {
        const { store } = await openAt(2);
        const file = { key: "1", slot: "insurance", picked: { uri: "file:///cache/DocumentPicker/0.pdf" } };
        await act(() => store.dispatch(draftFileAdded({ draftId: NEW_VESSEL, file })));
        await press("Retry");
        expect(await screen.findByText(/Choose it again/)).toBeOnTheScreen();
    });

    test("waits out a busy server by itself", async () => {
        const busy = new Refusal(503, { code: "busy", retryAfterSeconds: 2 });
        const reply = jest
            .fn(() => UPLOAD)
            .mockReturnValueOnce(busy)
            .mockReturnValueOnce(busy);
        await pickDocument(reply);
        await act(() => jest.advanceTimersByTimeAsync(2500));
        expect(screen.getByText("Sending")).toBeOnTheScreen();
        expect(reply).toHaveBeenCalledTimes(2);
        await act(() => jest.advanceTimersByTimeAsync(2000));
        expect(screen.getByText("Sent")).toBeOnTheScreen();
    });

    test.each([
        [503, "busy", /very busy/, true],
        [500, "server_error", /went wrong on our side/, true],
        [409, "storage_quota", /limit of files/, true],
        [422, "pdf_needs_password", /asks for a password/, false],
        [422, "file_too_heavy", /too much to open/, false],
    ])("that keeps getting %i %s is told the cause", async (status, code, cause, offersRetry) => {
        await pickDocument(() => new Refusal(status, { code, retryAfterSeconds: code === "busy" ? 2 : undefined }));
        await act(() => jest.advanceTimersByTimeAsync(60_000));
        expect(screen.getByText(cause)).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: "Retry" }) !== null).toBe(offersRetry);
    });
});
