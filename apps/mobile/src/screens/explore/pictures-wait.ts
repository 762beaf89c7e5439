import { createContext } from "react";

/** While true, the pictures inside that the device has not loaded before are not asked for. */
export const PicturesWait = createContext(false);
