import {
    AMENITIES,
    INCLUSION_TERMS,
    OCCASIONS,
    PERIOD_NAMES,
    SIZE_BANDS,
    VESSEL_STYLES,
    VESSEL_TYPES,
    type InclusionItem,
    type Occasion,
} from "@boat-rental/core";
import { z } from "zod";
import { Marina } from "./marinas";
import { pageShape } from "./paging";

const TotalCents = z.number().describe("With the service fee.");

const InclusionTerm = z.enum(INCLUSION_TERMS).optional();

const TripInclusions = z
    .object({
        fuel: InclusionTerm,
        ice: InclusionTerm,
        charcoal: InclusionTerm,
        drinks: InclusionTerm,
        food: InclusionTerm,
        cleaning: InclusionTerm,
    } satisfies Record<InclusionItem, unknown>)
    .meta({ id: "TripInclusions", description: "What the owner has not answered is left out." });

const Tariff = z
    .object({
        priceCents: z.number(),
        weekendPriceCents: z.number().nullable().describe("On Saturdays, Sundays and national holidays."),
        seasons: z.array(z.object({ from: z.string(), to: z.string(), priceCents: z.number() })),
        seasonalOnly: z.boolean(),
    })
    .meta({ id: "Tariff", description: "The prices through the year, before the service fee." });

export const ItineraryOutline = z
    .object({
        id: z.string(),
        title: z.string(),
        stops: z.array(z.string()),
        durationHours: z.number(),
        totalCents: TotalCents,
        occasions: z.array(z.enum(OCCASIONS)),
        inclusions: TripInclusions,
        seasonalOnly: z.boolean().describe("It runs on its seasons' dates alone."),
    })
    .meta({ id: "ItineraryOutline" });

const Itinerary = ItineraryOutline.extend({
    description: z.string(),
    priceCents: z.number().describe("On the date asked for. Without one, the lowest still bookable."),
    tariff: Tariff,
    startTimes: z.array(z.string()),
}).meta({ id: "Itinerary" });
export type Itinerary = z.infer<typeof Itinerary>;

const VesselFacts = z.object({
    id: z.string(),
    name: z.string(),
    type: z.enum(VESSEL_TYPES),
    style: z.enum(VESSEL_STYLES).nullable().describe("Says more than the type does."),
    cabins: z.number().nullable(),
    lengthFt: z.number(),
    sizeBand: z.enum(SIZE_BANDS),
    capacity: z.number(),
    amenities: z.array(z.enum(AMENITIES)),
    coverUrl: z.string().nullable().describe("The first photo, in card size."),
});

export const Vessel = VesselFacts.extend({
    description: z.string(),
    shareUrl: z.string().describe("A public page, which takes `date`, `partySize` and `itineraryId`."),
    photoUrls: z.array(z.string()).describe("In full size, cover first."),
    previewUrls: z.array(z.string()).describe("The same photos, in card size."),
    skipperName: z.string().describe("First name only."),
    marinaId: z.string(),
    marina: Marina,
    itineraries: z.array(Itinerary),
}).meta({ id: "Vessel" });
export type Vessel = z.infer<typeof Vessel>;

/** The part of a card that no search changes. */
export const CardFacts = VesselFacts.extend({
    marina: Marina.pick({ id: true, name: true, city: true, state: true }),
    coverFullUrl: z.string().nullable(),
});

const VesselCard = CardFacts.extend({
    date: z.string().optional().describe("With a date or a range: the cheapest free day, the earliest of equals."),
    fromTotalCents: TotalCents.describe("With the service fee. Without a date, the lowest still bookable."),
    priceVaries: z.boolean().describe("The itinerary has other prices on other dates."),
    itinerary: ItineraryOutline,
}).meta({ id: "VesselCard", description: "A vessel with its cheapest itinerary that matches the search." });

const OccasionCounts = z
    .object({ celebration: z.number(), leisure: z.number(), luxury: z.number() } satisfies Record<Occasion, unknown>)
    .meta({ id: "OccasionCounts", description: "How many vessels each occasion would list, under the other filters." });
export type OccasionCounts = z.infer<typeof OccasionCounts>;

export const SearchPage = pageShape(VesselCard)
    .extend({
        total: z.number().optional().describe("On the first page: how many vessels match."),
        occasionCounts: OccasionCounts.optional(),
        nearestFreeDates: z
            .array(z.string())
            .optional()
            .describe("On an empty first page, when only the date is in the way. In calendar order."),
    })
    .meta({ id: "SearchPage" });
export type SearchPage = z.infer<typeof SearchPage>;

export const MarinaPin = z
    .object({ marina: Marina, count: z.number(), fromTotalCents: TotalCents })
    .meta({ id: "MarinaPin" });
export type MarinaPin = z.infer<typeof MarinaPin>;

const Availability = z.object({ count: z.number(), fromTotalCents: TotalCents });

const SuggestedCity = Marina.pick({ city: true, state: true, lat: true, lng: true })
    .extend(Availability.shape)
    .meta({ id: "SuggestedCity" });
export type SuggestedCity = z.infer<typeof SuggestedCity>;

const SuggestedPeriod = Availability.extend({
    name: z.enum(PERIOD_NAMES),
    from: z.string(),
    to: z.string(),
    pastMidnight: z.boolean().describe("Pass it on to the search. True for a Réveillon that has such trips."),
}).meta({ id: "SuggestedPeriod" });
export type SuggestedPeriod = z.infer<typeof SuggestedPeriod>;

export const Suggestions = z
    .object({
        cities: z.array(SuggestedCity).describe("Under every filter but the place. Most vessels first."),
        periods: z.array(SuggestedPeriod).describe("Under every filter but the dates. Weekends, then holidays."),
    })
    .meta({ id: "Suggestions" });
export type Suggestions = z.infer<typeof Suggestions>;

export const FreeDates = z
    .object({
        dates: z.array(z.string()),
        days: z
            .array(z.object({ date: z.string(), totalCents: TotalCents }))
            .optional()
            .describe("With `itineraryId`: the same dates, each with its total."),
    })
    .meta({ id: "FreeDates" });
export type FreeDates = z.infer<typeof FreeDates>;
