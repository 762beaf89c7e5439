import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { object } from "yup";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { FormTextField } from "../../../components/form/TextField";
import { useSubmit } from "../../../hooks/useSubmit";
import { requiredText } from "../text-rules";

interface TextDialogProps {
    title: string;
    text: string;
    label: string;
    maxLength: number;
    multiline?: boolean;
    destructive?: boolean;
    send: (typed: string) => Promise<unknown>;
    onClose: () => void;
}

/** Confirms an action that needs one typed answer. Its title is also its button. */
export function TextDialog({ label, maxLength, multiline, send, onClose, ...dialog }: TextDialogProps): ReactElement {
    const form = useForm({
        defaultValues: { typed: "" },
        resolver: yupResolver(object({ typed: requiredText(maxLength, multiline) })),
    });
    const { submit, submitting, error } = useSubmit(form, ({ typed }) => send(typed).then(onClose));

    return (
        <ConfirmDialog
            {...dialog}
            visible
            confirmLabel={dialog.title}
            loading={submitting}
            error={error}
            onConfirm={submit}
            onDismiss={onClose}
        >
            <FormTextField control={form.control} name="typed" label={label} multiline={multiline} />
        </ConfirmDialog>
    );
}
