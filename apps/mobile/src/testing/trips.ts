export const MARINA = {
    id: "marina",
    name: "Marina Verolme",
    address: "Jacuecanga",
    city: "Angra dos Reis",
    state: "RJ",
    lat: -22.993,
    lng: -44.246,
};

export function aBoat(priceCents = 200_000) {
    const itinerary = {
        id: "islands",
        title: "Ilhas",
        stops: [],
        durationHours: 6,
        priceCents,
        totalCents: Math.round(priceCents * 1.1),
        startTimes: ["09:00", "14:00"],
        occasions: ["leisure"],
        tariff: { priceCents, weekendPriceCents: null, seasons: [], seasonalOnly: false },
        inclusions: {},
    };
    return { id: "boat", name: "Maré Mansa", capacity: 8, coverUrl: null, marina: MARINA, itineraries: [itinerary] };
}

export function aBooking(overrides = {}) {
    return {
        id: "trip",
        vesselId: "boat",
        itineraryId: "islands",
        vesselName: "Maré Mansa",
        photoUrl: null,
        itineraryTitle: "Ilhas",
        skipperName: "Tião",
        marina: MARINA,
        date: "2027-03-13",
        startTime: "09:00",
        startsAt: "2027-03-13T12:00:00.000Z",
        durationHours: 6,
        partySize: 3,
        priceCents: 90_909,
        feeCents: 9091,
        totalCents: 100_000,
        paidCents: 0,
        paymentMode: "full",
        installments: 1,
        status: "pending_payment",
        holdUntil: "2027-03-01T12:30:00.000Z",
        paymentUrl: "https://example.com/pay/whole",
        groupUrl: null,
        cancelRefusal: null,
        dateChangeRefusal: "not_confirmed",
        shares: [],
        payments: [],
        refunds: [],
        history: [],
        ...overrides,
    };
}

/** Ana, Bia and Caio, of whom `paid` have paid. */
export function aGroupBooking(paid: string[] = [], overrides = {}) {
    const shares = ["Ana", "Bia", "Caio"].map((label, index) => ({
        id: label,
        label,
        amountCents: index === 0 ? 33_334 : 33_333,
        linkUrl: `https://example.com/pay/${label}`,
        status: paid.includes(label) ? "paid" : "open",
        paidAt: paid.includes(label) ? "2027-03-01T12:00:00.000Z" : null,
    }));
    const paidCents = shares.reduce((sum, share) => sum + (share.paidAt ? share.amountCents : 0), 0);
    const groupUrl = "https://example.com/group/all";
    return aBooking({ paymentMode: "group", groupUrl, shares, paidCents, ...overrides });
}
