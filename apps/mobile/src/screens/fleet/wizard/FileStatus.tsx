import { useAppDispatch, type DraftFile } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { FieldMessage } from "../../../components/form/FieldMessage";
import { QuietText } from "../../../components/QuietText";
import { StatusLabel } from "../../../components/StatusLabel";
import { useErrorText } from "../../../hooks/useErrorText";
import { canRetry, errorOf, sendDraftFile } from "../files/upload";
import { layout } from "../layout";

export function FileStatus({ draftId, file }: { draftId: string; file: DraftFile }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const errorText = useErrorText();
    const error = errorOf(file);

    return (
        <View style={[layout.fill, layout.lines]}>
            {file.picked?.name ? <QuietText numberOfLines={1}>{file.picked.name}</QuietText> : null}
            {error ? (
                // As a failed call's, so that a code without words of its own blames us and not the field.
                <FieldMessage error={errorText({ status: null, code: error })} />
            ) : (
                <StatusLabel
                    tone={file.upload ? "paid" : "waiting"}
                    label={t(file.upload ? "wizard.files.sent" : "wizard.files.sending")}
                />
            )}
            {canRetry(file) && (
                <Button label={t("common.retry")} onPress={() => dispatch(sendDraftFile(draftId, file))} />
            )}
        </View>
    );
}
