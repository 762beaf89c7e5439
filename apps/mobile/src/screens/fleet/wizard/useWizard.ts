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
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useForm, type Control, type FieldError, type FieldPath } from "react-hook-form";
import { useSubmit } from "../../../hooks/useSubmit";
import { isSending } from "../files/upload";
import { fileAt, formOf } from "./draft-form";
import { stepOf, STEPS, type Step } from "./steps";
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
    /** Set while a move to another marina waits for the owner to see the trips that stay. */
    move: { confirm: (tripIds: string[]) => void; dismiss: () => void } | null;
}

/** These show in a place of their own. */
const SHOWN_ELSEWHERE = ["upload_missing", "trips_left_behind"];

/** The fields with these errors take no focus, so they may be out of view. */
const REPEATED_IN_FOOTER = ["seasons_overlap", "season_needed", "choose_an_occasion"];

type Fault = Partial<FieldError> & { path: FieldPath<VesselValues> };

function faultsIn(errors: object, above = ""): Fault[] {
    return Object.entries(errors).flatMap(([key, error]) => {
        if (!error) return [];
        const path = above + key;
        return typeof error.message === "string" ? [{ ...error, path }] : faultsIn(error, `${path}.`);
    });
}

export function useWizard(draftId: string, draft: VesselDraft, onSaved: (vessel: VesselFile) => void): Wizard {
    const dispatch = useAppDispatch();
    const [submitVessel] = useSubmitVesselMutation();
    const [editVessel] = useEditVesselMutation();
    const [heldAt, setHeldAt] = useState<Step | null>(null);
    const [waitsForFiles, setWaitsForFiles] = useState(false);
    const [errorSetAside, setErrorAside] = useState<unknown>(null);
    const seenTripIds = useRef<string[]>([]);
    const form = useForm<VesselValues>({ defaultValues: draft.values, resolver: yupResolver(vesselSchema) });
    const { files } = draft;
    const step = STEPS[draft.step] ?? STEPS[0];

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
            const atFault = stepOf(field);
            if (atFault) holdAt(atFault);
        }
        throw failure;
    };

    const { submit, submitting, error } = useSubmit(form, (values) => {
        const vesselFormInput = formOf(values, files);
        const request =
            draftId === NEW_VESSEL
                ? submitVessel({ "idempotency-key": draft.key, vesselFormInput })
                : editVessel({
                      id: draftId,
                      vesselFormInput: {
                          ...vesselFormInput,
                          expectedRevision: draft.revision,
                          seenTripIds: seenTripIds.current,
                      },
                  });
        return request.unwrap().then(onSaved, showRefusal);
    });

    const faults = faultsIn(form.formState.errors);
    const onTyped = useEffectEvent((values: VesselValues, name?: string) => {
        dispatch(draftTyped({ draftId, values }));
        setErrorAside(error);
        // One field can mend another, as a duration does a start time. The server's word stands until its field changes.
        const doubtful = faults.filter(({ path, type }) => type !== undefined || path === name).map(({ path }) => path);
        if (doubtful.length > 0) void form.trigger(doubtful);
    });
    useEffect(
        () => form.subscribe({ formState: { values: true }, callback: ({ values, name }) => onTyped(values, name) }),
        [form]
    );

    const codes = faults.filter(({ path }) => stepOf(path) === step).map(({ message = "" }) => message);
    const fieldError =
        codes.length > 0 ? (codes.find((code) => REPEATED_IN_FOOTER.includes(code)) ?? "mend_fields") : undefined;
    const stepError = step.fileError?.(files) ?? fieldError;
    const refusal = error && error !== errorSetAside ? toApiError(error).code : null;
    const waiting = waitsForFiles && files.some(isSending) ? "still_sending" : undefined;
    const move = {
        confirm(tripIds: string[]): void {
            seenTripIds.current = tripIds;
            submit();
        },
        dismiss: (): void => setErrorAside(error),
    };

    return {
        control: form.control,
        step,
        hindrance: (heldAt === step ? stepError : undefined) ?? waiting,
        saving: submitting,
        saveError: refusal && !SHOWN_ELSEWHERE.includes(refusal) ? error : null,
        move: refusal === "trips_left_behind" ? move : null,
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
