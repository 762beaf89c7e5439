import { SERVER_TIME_HEADER } from "@boat-rental/core";
import { createAction } from "@reduxjs/toolkit";
import type { BaseQueryFn } from "@reduxjs/toolkit/query";
import axios, { type AxiosAdapter, type AxiosInstance, type AxiosResponse } from "axios";
import type { ApiError } from "./api-error";

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
    url: string;
    method?: string;
    /** JSON, or a FormData for uploads. */
    body?: unknown;
    params?: Record<string, unknown>;
    headers?: Record<string, string | undefined>;
    /** For uploads, which may need longer than other calls. */
    timeoutMs?: number;
    responseType?: "arraybuffer";
}

/** The store hands this to its thunks. */
export interface ApiServices {
    http: AxiosInstance;
}

interface HostState {
    session: { token: string | null };
    connectivity: { deviceOnline: boolean };
}

interface Answered {
    /** How far the server's clock is ahead of the device's. */
    clockOffsetMs: number;
    /** The device reported no network when the request left, which the answer disproves. */
    wasAskedOffline: boolean;
}

export const serverAnswered = createAction<Answered>("server/answered");
export const serverLost = createAction("server/lost");
export const sessionRejected = createAction<{ code: string }>("server/sessionRejected");

export function createHttpClient(baseURL: string, adapter?: AxiosAdapter): AxiosInstance {
    return axios.create({ baseURL, adapter, validateStatus: null, transitional: { clarifyTimeoutError: true } });
}

function refusalOf(response: AxiosResponse<Partial<ApiError> | null>): ApiError {
    const { code = "unexpected", fields, amountCents, percent, bookingId, retryAfterSeconds } = response.data ?? {};
    return { status: response.status, code, fields, amountCents, percent, bookingId, retryAfterSeconds };
}

export const axiosBaseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, api) => {
    const { url, method = "GET", body, params, headers, timeoutMs = REQUEST_TIMEOUT_MS, responseType } = request;
    const currentState = (): HostState => api.getState() as HostState;
    const { token } = currentState().session;
    const wasAskedOffline = !currentState().connectivity.deviceOnline;
    if (method !== "GET" && wasAskedOffline) return { error: { status: null, code: "offline" } };

    let response: AxiosResponse;
    try {
        response = await (api.extra as ApiServices).http.request({
            url,
            method,
            data: body,
            params,
            responseType,
            // Without a body, axios would announce a form on a POST.
            headers: {
                "Content-Type": body === undefined ? false : undefined,
                Authorization: token ? `Bearer ${token}` : undefined,
                ...headers,
            },
            timeout: timeoutMs,
            signal: api.signal,
        });
    } catch (error) {
        if (!axios.isAxiosError(error)) throw error;
        if (api.signal.aborted) return { error: { status: null, code: "unexpected" } };
        api.dispatch(serverLost());
        return { error: { status: null, code: error.code === "ETIMEDOUT" ? "timeout" : "unreachable" } };
    }

    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    if (serverTime) {
        api.dispatch(serverAnswered({ clockOffsetMs: serverTime - Date.now(), wasAskedOffline }));
    } else if (response.status >= 500) {
        // A proxy answered for a server that is down.
        api.dispatch(serverLost());
        return { error: { status: null, code: "unreachable" } };
    }

    // A late answer to an earlier session must not end the present one.
    if (response.status === 401 && token && token === currentState().session.token) {
        api.dispatch(sessionRejected({ code: refusalOf(response).code }));
    }
    return response.status < 400 ? { data: response.data } : { error: refusalOf(response) };
};
