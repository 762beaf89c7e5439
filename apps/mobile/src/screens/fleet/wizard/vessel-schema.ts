import {
    AMENITIES,
    fitsOneDay,
    MAX_ADDRESS_LENGTH,
    INCLUSION_TERMS,
    MAX_CABINS,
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
    seasonProblems,
    tidyText,
    VESSEL_STYLES,
    VESSEL_TYPES,
} from "@boat-rental/core";
import { readCoordinates } from "@boat-rental/core/coordinates";
import type { VesselValues } from "@boat-rental/redux";
import { array, mixed, number, object, string, type ObjectSchema } from "yup";
import { personRules, readableBy } from "../../../components/form/person-rules";
import { optionalLines, requiredText } from "../text-rules";
import { stopsOf } from "./draft-form";

const price = readableBy(readItineraryPrice, "invalid_price");
const isBlank = (typed: string): boolean => tidyText(typed) === "";

const seasons = array(object({ from: string().defined(), to: string().defined(), price }))
    .defined()
    .test("seasons", (all, { path, createError }) => {
        const problem = seasonProblems(all)[0];
        // One control holds both dates.
        return !problem || createError({ path: `${path}[${problem.index}].from`, message: problem.code });
    });

const term = string()
    .oneOf([...INCLUSION_TERMS, ""] as const)
    .defined();

const itinerary = object({
    savedId: string().nullable().defined(),
    title: requiredText(MAX_TITLE_LENGTH),
    description: optionalLines(MAX_PARAGRAPH_LENGTH),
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
    runs: string()
        .oneOf(["all_year", "in_seasons"] as const)
        .required()
        .test("seasons", "season_needed", (runs, { parent }) => runs === "all_year" || parent.seasons.length > 0),
    price: string()
        .defined()
        .when("runs", ([runs], hidden) => (runs === "all_year" ? price : hidden)),
    weekendPrice: string()
        .defined()
        .test(
            "price",
            "invalid_price",
            (typed, { parent }) => parent.runs === "in_seasons" || isBlank(typed) || readItineraryPrice(typed) !== null
        ),
    seasons,
    inclusions: object({ fuel: term, ice: term, charcoal: term, drinks: term, food: term, cleaning: term }),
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
    description: optionalLines(MAX_PARAGRAPH_LENGTH),
    type: string().oneOf(VESSEL_TYPES).required(),
    style: string()
        .oneOf([...VESSEL_STYLES, ""] as const)
        .defined(),
    cabins: number().required().max(MAX_CABINS, "too_large"),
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
    contactPhone: string()
        .defined()
        .test("phone", "invalid_mobile", (typed) => isBlank(typed) || personRules.phone.isValid(typed)),
    boardingNote: optionalLines(MAX_PARAGRAPH_LENGTH),
});
