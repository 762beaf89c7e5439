import { createApi } from "@reduxjs/toolkit/query/react";
import { axiosBaseQuery } from "./base-query";

export const baseApi = createApi({
    baseQuery: axiosBaseQuery,
    // Dates and payments change under our feet: show what is cached, and ask again.
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
    endpoints: () => ({}),
});
