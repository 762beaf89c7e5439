import { DOCUMENT_KINDS } from "@boat-rental/core";
import type { DraftFile, VesselValues } from "@boat-rental/redux";
import type { Control } from "react-hook-form";
import { errorOf } from "../files/upload";
import { photosOf } from "./draft-form";

export interface StepProps {
    control: Control<VesselValues>;
    draftId: string;
    files: DraftFile[];
}

export interface Step {
    name: "details" | "photos" | "documents" | "marina" | "itineraries" | "skipper";
    fields: (keyof VesselValues)[];
    /** The code of what its files still need. */
    fileError?: (files: DraftFile[]) => string | undefined;
}

export const STEPS: [Step, ...Step[]] = [
    { name: "details", fields: ["name", "type", "lengthFt", "capacity", "amenities"] },
    { name: "photos", fields: [], fileError: (files) => (photosOf(files).some(errorOf) ? "photos_failed" : undefined) },
    {
        name: "documents",
        fields: [],
        fileError: (files) =>
            DOCUMENT_KINDS.every((kind) => files.some((file) => file.slot === kind && !errorOf(file)))
                ? undefined
                : "documents_missing",
    },
    { name: "marina", fields: ["marinaId", "newMarina"] },
    { name: "itineraries", fields: ["itineraries"] },
    { name: "skipper", fields: ["skipperName", "skipperLicense"] },
];
