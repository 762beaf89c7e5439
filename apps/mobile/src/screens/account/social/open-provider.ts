import { SOCIAL_RETURN_URL } from "@boat-rental/core";
import { openAuthSessionAsync } from "expo-web-browser";
import type { OpenProvider } from "./provider-types";

export const openProvider: OpenProvider = async (start, onHandBack) => {
    const { url, secret } = await start("phone");
    const result = await openAuthSessionAsync(url, SOCIAL_RETURN_URL);
    if (result.type === "success") onHandBack(secret, Object.fromEntries(new URL(result.url).searchParams));
};
