import { MAX_FRIEND_LIST_LENGTH, readFriendList } from "@boat-rental/core";
import { getStringAsync } from "expo-clipboard";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { FieldMessage } from "../../../components/form/FieldMessage";
import { TextField } from "../../../components/form/TextField";
import { QuietText } from "../../../components/QuietText";
import { Sheet } from "../../../components/Sheet";

interface PasteListSheetProps {
    /** Why the group cannot take these names, in words. */
    refusalOf: (names: string[]) => string | undefined;
    onUse: (names: string[]) => void;
    onDismiss: () => void;
}

const namesIn = (text: string): string[] => (text.length > MAX_FRIEND_LIST_LENGTH ? [] : readFriendList(text));

/** Shows the names that it read before they become shares. */
export function PasteListSheet({ refusalOf, onUse, onDismiss }: PasteListSheetProps): ReactElement {
    const { t } = useTranslation();
    const [text, setText] = useState("");
    const names = namesIn(text);
    const refusal = text.length > MAX_FRIEND_LIST_LENGTH ? t("errors.too_long") : refusalOf(names);

    useEffect(() => {
        // Where the clipboard may not be read, the field takes an ordinary paste.
        getStringAsync().then(
            (copied) => setText((typed) => typed || (namesIn(copied).length > 1 ? copied : "")),
            () => {}
        );
    }, []);

    const footer = (
        <>
            <FieldMessage error={refusal} />
            <Button
                kind="main"
                label={names.length > 0 ? t("roster.useNames", { count: names.length }) : t("roster.noNames")}
                disabled={names.length === 0 || refusal !== undefined}
                onPress={() => onUse(names)}
            />
        </>
    );

    return (
        <Sheet visible title={t("roster.paste")} onDismiss={onDismiss} footer={footer}>
            <TextField
                multiline
                numberOfLines={6}
                label={t("roster.list")}
                hint={t("roster.listHint")}
                value={text}
                onChangeText={setText}
                autoCapitalize="words"
                autoCorrect={false}
            />
            {names.length > 0 && <QuietText>{names.join(" · ")}</QuietText>}
        </Sheet>
    );
}
