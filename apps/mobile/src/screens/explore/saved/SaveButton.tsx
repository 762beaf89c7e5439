import {
    boatDropped,
    boatShortlisted,
    MAX_SHORTLISTED,
    selectShortlist,
    useAppDispatch,
    useAppSelector,
} from "@boat-rental/redux";
import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "../../../components/Icon";
import { useNotify } from "../../../components/SnackbarHost";
import { pressedLook, TOUCH_TARGET, useAppTheme } from "../../../theme";
import { placeOf, type BoatFacts } from "../pitch";

interface SaveButtonProps {
    vessel: BoatFacts;
    itineraryId?: string;
    t: TFunction;
    /** Gives the heart a ground of its own. */
    onPicture?: boolean;
    style?: StyleProp<ViewStyle>;
}

const Heart = memo(function Heart({ filled, onPicture }: { filled: boolean; onPicture?: boolean }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={onPicture && [styles.ground, { backgroundColor: colors.surface }]}>
            <Icon name={filled ? "heart" : "heart-outline"} size={onPicture ? 20 : 24} color={colors.primary} />
        </View>
    );
});

export function SaveButton({ vessel, itineraryId, t, onPicture, style }: SaveButtonProps): ReactElement {
    const dispatch = useAppDispatch();
    const notify = useNotify();
    const shortlist = useAppSelector(selectShortlist);
    const { id, name, coverUrl } = vessel;
    const isSaved = shortlist.some((boat) => boat.id === id);

    const toggle = (): void => {
        if (isSaved) dispatch(boatDropped(id));
        else if (shortlist.length >= MAX_SHORTLISTED) notify(t("savedBoats.full", { most: MAX_SHORTLISTED }));
        else dispatch(boatShortlisted({ id, name, coverUrl, itineraryId, place: placeOf(vessel) }));
    };

    return (
        <Pressable
            role="checkbox"
            aria-checked={isSaved}
            aria-label={t("savedBoats.save", { name })}
            onPress={toggle}
            style={({ pressed }) => [styles.target, style, pressed && pressedLook]}
        >
            <Heart filled={isSaved} onPicture={onPicture} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
    ground: { padding: 6, borderRadius: 16 },
});
