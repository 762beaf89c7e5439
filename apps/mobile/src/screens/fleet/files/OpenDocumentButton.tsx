import type { Upload } from "@boat-rental/api";
import type { DocumentKind } from "@boat-rental/core";
import { fleetApi, useAppDispatch } from "@boat-rental/redux";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { useNotify } from "../../../components/SnackbarHost";
import { useErrorText } from "../../../hooks/useErrorText";
import { openOutside } from "./device-files";

export function OpenDocumentButton({ kind, upload }: { kind: DocumentKind; upload: Upload }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const notify = useNotify();
    const errorText = useErrorText();
    const [loading, setLoading] = useState(false);
    const name = t(`documentKind.${kind}`);

    const open = (): void => {
        setLoading(true);
        const extension = upload.mediaType === "application/pdf" ? "pdf" : "jpg";
        void dispatch(fleetApi.endpoints.downloadDocument.initiate(upload.id, { track: false }))
            .unwrap()
            .then((bytes) => openOutside(bytes, `${kind}.${extension}`, upload.mediaType))
            .catch((error) => notify(errorText(error)))
            .finally(() => setLoading(false));
    };

    return (
        <Button
            kind="text"
            icon="open-in-new"
            label={t("wizard.files.open")}
            accessibilityLabel={`${t("wizard.files.open")}: ${name}`}
            loading={loading}
            onPress={open}
        />
    );
}
