import { draftFileAdded, draftStepChanged, NEW_VESSEL } from "@boat-rental/redux";
import { act, screen, userEvent } from "@testing-library/react-native";
import * as picker from "expo-image-picker";
import { Linking } from "react-native";
import { renderScreen } from "../../../testing/render";
import { VesselWizardScreen } from "./VesselWizardScreen";

jest.mock("expo-image-picker", () => ({
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: false })),
    launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({
    File: class {
        exists = true;
    },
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

async function openAt(step) {
    const app = await renderScreen(VesselWizardScreen, { replies: { "POST /uploads/photos": UPLOAD } });
    await act(() => app.store.dispatch(draftStepChanged({ draftId: NEW_VESSEL, step })));
    return app;
}

test.each([
    ["Camera", "Allow access to the camera to take a photo."],
    ["Gallery", "Allow access to your photos to choose one."],
])("denied access to the %s shows a message and a link to settings", async (source, message) => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockClear().mockResolvedValue();
    await openAt(1);
    await press(source);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    await press("Open settings");
    expect(openSettings).toHaveBeenCalledTimes(1);
});

test("a photo is shrunk on its longer side and sent as a JPEG, unless it is over 100 megapixels", async () => {
    picker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: true });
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

test("a start that runs past 05:00 is refused beside its field", async () => {
    await openAt(4);
    await userEvent.paste(screen.getByLabelText("Duration in hours"), "6");
    await userEvent.paste(screen.getByLabelText("Start times"), "23h30");
    await press("Next");
    expect(await screen.findByText(/ends by 05:00 the next day/)).toBeOnTheScreen();
    expect(screen.getByText(/Step 5 of 6/)).toBeOnTheScreen();
});
