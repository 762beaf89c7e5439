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

function standingOf({ status, totalCents, paidCents }) {
    const isPending = status === "pending_payment";
    return {
        stage: isPending ? "collecting" : status,
        payStage: isPending ? "to_pay" : "closed",
        attemptUrl: null,
        owedCents: isPending ? totalCents - paidCents : 0,
        receivedCents: paidCents,
        returnedCents: 0,
        returningCents: 0,
        can: { pay: isPending, rebook: status === "expired" },
    };
}

/** A `standing` among the overrides changes only its own keys. */
export function aBooking({ standing = {}, ...overrides } = {}) {
    const booking = {
        id: "trip",
        code: "K7M2QX",
        inclusions: {},
        removedShares: [],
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
    return { ...booking, standing: { ...standingOf(booking), ...standing } };
}

/** Ana, Bia and Caio, of whom `paid` have paid. */
export function aGroupBooking(paid: string[] = [], overrides = {}) {
    const shares = ["Ana", "Bia", "Caio"].map((label, index) => {
        const amountCents = index === 0 ? 33_334 : 33_333;
        const share = {
            id: label,
            label,
            number: index + 1,
            amountCents,
            payerNames: [],
            linkUrl: `https://example.com/pay/${label}`,
        };
        return paid.includes(label)
            ? {
                  ...share,
                  status: "paid",
                  stage: "paid",
                  paidCents: amountCents,
                  owedCents: 0,
                  paidAt: "2027-03-01T12:00:00.000Z",
              }
            : { ...share, status: "open", stage: "to_pay", paidCents: 0, owedCents: amountCents, paidAt: null };
    });
    const paidCents = shares.reduce((sum, share) => sum + share.paidCents, 0);
    const groupUrl = "https://example.com/group/all";
    return aBooking({ paymentMode: "group", groupUrl, shares, paidCents, ...overrides });
}
