import { Platform } from "react-native";

/** The web build is served by the API itself, so it needs no setting. */
export const API_URL: string = (
    process.env.EXPO_PUBLIC_API_URL || (Platform.OS === "web" ? window.location.origin : "http://localhost:8080")
).replace(/\/$/, "");
