import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, useWindowDimensions, View } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { QuietText } from "../../../components/QuietText";
import { radius, space, TOUCH_TARGET, useAppTheme } from "../../../theme";
import { isTooLong } from "./roster";

export interface NameCell {
    key: string | number;
    label: string;
    /** Says whose share it is while it has no name. */
    title: string;
    removable: boolean;
    autoFocus?: boolean;
}

interface NameGridProps {
    /** The first is the organiser's. */
    cells: NameCell[];
    onRename: (index: number, label: string) => void;
    onRemove: (index: number) => void;
}

const MIN_CELL_WIDTH = 160;

/** Two names to a row where they fit, so that twenty take one screen. */
export function NameGrid({ cells, onRename, onRemove }: NameGridProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { width, fontScale } = useWindowDimensions();
    const inputs = useRef<(TextInput | null)[]>([]);
    const fitsTwo = width - 2 * space.lg >= 2 * MIN_CELL_WIDTH * fontScale;

    return (
        <View style={styles.grid}>
            {cells.map(({ key, label, title, removable, autoFocus }, index) => {
                const isLast = index === cells.length - 1;
                return (
                    <View
                        key={key}
                        style={[
                            styles.cell,
                            { width: fitsTwo ? "49%" : "100%", backgroundColor: colors.surface },
                            { borderColor: isTooLong(label) ? colors.error : colors.outline },
                        ]}
                    >
                        <TextInput
                            ref={(input) => void (inputs.current[index] = input)}
                            aria-label={title}
                            aria-invalid={isTooLong(label)}
                            placeholder={title}
                            placeholderTextColor={colors.onSurfaceVariant}
                            value={label}
                            onChangeText={(typed) => onRename(index, typed)}
                            autoFocus={autoFocus}
                            autoCapitalize="words"
                            autoComplete="off"
                            autoCorrect={false}
                            enterKeyHint={isLast ? "done" : "next"}
                            submitBehavior={isLast ? undefined : "submit"}
                            onSubmitEditing={() => inputs.current[index + 1]?.focus()}
                            style={[styles.input, { color: colors.onSurface }]}
                        />
                        {index === 0 && <QuietText style={styles.own}>{t("roster.you")}</QuietText>}
                        {removable && (
                            <IconButton
                                icon="close"
                                label={t("roster.remove", { name: label || title })}
                                onPress={() => onRemove(index)}
                            />
                        )}
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: space.sm },
    cell: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: radius.control },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET,
        paddingStart: space.md,
        borderRadius: radius.control,
        fontSize: 16,
    },
    own: { paddingHorizontal: space.md },
});
