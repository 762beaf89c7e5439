import { useSyncExternalStore, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

/** Longer than the gap in a double tap, and shorter than it takes to read a screen. */
const SHIELD_MS = 400;

const listeners = new Set<() => void>();
let lowering: ReturnType<typeof setTimeout> | undefined;

function setLowering(timer: typeof lowering): void {
    clearTimeout(lowering);
    lowering = timer;
    listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

/** Call it when something new comes under the finger: the second half of a double tap was not meant for that. */
export function raiseTapShield(): void {
    setLowering(setTimeout(() => setLowering(undefined), SHIELD_MS));
}

/** While raised, it takes the taps of all that was drawn before it in its parent. */
export function TapShield(): ReactElement | null {
    const isRaised = useSyncExternalStore(subscribe, () => lowering !== undefined);
    return isRaised ? <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
