import {
    generatedApi,
    toApiError,
    useChangeGroupMutation,
    usePreviewGroupChangeMutation,
    type Booking,
    type ChangeGroupApiArg,
    type GroupChangePreview,
} from "@boat-rental/api";
import { useAppDispatch } from "@boat-rental/redux";
import { useState } from "react";
import { useAction, type Action } from "../../../hooks/useAction";
import { hasTakenEffect } from "./group-edits";

type Change = ChangeGroupApiArg["body"];

export interface GroupChange {
    /** Asks what the change would do. */
    review: Action<[Change]>;
    /** Shown until it is confirmed or dismissed. */
    preview: GroupChangePreview | undefined;
    confirm: Action<[]>;
    dismiss: () => void;
    /** The preview of the change that went through. */
    done: GroupChangePreview | undefined;
}

/** Adds and removes shares only on the figures that the organiser has seen. */
export function useGroupChange(booking: Booking): GroupChange {
    const { id } = booking;
    const dispatch = useAppDispatch();
    const [previewChange] = usePreviewGroupChangeMutation();
    const [changeGroup] = useChangeGroupMutation();
    const [shown, setShown] = useState<{ body: Change; preview: GroupChangePreview }>();
    const [sent, setSent] = useState<GroupChangePreview>();

    async function show(body: Change): Promise<void> {
        // Previewing again what went through unanswered would add its newcomers twice.
        if (sent) {
            const fresh = dispatch(
                generatedApi.endpoints.getBooking.initiate({ id }, { subscribe: false, forceRefetch: true })
            );
            if (hasTakenEffect(await fresh.unwrap(), sent)) return;
        }
        setShown({ body, preview: await previewChange({ id, body }).unwrap() });
    }

    const review = useAction(show);
    const confirm = useAction(async () => {
        if (!shown) return;
        const { body, preview } = shown;
        setSent(preview);
        const { error } = await changeGroup({ id, body: { ...body, expectedRevision: preview.revision } });
        if (toApiError(error).code === "group_changed") await show(body);
        if (error) throw error;
    });

    return {
        review,
        preview: shown?.preview,
        confirm,
        dismiss() {
            setShown(undefined);
            confirm.clearError();
        },
        done: sent && hasTakenEffect(booking, sent) ? sent : undefined,
    };
}
