import { SOCIAL_RETURN_URL } from "@boat-rental/core";
import { openAuthSessionAsync } from "expo-web-browser";
import type { OpenProvider } from "./provider-types";

export const openProvider: OpenProvider = async (start, onHandBack) => {
    const { url, secret } = await start("phone");
    // On iOS this keeps the provider from remembering the person for whoever signs in next.
    const result = await openAuthSessionAsync(url, SOCIAL_RETURN_URL, { preferEphemeralSession: true });
    if (result.type === "success") onHandBack(secret, Object.fromEntries(new URL(result.url).searchParams));
};
