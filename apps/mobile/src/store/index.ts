import { createHttpClient } from "@boat-rental/api";
import { createAppStore } from "@boat-rental/redux";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { API_URL } from "../config";

export const { store, persistor } = createAppStore({ http: createHttpClient(API_URL), storage: AsyncStorage });

/** Resolves once the store holds what the device had saved. */
export const whenRestored = new Promise<void>((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
});
