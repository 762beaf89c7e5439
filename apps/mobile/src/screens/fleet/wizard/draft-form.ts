import type { VesselFile, VesselFormInput } from "@boat-rental/api";
import { formatMoney, readStartTimes, tidyText, type DocumentKind } from "@boat-rental/core";
import type { DraftFile, ItineraryValues, VesselDraft, VesselValues } from "@boat-rental/redux";
import { randomUUID } from "expo-crypto";

// Between a vessel, the draft that edits it, and the form that the server takes.

export const BLANK_ITINERARY: ItineraryValues = {
    savedId: null,
    title: "",
    description: "",
    stops: "",
    durationHours: "",
    startTimes: "",
    occasions: [],
    price: "",
};

const BLANK_VALUES: VesselValues = {
    name: "",
    type: "speedboat",
    lengthFt: "",
    capacity: 0,
    amenities: [],
    marinaSource: "listed",
    marinaId: "",
    newMarina: { name: "", address: "", city: "", state: "", coordinates: "" },
    itineraries: [BLANK_ITINERARY],
    skipperName: "",
    skipperLicense: "",
};

export function stopsOf(typed: string): string[] {
    return typed.split("\n").map(tidyText).filter(Boolean);
}

function asTypedHours(hours: number): string {
    const minutes = Math.round((hours % 1) * 60);
    return minutes ? `${Math.floor(hours)}h${String(minutes).padStart(2, "0")}` : String(hours);
}

function valuesOf({ marina, ...vessel }: VesselFile): VesselValues {
    const { name, address, city, state, lat, lng } = marina;
    return {
        name: vessel.name,
        type: vessel.type,
        lengthFt: String(vessel.lengthFt).replace(".", ","),
        capacity: vessel.capacity,
        amenities: vessel.amenities,
        marinaSource: marina.listed ? "listed" : "new",
        marinaId: marina.listed ? marina.id : "",
        newMarina: marina.listed
            ? BLANK_VALUES.newMarina
            : { name, address, city, state, coordinates: `${lat.toFixed(6)}, ${lng.toFixed(6)}` },
        itineraries: vessel.itineraries.map((itinerary) => ({
            savedId: itinerary.id,
            title: itinerary.title,
            description: itinerary.description,
            stops: itinerary.stops.join("\n"),
            durationHours: asTypedHours(itinerary.durationHours),
            startTimes: itinerary.startTimes.join(", "),
            occasions: itinerary.occasions,
            price: formatMoney(itinerary.priceCents, "pt-BR", "short").replace(/^\D+/, ""),
        })),
        skipperName: vessel.skipperName,
        skipperLicense: vessel.skipperLicense,
    };
}

export function startDraft(vessel?: VesselFile): VesselDraft {
    const { photos = [], documents = [], revision = null } = vessel ?? {};
    return {
        key: randomUUID(),
        revision,
        isTouched: false,
        step: 0,
        values: vessel ? valuesOf(vessel) : BLANK_VALUES,
        files: [
            ...photos.map((upload): DraftFile => ({ key: upload.id, slot: "photo", upload })),
            ...documents.map((upload): DraftFile => ({ key: upload.id, slot: upload.kind, upload })),
        ],
    };
}

export function photosOf(files: DraftFile[]): DraftFile[] {
    return files.filter((file) => file.slot === "photo");
}

export function formOf(
    { marinaSource, marinaId, newMarina, ...values }: VesselValues,
    files: DraftFile[]
): VesselFormInput {
    const idOf = (kind: DocumentKind): string => files.find((file) => file.slot === kind)?.upload?.id ?? "";
    return {
        ...values,
        ...(marinaSource === "new" ? { newMarina } : { marinaId }),
        photoIds: photosOf(files).map((photo) => photo.upload?.id ?? ""),
        documentIds: { registration: idOf("registration"), insurance: idOf("insurance"), owner_id: idOf("owner_id") },
        itineraries: values.itineraries.map(({ savedId, ...itinerary }) => ({
            ...itinerary,
            id: savedId,
            stops: stopsOf(itinerary.stops),
            startTimes: readStartTimes(itinerary.startTimes) ?? [],
        })),
    };
}

/** The file that the server means by a field such as `photoIds.2` or `documentIds.insurance`. */
export function fileAt(field: string, files: DraftFile[]): DraftFile | undefined {
    const [list, place] = field.split(".");
    if (list === "photoIds") return photosOf(files)[Number(place)];
    return list === "documentIds" ? files.find((file) => file.slot === place) : undefined;
}
