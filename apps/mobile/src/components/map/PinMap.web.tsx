import type { PinMapProps } from "./map-types";

/** react-native-maps has no web build. */
export const HAS_MAP: boolean = false;

export function PinMap(_props: PinMapProps): null {
    return null;
}
