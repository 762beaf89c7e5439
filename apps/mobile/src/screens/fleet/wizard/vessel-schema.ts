import {
    AMENITIES,
    fitsOneDay,
    MAX_ADDRESS_LENGTH,
    MAX_CAPACITY,
    MAX_LABEL_LENGTH,
    MAX_NAME_LENGTH,
    MAX_PARAGRAPH_LENGTH,
    MAX_STOPS,
    MAX_TITLE_LENGTH,
    OCCASIONS,
    readDurationHours,
    readItineraryPrice,
    readLengthFt,
    readStartTimes,
    readState,
    VESSEL_TYPES,
} from "@boat-rental/core";
import { readCoordinates } from "@boat-rental/core/coordinates";
import type { VesselValues } from "@boat-rental/redux";
import { array, mixed, number, object, string, type ObjectSchema } from "yup";
import { readableBy } from "../../../components/form/person-rules";
import { optionalText, requiredText } from "../text-rules";
import { stopsOf } from "./draft-form";

const itinerary = object({
    savedId: string().nullable().defined(),
    title: requiredText(MAX_TITLE_LENGTH),
    description: optionalText(MAX_PARAGRAPH_LENGTH),
    stops: string()
        .defined()
        .test("stops", "invalid_stops", (typed) => {
            const stops = stopsOf(typed);
            return stops.length <= MAX_STOPS && stops.every((stop) => stop.length <= MAX_TITLE_LENGTH);
        }),
    durationHours: readableBy(readDurationHours, "invalid_duration"),
    startTimes: readableBy(readStartTimes, "invalid_start_times").test(
        "day",
        "outside_vessel_day",
        (typed, { parent }) => {
            const hours = readDurationHours(parent.durationHours) ?? 0;
            return (readStartTimes(typed) ?? []).every((time) => fitsOneDay(time, hours));
        }
    ),
    occasions: array(string().oneOf(OCCASIONS).required()).defined().min(1, "choose_an_occasion"),
    price: readableBy(readItineraryPrice, "invalid_price"),
});

const newMarina = object({
    name: requiredText(MAX_TITLE_LENGTH),
    address: requiredText(MAX_ADDRESS_LENGTH),
    city: requiredText(MAX_TITLE_LENGTH),
    state: readableBy(readState, "invalid_state"),
    coordinates: readableBy(readCoordinates, "invalid_coordinates"),
});

export const vesselSchema: ObjectSchema<VesselValues> = object({
    name: requiredText(MAX_TITLE_LENGTH),
    type: string().oneOf(VESSEL_TYPES).required(),
    lengthFt: readableBy(readLengthFt, "invalid_length"),
    capacity: number().required().min(1, "invalid_capacity").max(MAX_CAPACITY, "invalid_capacity"),
    amenities: array(string().oneOf(AMENITIES).required()).defined(),
    marinaSource: string()
        .oneOf(["listed", "new"] as const)
        .required(),
    marinaId: string()
        .defined()
        .test("marina", "choose_one_marina", (id, { parent }) => parent.marinaSource === "new" || id !== ""),
    newMarina: newMarina.when("marinaSource", ([source], rules) => (source === "new" ? rules : mixed())),
    itineraries: array(itinerary).defined(),
    skipperName: requiredText(MAX_NAME_LENGTH),
    skipperLicense: requiredText(MAX_LABEL_LENGTH),
});
