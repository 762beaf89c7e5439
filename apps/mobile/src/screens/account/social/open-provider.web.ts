import type { ApiError } from "@boat-rental/api";
import { SOCIAL_RETURN_CHANNEL } from "@boat-rental/core";
import type { HandBack, OpenProvider } from "./provider-types";

const BLOCKED: ApiError = { status: null, code: "popup_blocked" };

let channel: BroadcastChannel | undefined;

// A provider's security headers can cut the tie between the two windows, which expo-web-browser relies on.
// A BroadcastChannel needs no tie, and reaches only pages of our own origin.
export const openProvider: OpenProvider = async (start, onHandBack) => {
    // Opened before the server is asked, since a browser blocks a window that comes long after the tap.
    const popup = window.open("", "_blank", "popup,width=480,height=680");
    if (!popup) throw BLOCKED;
    const { url, secret } = await start("web").catch((error: unknown) => {
        popup.close();
        throw error;
    });

    channel?.close();
    channel = new BroadcastChannel(SOCIAL_RETURN_CHANNEL);
    channel.addEventListener("message", ({ data }: MessageEvent<HandBack>) => onHandBack(secret, data), { once: true });
    popup.opener = null;
    popup.location.replace(url);
};
