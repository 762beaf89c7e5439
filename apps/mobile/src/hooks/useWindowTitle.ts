import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { Platform } from "react-native";

/** Names the browser's tab after the screen in front. As a screen's option, a title would draw the navigator again. */
export function useWindowTitle(title: string): void {
    useFocusEffect(
        useCallback(() => {
            if (Platform.OS === "web") document.title = `${title} · A Bordo`;
        }, [title])
    );
}
