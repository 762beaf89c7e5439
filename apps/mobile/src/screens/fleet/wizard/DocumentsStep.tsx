import { DOCUMENT_KINDS } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Panel } from "../../../components/Panel";
import { OpenDocumentButton } from "../files/OpenDocumentButton";
import { layout } from "../layout";
import { FilePicker } from "./FilePicker";
import { FileStatus } from "./FileStatus";
import type { StepProps } from "./steps";

export function DocumentsStep({ draftId, files }: StepProps): ReactElement[] {
    const { t } = useTranslation();

    return DOCUMENT_KINDS.map((kind) => {
        const file = files.find(({ slot }) => slot === kind);
        return (
            <Panel key={kind} role="group" aria-label={t(`documentKind.${kind}`)}>
                <Text variant="titleMedium">{t(`documentKind.${kind}`)}</Text>
                {file && (
                    <View style={layout.row}>
                        <FileStatus draftId={draftId} file={file} />
                        {file.upload && <OpenDocumentButton kind={kind} upload={file.upload} />}
                    </View>
                )}
                <FilePicker draftId={draftId} slot={kind} room={1} />
            </Panel>
        );
    });
}
