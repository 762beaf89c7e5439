import { createHttpClient } from "@boat-rental/api";
import { createAppStore } from "@boat-rental/redux";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { API_URL } from "../config";

export const { store, persistor } = createAppStore({ http: createHttpClient(API_URL), storage: AsyncStorage });
