import { baseApi as api } from "../base-api";
export const addTagTypes = ["account", "catalogue", "bookings"] as const;
const injectedRtkApi = api
    .enhanceEndpoints({
        addTagTypes,
    })
    .injectEndpoints({
        endpoints: (build) => ({
            checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
                query: () => ({ url: `/health` }),
                providesTags: [],
            }),
            getCapabilities: build.query<GetCapabilitiesApiResponse, GetCapabilitiesApiArg>({
                query: () => ({ url: `/capabilities` }),
                providesTags: [],
            }),
            register: build.mutation<RegisterApiResponse, RegisterApiArg>({
                query: (queryArg) => ({
                    url: `/auth/register`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["account"],
            }),
            logIn: build.mutation<LogInApiResponse, LogInApiArg>({
                query: (queryArg) => ({
                    url: `/auth/login`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["account"],
            }),
            logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
                query: () => ({ url: `/auth/logout`, method: "POST" }),
                invalidatesTags: [],
            }),
            getMe: build.query<GetMeApiResponse, GetMeApiArg>({
                query: () => ({ url: `/me` }),
                providesTags: ["account"],
            }),
            listMarinas: build.query<ListMarinasApiResponse, ListMarinasApiArg>({
                query: () => ({ url: `/marinas` }),
                providesTags: ["catalogue"],
            }),
            listMarinaPins: build.query<ListMarinaPinsApiResponse, ListMarinaPinsApiArg>({
                query: (queryArg) => ({
                    url: `/marinas/pins`,
                    params: {
                        city: queryArg.city,
                        marinaId: queryArg.marinaId,
                        date: queryArg.date,
                        partySize: queryArg.partySize,
                        type: queryArg["type"],
                        sizeBand: queryArg.sizeBand,
                        occasion: queryArg.occasion,
                    },
                }),
                providesTags: ["catalogue", "bookings"],
            }),
            searchVessels: build.query<SearchVesselsApiResponse, SearchVesselsApiArg>({
                query: (queryArg) => ({
                    url: `/vessels`,
                    params: {
                        city: queryArg.city,
                        marinaId: queryArg.marinaId,
                        date: queryArg.date,
                        partySize: queryArg.partySize,
                        type: queryArg["type"],
                        sizeBand: queryArg.sizeBand,
                        occasion: queryArg.occasion,
                        sort: queryArg.sort,
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ["catalogue", "bookings"],
            }),
            getVessel: build.query<GetVesselApiResponse, GetVesselApiArg>({
                query: (queryArg) => ({ url: `/vessels/${queryArg.id}` }),
                providesTags: ["catalogue"],
            }),
            getFreeDates: build.query<GetFreeDatesApiResponse, GetFreeDatesApiArg>({
                query: (queryArg) => ({
                    url: `/vessels/${queryArg.id}/free-dates`,
                    params: {
                        from: queryArg["from"],
                        to: queryArg.to,
                        startTime: queryArg.startTime,
                    },
                }),
                providesTags: ["catalogue", "bookings"],
            }),
            createBooking: build.mutation<CreateBookingApiResponse, CreateBookingApiArg>({
                query: (queryArg) => ({
                    url: `/bookings`,
                    method: "POST",
                    body: queryArg.body,
                    headers: {
                        "idempotency-key": queryArg["idempotency-key"],
                    },
                }),
                invalidatesTags: ["bookings"],
            }),
            listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
                query: (queryArg) => ({
                    url: `/bookings`,
                    params: {
                        tab: queryArg.tab,
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ["bookings"],
            }),
            getBooking: build.query<GetBookingApiResponse, GetBookingApiArg>({
                query: (queryArg) => ({ url: `/bookings/${queryArg.id}` }),
                providesTags: ["bookings"],
            }),
            splitBooking: build.mutation<SplitBookingApiResponse, SplitBookingApiArg>({
                query: (queryArg) => ({
                    url: `/bookings/${queryArg.id}/group`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["bookings"],
            }),
            previewCancellation: build.query<PreviewCancellationApiResponse, PreviewCancellationApiArg>({
                query: (queryArg) => ({ url: `/bookings/${queryArg.id}/cancellation` }),
                providesTags: ["bookings"],
            }),
            cancelBooking: build.mutation<CancelBookingApiResponse, CancelBookingApiArg>({
                query: (queryArg) => ({
                    url: `/bookings/${queryArg.id}/cancel`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["bookings"],
            }),
            changeBookingDate: build.mutation<ChangeBookingDateApiResponse, ChangeBookingDateApiArg>({
                query: (queryArg) => ({
                    url: `/bookings/${queryArg.id}/change-date`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["bookings"],
            }),
            rebook: build.mutation<RebookApiResponse, RebookApiArg>({
                query: (queryArg) => ({
                    url: `/bookings/${queryArg.id}/rebook`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["bookings"],
            }),
            callOffBooking: build.mutation<CallOffBookingApiResponse, CallOffBookingApiArg>({
                query: (queryArg) => ({
                    url: `/bookings/${queryArg.id}/call-off`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["bookings"],
            }),
            startAttempt: build.mutation<StartAttemptApiResponse, StartAttemptApiArg>({
                query: (queryArg) => ({
                    url: `/pay/${queryArg.token}/attempts`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: [],
            }),
        }),
        overrideExisting: false,
    });
export { injectedRtkApi as generatedApi };
export type CheckHealthApiResponse = /** status 200 Default Response */ Done;
export type CheckHealthApiArg = void;
export type GetCapabilitiesApiResponse = /** status 200 Default Response */ Capabilities;
export type GetCapabilitiesApiArg = void;
export type RegisterApiResponse = /** status 201 Default Response */ SignedIn;
export type RegisterApiArg = {
    body: {
        name: string;
        cpf: string;
        phone: string;
        email: string;
        password: string;
        language?: "pt-BR" | "en";
    };
};
export type LogInApiResponse = /** status 200 Default Response */ SignedIn;
export type LogInApiArg = {
    body: {
        email: string;
        password: string;
    };
};
export type LogOutApiResponse = /** status 200 Default Response */ Done;
export type LogOutApiArg = void;
export type GetMeApiResponse = /** status 200 Default Response */ User;
export type GetMeApiArg = void;
export type ListMarinasApiResponse = /** status 200 Default Response */ {
    items: Marina[];
};
export type ListMarinasApiArg = void;
export type ListMarinaPinsApiResponse = /** status 200 Default Response */ {
    items: MarinaPin[];
};
export type ListMarinaPinsApiArg = {
    /** Case and accents do not matter. */
    city?: string;
    marinaId?: string;
    /** YYYY-MM-DD */
    date?: string;
    partySize?: number;
    type?: "speedboat" | "yacht" | "sailboat" | "other";
    sizeBand?: "small" | "medium" | "large";
    occasion?: "celebration" | "leisure" | "luxury";
};
export type SearchVesselsApiResponse = /** status 200 Default Response */ SearchPage;
export type SearchVesselsApiArg = {
    /** Case and accents do not matter. */
    city?: string;
    marinaId?: string;
    /** YYYY-MM-DD */
    date?: string;
    partySize?: number;
    type?: "speedboat" | "yacht" | "sailboat" | "other";
    sizeBand?: "small" | "medium" | "large";
    occasion?: "celebration" | "leisure" | "luxury";
    /** `price` is lowest first and `capacity` largest first. */
    sort?: "recommended" | "price" | "capacity";
    cursor?: string;
};
export type GetVesselApiResponse = /** status 200 Default Response */ Vessel;
export type GetVesselApiArg = {
    id: string;
};
export type GetFreeDatesApiResponse = /** status 200 Default Response */ FreeDates;
export type GetFreeDatesApiArg = {
    /** YYYY-MM-DD. Left out, the first bookable date. */
    from?: string;
    /** YYYY-MM-DD, included. Left out, the last bookable date. */
    to?: string;
    /** HH:mm. Left out, any of the vessel's start times. */
    startTime?: string;
    id: string;
};
export type CreateBookingApiResponse = /** status 201 Default Response */ Booking;
export type CreateBookingApiArg = {
    "idempotency-key"?: string;
    body: {
        vesselId: string;
        itineraryId: string;
        /** YYYY-MM-DD */
        date: string;
        /** HH:mm, Brasília time */
        startTime: string;
        partySize: number;
        paymentMode: "full" | "installments" | "group";
        installments?: number | null;
        expectedTotalCents?: number | null;
    };
};
export type ListBookingsApiResponse = /** status 200 Default Response */ {
    items: Booking[];
    nextCursor: string | null;
};
export type ListBookingsApiArg = {
    tab?: "upcoming" | "pending" | "past";
    cursor?: string;
};
export type GetBookingApiResponse = /** status 200 Default Response */ Booking;
export type GetBookingApiArg = {
    id: string;
};
export type SplitBookingApiResponse = /** status 200 Default Response */ Booking;
export type SplitBookingApiArg = {
    id: string;
    body: {
        shares: {
            label?: string | null;
        }[];
    };
};
export type PreviewCancellationApiResponse = /** status 200 Default Response */ CancellationPreview;
export type PreviewCancellationApiArg = {
    id: string;
};
export type CancelBookingApiResponse = /** status 200 Default Response */ Booking;
export type CancelBookingApiArg = {
    id: string;
    body: {
        expectedRefundCents?: number | null;
    };
};
export type ChangeBookingDateApiResponse = /** status 200 Default Response */ Booking;
export type ChangeBookingDateApiArg = {
    id: string;
    body: {
        /** YYYY-MM-DD */
        date: string;
    };
};
export type RebookApiResponse = /** status 201 Default Response */ Booking;
export type RebookApiArg = {
    id: string;
    body: {
        /** The old total when left out. */
        expectedTotalCents?: number | null;
    };
};
export type CallOffBookingApiResponse = /** status 200 Default Response */ Done;
export type CallOffBookingApiArg = {
    id: string;
    body: {
        reason: "weather" | "breakdown" | "no_show";
    };
};
export type StartAttemptApiResponse = /** status 201 Default Response */ {
    paymentId: string;
    url: string;
};
export type StartAttemptApiArg = {
    token: string;
    body: {
        method: "pix" | "card";
        installments?: number | null;
        payerName?: string | null;
    };
};
export type Done = {
    ok: true;
};
export type ErrorBody = {
    /** Stable. The app translates it. */
    code: string;
    message: string;
    /** A stable code for each field at fault. */
    fields?: {
        [key: string]: string;
    };
    /** The new amount, when a price or refund changed. */
    amountCents?: number;
};
export type Capabilities = {
    paymentMethods: ("pix" | "card")[];
    /** No real money moves. */
    sandbox: boolean;
    /** The provider's name, when one is configured. */
    socialSignIn: string | null;
};
export type User = {
    id: string;
    name: string;
    email: string;
    phone: string;
    cpf: string;
    roles: ("renter" | "owner" | "staff")[];
    language: "pt-BR" | "en";
    hasPassword: boolean;
    /** ISO 8601 instant */
    createdAt: string;
    deletionRequestedAt: string | null;
};
export type SignedIn = {
    token: string;
    user: User;
};
export type Marina = {
    id: string;
    name: string;
    address: string;
    city: string;
    state: string;
    lat: number;
    lng: number;
};
export type MarinaPin = {
    marina: Marina;
    count: number;
    /** With the service fee. */
    fromTotalCents: number;
};
export type ItineraryOutline = {
    id: string;
    title: string;
    stops: string[];
    durationHours: number;
    /** With the service fee. */
    totalCents: number;
    occasions: ("celebration" | "leisure" | "luxury")[];
};
export type VesselCard = {
    id: string;
    name: string;
    type: "speedboat" | "yacht" | "sailboat" | "other";
    lengthFt: number;
    sizeBand: "small" | "medium" | "large";
    capacity: number;
    amenities: (
        | "grill"
        | "cooler"
        | "sound"
        | "toilet"
        | "shade"
        | "floating_mat"
        | "snorkel"
        | "suite"
        | "air_conditioning"
    )[];
    /** The first photo, in card size. */
    coverUrl: string | null;
    marina: {
        id: string;
        name: string;
        city: string;
        state: string;
    };
    coverFullUrl: string | null;
    /** With the service fee. */
    fromTotalCents: number;
    itinerary: ItineraryOutline;
};
export type OccasionCounts = {
    celebration: number;
    leisure: number;
    luxury: number;
};
export type SearchPage = {
    items: VesselCard[];
    nextCursor: string | null;
    /** On the first page: how many vessels match. */
    total?: number;
    occasionCounts?: OccasionCounts;
    /** On an empty first page, when only the date is in the way. In calendar order. */
    nearestFreeDates?: string[];
};
export type Itinerary = {
    id: string;
    title: string;
    stops: string[];
    durationHours: number;
    /** With the service fee. */
    totalCents: number;
    occasions: ("celebration" | "leisure" | "luxury")[];
    description: string;
    priceCents: number;
    startTimes: string[];
};
export type Vessel = {
    id: string;
    name: string;
    type: "speedboat" | "yacht" | "sailboat" | "other";
    lengthFt: number;
    sizeBand: "small" | "medium" | "large";
    capacity: number;
    amenities: (
        | "grill"
        | "cooler"
        | "sound"
        | "toilet"
        | "shade"
        | "floating_mat"
        | "snorkel"
        | "suite"
        | "air_conditioning"
    )[];
    /** The first photo, in card size. */
    coverUrl: string | null;
    /** In full size, cover first. */
    photoUrls: string[];
    /** First name only. */
    skipperName: string;
    marina: Marina;
    itineraries: Itinerary[];
};
export type FreeDates = {
    dates: string[];
};
export type Share = {
    id: string;
    /** Empty when none was given. The first share is the organiser's. */
    label: string;
    amountCents: number;
    linkUrl: string;
    providerRef: string | null;
    status: "open" | "paid" | "refunded" | "expired";
    paidAt: string | null;
    /** Paid through "pay the rest". */
    coveredByOrganiser: boolean;
};
export type Payment = {
    id: string;
    shareId: string | null;
    providerRef: string | null;
    payerName: string | null;
    amountCents: number;
    countedCents: number;
    method: "pix" | "card";
    installments: number;
    status: "pending" | "succeeded" | "failed" | "refunded";
    /** The payer has done their part, and the provider has not answered yet. */
    processing: boolean;
};
export type Refund = {
    id: string;
    paymentId: string;
    amountCents: number;
    cause: "surplus" | "expiry" | "cancellation";
    status: "pending" | "succeeded" | "manual";
};
export type Activity = {
    kind:
        | "created"
        | "links_created"
        | "payment"
        | "surplus_payment"
        | "confirmed"
        | "date_changed"
        | "cancelled"
        | "expired"
        | "completed"
        | "refund_returned";
    /** ISO 8601 instant */
    at: string;
    shareId: string | null;
    amountCents: number | null;
    /** The new date, for date_changed. */
    date: string | null;
};
export type Booking = {
    id: string;
    renterId: string;
    vesselId: string;
    itineraryId: string;
    vesselName: string;
    vesselType: "speedboat" | "yacht" | "sailboat" | "other";
    photoUrl: string | null;
    itineraryTitle: string;
    /** First name only. */
    skipperName: string;
    marina: Marina;
    date: string;
    startTime: string;
    /** ISO 8601 instant */
    startsAt: string;
    durationHours: number;
    partySize: number;
    priceCents: number;
    feeCents: number;
    totalCents: number;
    /** What counts toward the total. */
    paidCents: number;
    paymentMode: "full" | "installments" | "group";
    installments: number;
    status: "pending_payment" | "confirmed" | "cancelled" | "expired" | "completed";
    /** The payment deadline, in every mode. */
    holdUntil: string;
    groupDeadline: string | null;
    /** ISO 8601 instant */
    createdAt: string;
    cancelledAt: string | null;
    cancelledBy: ("renter" | "owner" | "staff") | null;
    cancelReason: ("weather" | "breakdown" | "no_show" | "vessel_suspended") | null;
    refundCents: number | null;
    /** The renter's own page: the whole amount, or the rest of a group's. */
    paymentUrl: string;
    groupUrl: string | null;
    /** Why it cannot be cancelled now. */
    cancelRefusal: ("booking_closed" | "trip_started") | null;
    /** Why its date cannot be changed now. */
    dateChangeRefusal:
        | (
              | "booking_closed"
              | "not_confirmed"
              | "date_change_used"
              | "date_change_too_late"
              | "date_change_price_differs"
          )
        | null;
    shares: Share[];
    /** Oldest first. */
    payments: Payment[];
    refunds: Refund[];
    /** Oldest first. */
    history: Activity[];
};
export type CancellationPreview = {
    refundCents: number;
    percent: number;
    payers: {
        paymentId: string;
        shareId: string | null;
        paidCents: number;
        refundCents: number;
    }[];
};
export const {
    useCheckHealthQuery,
    useLazyCheckHealthQuery,
    useGetCapabilitiesQuery,
    useLazyGetCapabilitiesQuery,
    useRegisterMutation,
    useLogInMutation,
    useLogOutMutation,
    useGetMeQuery,
    useLazyGetMeQuery,
    useListMarinasQuery,
    useLazyListMarinasQuery,
    useListMarinaPinsQuery,
    useLazyListMarinaPinsQuery,
    useSearchVesselsQuery,
    useLazySearchVesselsQuery,
    useGetVesselQuery,
    useLazyGetVesselQuery,
    useGetFreeDatesQuery,
    useLazyGetFreeDatesQuery,
    useCreateBookingMutation,
    useListBookingsQuery,
    useLazyListBookingsQuery,
    useGetBookingQuery,
    useLazyGetBookingQuery,
    useSplitBookingMutation,
    usePreviewCancellationQuery,
    useLazyPreviewCancellationQuery,
    useCancelBookingMutation,
    useChangeBookingDateMutation,
    useRebookMutation,
    useCallOffBookingMutation,
    useStartAttemptMutation,
} = injectedRtkApi;
