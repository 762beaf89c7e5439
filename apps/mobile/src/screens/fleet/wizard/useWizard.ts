import { toApiError, useEditVesselMutation, useSubmitVesselMutation, type VesselFile } from "@boat-rental/api";
import {
    draftFileChanged,
    draftStepChanged,
    draftTyped,
    NEW_VESSEL,
    useAppDispatch,
    type VesselDraft,
    type VesselValues,
} from "@boat-rental/redux";
import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect, useState } from "react";
import { useForm, type Control, type FieldPath } from "react-hook-form";
import { useSubmit } from "../../../hooks/useSubmit";
import { isSending } from "../files/upload";
import { fileAt, formOf } from "./draft-form";
import { STEPS, type Step } from "./steps";
import { vesselSchema } from "./vessel-schema";

interface Wizard {
    control: Control<VesselValues>;
    step: Step;
    /** What keeps the user on this step, as a code. */
    hindrance?: string;
    saving: boolean;
    saveError: unknown;
    goTo: (step: number) => void;
    next: () => Promise<void>;
    /** Saves, or shows the first step that needs mending. */
    save: () => Promise<void>;
}

export function useWizard(draftId: string, draft: VesselDraft, onSaved: (vessel: VesselFile) => void): Wizard {
    const dispatch = useAppDispatch();
    const [submitVessel] = useSubmitVesselMutation();
    const [editVessel] = useEditVesselMutation();
    const [heldAt, setHeldAt] = useState<Step | null>(null);
    const [waitsForFiles, setWaitsForFiles] = useState(false);
    const form = useForm<VesselValues>({ defaultValues: draft.values, resolver: yupResolver(vesselSchema) });
    const { files } = draft;
    const step = STEPS[draft.step] ?? STEPS[0];

    useEffect(
        () =>
            form.subscribe({
                formState: { values: true },
                callback({ values, name }) {
                    dispatch(draftTyped({ draftId, values }));
                    const field = name as FieldPath<VesselValues> | undefined;
                    if (field && form.getFieldState(field).invalid) void form.trigger(field);
                },
            }),
        [dispatch, draftId, form]
    );

    const goTo = (index: number): void => void dispatch(draftStepChanged({ draftId, step: index }));

    const holdAt = (unfinished: Step): void => {
        setHeldAt(unfinished);
        goTo(STEPS.indexOf(unfinished));
    };

    const passes = async (checked: Step): Promise<boolean> => {
        const isSound = checked.fileError
            ? !checked.fileError(files)
            : await form.trigger(checked.fields, { shouldFocus: true });
        if (!isSound) holdAt(checked);
        return isSound;
    };

    const showRefusal = (failure: unknown): never => {
        for (const [field, error] of Object.entries(toApiError(failure).fields ?? {})) {
            const file = fileAt(field, files);
            if (file) dispatch(draftFileChanged({ draftId, file: { ...file, upload: undefined, error } }));
            const slotStep = file && (file.slot === "photo" ? "photos" : "documents");
            const atFault = STEPS.find(
                ({ name, fields }) => name === slotStep || fields.some((one) => one === field.split(".")[0])
            );
            if (atFault) holdAt(atFault);
        }
        throw failure;
    };

    const { submit, submitting, error } = useSubmit(form, (values) => {
        const vesselFormInput = formOf(values, files);
        const request =
            draftId === NEW_VESSEL
                ? submitVessel({ "idempotency-key": draft.key, vesselFormInput })
                : editVessel({ id: draftId, vesselFormInput });
        return request.unwrap().then(onSaved, showRefusal);
    });

    const { errors } = form.formState;
    const stepError =
        step.fileError?.(files) ?? (step.fields.some((field) => errors[field]) ? "mend_fields" : undefined);
    const waiting = waitsForFiles && files.some(isSending) ? "still_sending" : undefined;

    return {
        control: form.control,
        step,
        hindrance: (heldAt === step ? stepError : undefined) ?? waiting,
        saving: submitting,
        // A missing file shows its own error.
        saveError: toApiError(error).code === "upload_missing" ? null : error,
        goTo,
        async next() {
            if (await passes(step)) goTo(draft.step + 1);
        },
        async save() {
            for (const each of STEPS) if (!(await passes(each))) return;
            setWaitsForFiles(files.some(isSending));
            if (!files.some(isSending)) submit();
        },
    };
}
