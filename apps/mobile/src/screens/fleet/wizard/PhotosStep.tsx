import { MAX_PHOTOS } from "@boat-rental/core";
import { draftCoverChosen, draftFileRemoved, useAppDispatch } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { layout } from "../layout";
import { Thumbnail } from "../VesselSummary";
import { photosOf } from "./draft-form";
import { FilePicker } from "./FilePicker";
import { FileStatus } from "./FileStatus";
import type { StepProps } from "./steps";

export function PhotosStep({ draftId, files }: StepProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const photos = photosOf(files);

    return (
        <>
            <FilePicker draftId={draftId} slot="photo" room={MAX_PHOTOS - photos.length} />
            {photos.map((file, index) => (
                <View key={file.key} style={layout.row}>
                    <Thumbnail uri={file.upload?.url} />
                    <FileStatus draftId={draftId} file={file} />
                    {index > 0 && file.upload && (
                        <IconButton
                            icon="arrow-collapse-up"
                            label={t("wizard.photos.makeCover", { number: index + 1 })}
                            onPress={() => dispatch(draftCoverChosen({ draftId, file }))}
                        />
                    )}
                    <IconButton
                        icon="close"
                        label={t("wizard.photos.remove", { number: index + 1 })}
                        onPress={() => dispatch(draftFileRemoved({ draftId, key: file.key }))}
                    />
                </View>
            ))}
        </>
    );
}
