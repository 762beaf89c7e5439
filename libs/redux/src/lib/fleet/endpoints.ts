import {
    generatedApi,
    type ApiRequest,
    type FleetVessel,
    type ListVesselBookingsApiArg,
    type LookUpVesselsApiArg,
    type ListStaffTasksApiArg,
    type PaidPayout,
    type StaffBooking,
    type StaffTask,
    type Payout,
    type Upload,
    type VesselBooking,
} from "@boat-rental/api";

// What the generator cannot write: endless lists, and files.

interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

/** Enough for 15 MB over a weak mobile connection. */
const TRANSFER_TIMEOUT_MS = 180_000;

const infiniteQueryOptions = {
    initialPageParam: "",
    getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

function pageRequest(url: string, cursor: string, params?: object): ApiRequest {
    return { url, params: { ...params, cursor: cursor || undefined } };
}

export const fleetApi = generatedApi.injectEndpoints({
    endpoints: (build) => ({
        myVesselPages: build.infiniteQuery<Page<FleetVessel>, void, string>({
            infiniteQueryOptions,
            query: ({ pageParam }) => pageRequest("/me/vessels", pageParam),
            providesTags: ["fleet"],
        }),
        staffVesselPages: build.infiniteQuery<Page<FleetVessel>, LookUpVesselsApiArg, string>({
            infiniteQueryOptions,
            query: ({ queryArg, pageParam }) =>
                queryArg.status === "pending_review"
                    ? pageRequest("/staff/review-queue", pageParam)
                    : pageRequest("/staff/vessels", pageParam, queryArg),
            providesTags: ["fleet"],
        }),
        vesselBookingPages: build.infiniteQuery<Page<VesselBooking>, ListVesselBookingsApiArg, string>({
            infiniteQueryOptions,
            query: ({ queryArg: { id, when }, pageParam }) =>
                pageRequest(`/vessels/${id}/bookings`, pageParam, { when }),
            providesTags: ["bookings"],
        }),
        myPayoutPages: build.infiniteQuery<Page<Payout>, void, string>({
            infiniteQueryOptions,
            query: ({ pageParam }) => pageRequest("/me/payouts", pageParam),
            providesTags: ["bookings"],
        }),
        staffTaskPages: build.infiniteQuery<Page<StaffTask>, ListStaffTasksApiArg, string>({
            infiniteQueryOptions,
            query: ({ queryArg, pageParam }) => pageRequest("/staff/tasks", pageParam, queryArg),
            providesTags: ["bookings", "fleet"],
        }),
        paidPayoutPages: build.infiniteQuery<Page<PaidPayout>, void, string>({
            infiniteQueryOptions,
            query: ({ pageParam }) => pageRequest("/staff/payouts", pageParam),
            providesTags: ["bookings"],
        }),
        staffBookingPages: build.infiniteQuery<Page<StaffBooking>, string, string>({
            infiniteQueryOptions,
            query: ({ queryArg: q, pageParam }) => pageRequest("/staff/bookings", pageParam, { q }),
            providesTags: ["bookings"],
        }),
        sendFile: build.mutation<Upload, { kind: "photos" | "documents"; body: FormData }>({
            query: ({ kind, body }) => ({
                url: `/uploads/${kind}`,
                method: "POST",
                body,
                // Outside a browser, axios would announce a URL-encoded form.
                headers: { "Content-Type": "multipart/form-data" },
                timeoutMs: TRANSFER_TIMEOUT_MS,
            }),
        }),
        // A mutation, so that no cache keeps someone's papers.
        downloadDocument: build.mutation<ArrayBuffer, string>({
            query: (id) => ({ url: `/documents/${id}`, responseType: "arraybuffer", timeoutMs: TRANSFER_TIMEOUT_MS }),
        }),
    }),
});
