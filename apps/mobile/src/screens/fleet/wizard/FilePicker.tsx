import { useAppDispatch, type FileSlot } from "@boat-rental/redux";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { useErrorText } from "../../../hooks/useErrorText";
import { chooseDocument, choosePictures, takePicture, type Picking } from "../files/pickers";
import { addPickedFile } from "../files/upload";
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
        for (const picked of picking.slice(0, room)) dispatch(addPickedFile(draftId, slot, picked));
    };

    const isMended = problem === "too_many_photos" && room > 0;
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
            {problem && !isMended && (
                <Notice tone="error" text={errorText(problem)}>
                    {problem === "camera_denied" && (
                        <Button label={t("wizard.files.settings")} onPress={() => Linking.openSettings()} />
                    )}
                </Notice>
            )}
        </>
    );
}
