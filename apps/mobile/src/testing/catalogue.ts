export const VEROLME = {
    id: "verolme",
    name: "Marina Verolme",
    address: "Estrada da Marina, 10",
    city: "Angra dos Reis",
    state: "RJ",
    lat: -22.993,
    lng: -44.246,
};

export const PORTO_VELEIRO = {
    id: "porto-veleiro",
    name: "Porto Veleiro",
    address: "Travessa do Cais, 2",
    city: "Búzios",
    state: "RJ",
    lat: -22.748,
    lng: -41.882,
};

function itinerary(id, title, priceCents, occasions) {
    const schedule = { stops: ["Lagoa Azul", "Botinas"], durationHours: 4.5, startTimes: ["09:00", "13:00"] };
    const prices = {
        priceCents,
        totalCents: (priceCents * 11) / 10,
        seasonalOnly: false,
        tariff: { priceCents, weekendPriceCents: null, seasons: [], seasonalOnly: false },
    };
    return { id, title, description: "", occasions, inclusions: {}, ...prices, ...schedule };
}

export const BOAT = {
    id: "boat-1",
    name: "Brisa",
    type: "speedboat",
    style: null,
    cabins: null,
    description: "",
    lengthFt: 32.5,
    sizeBand: "medium",
    capacity: 12,
    amenities: ["grill", "sound", "shade", "suite"],
    coverUrl: "https://boats.test/1/card",
    photoUrls: ["https://boats.test/1/full", "https://boats.test/2/full"],
    previewUrls: ["https://boats.test/1/card", "https://boats.test/2/card"],
    skipperName: "Jorge",
    marina: VEROLME,
    itineraries: [
        itinerary("calm", "Quiet morning", 100_000, ["leisure"]),
        itinerary("toast", "Sunset toast", 200_000, ["celebration", "luxury"]),
    ],
};

export function searchPage(names = [BOAT.name], rest = {}) {
    const card = { ...BOAT, priceVaries: false, itinerary: BOAT.itineraries[1], fromTotalCents: 220_000 };
    return {
        items: names.map((name, index) => ({ ...card, name, id: index === 0 ? BOAT.id : name })),
        nextCursor: null,
        total: names.length,
        occasionCounts: { celebration: 5, leisure: 1, luxury: 0 },
        ...rest,
    };
}

/** What a server with this one boat answers, for `renderScreen`. The boat is taken on 14 March. */
export const CATALOGUE_REPLIES = {
    "GET /capabilities": { paymentMethods: ["pix", "card"], sandbox: false, socialSignIn: null },
    "GET /marinas": { items: [VEROLME, PORTO_VELEIRO] },
    "GET /marinas/pins": {
        items: [
            { marina: VEROLME, count: 3, fromTotalCents: 110_000 },
            { marina: PORTO_VELEIRO, count: 1, fromTotalCents: 250_050 },
        ],
    },
    "GET /suggestions": {
        cities: [VEROLME, PORTO_VELEIRO].map(({ city, state, lat, lng }) => ({ city, state, lat, lng, count: 1 })),
        periods: [
            { name: "next_weekend", from: "2027-03-13", to: "2027-03-14", pastMidnight: false },
            { name: "reveillon", from: "2027-12-31", to: "2027-12-31", pastMidnight: true },
        ],
    },
    "GET /vessels": ({ params: { date } }) => ({
        ...searchPage(),
        items: searchPage().items.map((card) => ({ ...card, date })),
    }),
    [`GET /vessels/${BOAT.id}`]: BOAT,
    [`GET /vessels/${BOAT.id}/free-dates`]: ({ params: { from = "", to = "9" } }) => ({
        dates: ["2027-03-13", "2027-03-20"].filter((date) => date >= from && date <= to),
    }),
};
