import { draftFileAdded, useAppDispatch, type DraftFile, type FileSlot } from "@boat-rental/redux";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { useErrorText } from "../../../hooks/useErrorText";
import { chooseDocument, choosePictures, takePicture, type Picking } from "../files/pickers";
import { sendDraftFile } from "../files/upload";
import { layout } from "../layout";

interface FilePickerProps {
    draftId: string;
    slot: FileSlot;
    /** How many more files fit. */
    room: number;
}

/** The ways to add a file, and why the last one did not work. */
export function FilePicker({ draftId, slot, room }: FilePickerProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const errorText = useErrorText();
    const [problem, setProblem] = useState<string | null>(null);

    const add = async (pick: () => Promise<Picking>): Promise<void> => {
        const picking = room > 0 ? await pick() : "too_many_photos";
        if (typeof picking === "string") return setProblem(picking);
        setProblem(picking.length > room ? "too_many_photos" : null);
        for (const picked of picking.slice(0, room)) {
            const file: DraftFile = { key: randomUUID(), slot, picked };
            dispatch(draftFileAdded({ draftId, file }));
            dispatch(sendDraftFile(draftId, file));
        }
    };

    const sources = [
        ...(slot === "photo" ? [] : [{ name: "file", pick: chooseDocument } as const]),
        { name: "gallery", pick: () => choosePictures(room) },
        { name: "camera", pick: takePicture },
    ] as const;

    return (
        <>
            <View style={layout.spread}>
                {sources.map(({ name, pick }) => (
                    <Button
                        key={name}
                        kind="tonal"
                        label={t(`wizard.files.${name}`)}
                        onPress={() => add(pick)}
                        style={layout.grow}
                    />
                ))}
            </View>
            {problem && (
                <Notice tone="error" text={errorText(problem)}>
                    {problem.endsWith("_denied") && (
                        <Button label={t("wizard.files.settings")} onPress={() => Linking.openSettings()} />
                    )}
                </Notice>
            )}
        </>
    );
}
