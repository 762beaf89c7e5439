import type { VesselFile, VesselFormInput } from "@boat-rental/api";
import {
    formatMobile,
    formatMoney,
    readItineraryPrice,
    readStartTimes,
    tidyText,
    type DocumentKind,
} from "@boat-rental/core";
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
    runs: "all_year",
    price: "",
    weekendPrice: "",
    seasons: [],
    inclusions: { fuel: "", ice: "", charcoal: "", drinks: "", food: "", cleaning: "" },
};

const BLANK_VALUES: VesselValues = {
    name: "",
    description: "",
    type: "speedboat",
    style: "",
    lengthFt: "",
    capacity: 0,
    cabins: 0,
    amenities: [],
    marinaSource: "listed",
    marinaId: "",
    newMarina: { name: "", address: "", city: "", state: "", coordinates: "" },
    itineraries: [BLANK_ITINERARY],
    skipperName: "",
    skipperLicense: "",
    contactPhone: "",
    boardingNote: "",
};

export function stopsOf(typed: string): string[] {
    return typed.split("\n").map(tidyText).filter(Boolean);
}

function asTypedHours(hours: number): string {
    const minutes = Math.round((hours % 1) * 60);
    return minutes ? `${Math.floor(hours)}h${String(minutes).padStart(2, "0")}` : String(hours);
}

function asTypedPrice(cents: number | null): string {
    return cents === null ? "" : formatMoney(cents, "pt-BR", "short").replace(/^\D+/, "");
}

function itineraryValuesOf(itinerary: VesselFile["itineraries"][number]): ItineraryValues {
    return {
        savedId: itinerary.id,
        title: itinerary.title,
        description: itinerary.description,
        stops: itinerary.stops.join("\n"),
        durationHours: asTypedHours(itinerary.durationHours),
        startTimes: itinerary.startTimes.join(", "),
        occasions: itinerary.occasions,
        runs: itinerary.seasonalOnly ? "in_seasons" : "all_year",
        price: asTypedPrice(itinerary.priceCents),
        weekendPrice: asTypedPrice(itinerary.weekendPriceCents),
        seasons: itinerary.seasons.map(({ from, to, priceCents }) => ({ from, to, price: asTypedPrice(priceCents) })),
        inclusions: { ...BLANK_ITINERARY.inclusions, ...itinerary.inclusions },
    };
}

function valuesOf({ marina, ...vessel }: VesselFile): VesselValues {
    const { name, address, city, state, lat, lng } = marina;
    return {
        name: vessel.name,
        description: vessel.description,
        type: vessel.type,
        style: vessel.style ?? "",
        lengthFt: String(vessel.lengthFt).replace(".", ","),
        capacity: vessel.capacity,
        cabins: vessel.cabins ?? 0,
        amenities: vessel.amenities,
        marinaSource: marina.listed ? "listed" : "new",
        marinaId: marina.listed ? marina.id : "",
        newMarina: marina.listed
            ? BLANK_VALUES.newMarina
            : { name, address, city, state, coordinates: `${lat.toFixed(6)}, ${lng.toFixed(6)}` },
        itineraries: vessel.itineraries.map(itineraryValuesOf),
        skipperName: vessel.skipperName,
        skipperLicense: vessel.skipperLicense,
        contactPhone: formatMobile(vessel.contactPhone ?? ""),
        boardingNote: vessel.boardingNote,
    };
}

export function startDraft(vessel?: VesselFile): VesselDraft {
    const { photos = [], documents = [], revision = null } = vessel ?? {};
    const base = {
        values: vessel ? valuesOf(vessel) : BLANK_VALUES,
        files: [
            ...photos.map((upload): DraftFile => ({ key: upload.id, slot: "photo", upload })),
            ...documents.map((upload): DraftFile => ({ key: upload.id, slot: upload.kind, upload })),
        ],
    };
    return { ...base, base, key: randomUUID(), revision, isTouched: false, step: 0 };
}

export function photosOf(files: DraftFile[]): DraftFile[] {
    return files.filter((file) => file.slot === "photo");
}

function itineraryFormOf({ savedId, runs, ...values }: ItineraryValues): VesselFormInput["itineraries"][number] {
    const seasonalOnly = runs === "in_seasons";
    // A seasonal itinerary hides its everyday prices, which then must not stop the save.
    const unlessHidden = (price: string, stand: string): string =>
        seasonalOnly && readItineraryPrice(price) === null ? stand : price;
    return {
        ...values,
        id: savedId,
        stops: stopsOf(values.stops),
        startTimes: readStartTimes(values.startTimes) ?? [],
        seasonalOnly,
        price: unlessHidden(values.price, values.seasons[0]?.price ?? ""),
        weekendPrice: unlessHidden(values.weekendPrice, ""),
        inclusions: Object.fromEntries(Object.entries(values.inclusions).map(([item, term]) => [item, term || null])),
    };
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
        style: values.style || null,
        cabins: values.cabins || null,
        itineraries: values.itineraries.map(itineraryFormOf),
    };
}

/** The file that the server means by a field such as `photoIds.2` or `documentIds.insurance`. */
export function fileAt(field: string, files: DraftFile[]): DraftFile | undefined {
    const [list, place] = field.split(".");
    if (list === "photoIds") return photosOf(files)[Number(place)];
    return list === "documentIds" ? files.find((file) => file.slot === place) : undefined;
}
