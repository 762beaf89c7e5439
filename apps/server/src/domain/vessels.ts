import { AMENITIES, OCCASIONS, SIZE_BANDS, VESSEL_TYPES } from "@boat-rental/core";
import { z } from "zod";
import { Marina } from "./marinas";
import { pageShape } from "./paging";

const TotalCents = z.number().describe("With the service fee.");

const ItineraryOutline = z
    .object({
        id: z.string(),
        title: z.string(),
        stops: z.array(z.string()),
        durationHours: z.number(),
        totalCents: TotalCents,
        occasions: z.array(z.enum(OCCASIONS)),
    })
    .meta({ id: "ItineraryOutline" });

const Itinerary = ItineraryOutline.extend({
    description: z.string(),
    priceCents: z.number(),
    startTimes: z.array(z.string()),
}).meta({ id: "Itinerary" });
export type Itinerary = z.infer<typeof Itinerary>;

const VesselFacts = z.object({
    id: z.string(),
    name: z.string(),
    type: z.enum(VESSEL_TYPES),
    lengthFt: z.number(),
    sizeBand: z.enum(SIZE_BANDS),
    capacity: z.number(),
    amenities: z.array(z.enum(AMENITIES)),
    coverUrl: z.string().nullable().describe("The first photo, in card size."),
});

export const Vessel = VesselFacts.extend({
    photoUrls: z.array(z.string()).describe("In full size, cover first."),
    previewUrls: z.array(z.string()).describe("The same photos, in card size."),
    skipperName: z.string().describe("First name only."),
    marinaId: z.string(),
    marina: Marina,
    itineraries: z.array(Itinerary),
}).meta({ id: "Vessel" });
export type Vessel = z.infer<typeof Vessel>;

export const VesselCard = VesselFacts.extend({
    marina: Marina.pick({ id: true, name: true, city: true, state: true }),
    coverFullUrl: z.string().nullable(),
    fromTotalCents: TotalCents,
    itinerary: ItineraryOutline,
}).meta({ id: "VesselCard", description: "A vessel with its cheapest itinerary that matches the search." });
export type VesselCard = z.infer<typeof VesselCard>;

const OccasionCounts = z
    .object({ celebration: z.number(), leisure: z.number(), luxury: z.number() })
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

export const FreeDates = z.object({ dates: z.array(z.string()) }).meta({ id: "FreeDates" });
