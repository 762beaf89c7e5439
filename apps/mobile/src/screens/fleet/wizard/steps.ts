import { DOCUMENT_KINDS } from "@boat-rental/core";
import type { DraftFile, VesselValues } from "@boat-rental/redux";
import type { Control } from "react-hook-form";
import { errorOf } from "../files/upload";
import { photosOf } from "./draft-form";
import type { ChosenMarina } from "./useChosenMarina";

export interface StepProps {
    control: Control<VesselValues>;
    draftId: string;
    files: DraftFile[];
    marina: ChosenMarina | null;
}

export interface Step {
    name: "details" | "photos" | "documents" | "marina" | "itineraries" | "skipper";
    fields: (keyof VesselValues)[];
    /** What the server calls its files. */
    fileField?: string;
    /** The code of what its files still need. */
    fileError?: (files: DraftFile[]) => string | undefined;
}

export const STEPS: [Step, ...Step[]] = [
    {
        name: "details",
        fields: ["name", "type", "style", "lengthFt", "capacity", "cabins", "amenities", "description"],
    },
    {
        name: "photos",
        fields: [],
        fileField: "photoIds",
        fileError: (files) => (photosOf(files).some(errorOf) ? "photos_failed" : undefined),
    },
    {
        name: "documents",
        fields: [],
        fileField: "documentIds",
        fileError: (files) =>
            DOCUMENT_KINDS.every((kind) => files.some((file) => file.slot === kind && !errorOf(file)))
                ? undefined
                : "documents_missing",
    },
    { name: "marina", fields: ["marinaId", "newMarina"] },
    { name: "itineraries", fields: ["itineraries"] },
    { name: "skipper", fields: ["skipperName", "skipperLicense", "contactPhone", "boardingNote"] },
];

/** The step that shows a field such as `itineraries.0.price` or `photoIds.2`. */
export function stepOf(path: string): Step | undefined {
    const [head] = path.split(".");
    return STEPS.find(({ fields, fileField }) => head === fileField || fields.some((field) => field === head));
}
