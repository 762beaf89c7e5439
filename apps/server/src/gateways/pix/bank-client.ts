import { Agent } from "node:https";
import type { SecureContext } from "node:tls";
import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { z } from "zod";
import type { Clock } from "../../domain/clock";

export interface BankAccess {
    apiUrl: string;
    tokenUrl: string;
    clientId: string;
    clientSecret: string;
    /** The client certificate, and the authorities that vouch for the bank. */
    identity: SecureContext;
    clock: Clock;
    timeoutMs?: number;
}

const TIMEOUT_MS = 10_000;
const MAX_ANSWER_BYTES = 1024 * 1024;
const SCOPES = "cob.read cob.write pix.read pix.write webhook.write";
/** A token is replaced after this part of its life, so that none expires on its way to the bank. */
const TOKEN_LIFE_USED = 0.9;

const Grant = z.object({ access_token: z.string(), expires_in: z.coerce.number().default(300) });

/** RFC 7807 from the API, or RFC 6749 from the token address. */
const Problem = z.object({
    title: z.string().optional(),
    error: z.string().optional(),
    violacoes: z.array(z.object({ razao: z.string().optional() })).optional(),
});

/** Holds no part of the request, whose headers carry the credentials. */
export class BankError extends Error {
    constructor(
        message: string,
        /** Set when the bank itself turned the request down, and not when something on the way did. */
        readonly refusal?: number
    ) {
        super(message);
    }
}

export function isRefusal(error: unknown, status: number): boolean {
    return error instanceof BankError && error.refusal === status;
}

function describeFailure(call: string, { status, data }: AxiosResponse): string {
    const problem = Problem.safeParse(data).data;
    const reasons = [problem?.title, problem?.error, ...(problem?.violacoes ?? []).map(({ razao }) => razao)];
    return [`The bank answered ${status} to ${call}`, ...reasons].filter(Boolean).join(": ");
}

function bodyOf<Body>(call: string, answer: AxiosResponse, shape: z.ZodType<Body>): Body {
    const { status, data } = answer;
    if (status >= 300)
        throw new BankError(describeFailure(call, answer), typeof data === "object" ? status : undefined);
    const body = shape.safeParse(data);
    if (body.success) return body.data;
    const fields = body.error.issues.map(({ path }) => path.join(".") || "body").join(", ");
    throw new BankError(`The bank's answer to ${call} does not follow the standard: ${fields}`);
}

/** A bank's Pix API: OAuth2 client credentials over mutual TLS. */
export class BankClient {
    private readonly http: AxiosInstance;
    private token: { value: string; renewAt: number } | undefined;
    private renewal: Promise<string> | undefined;

    constructor(private readonly access: BankAccess) {
        this.http = axios.create({
            baseURL: access.apiUrl,
            httpsAgent: new Agent({ secureContext: access.identity, keepAlive: true }),
            proxy: false,
            maxRedirects: 0,
            maxContentLength: MAX_ANSWER_BYTES,
            validateStatus: null,
        });
    }

    async call<Body>(
        method: "GET" | "PUT" | "PATCH",
        path: string,
        shape: z.ZodType<Body>,
        data?: object
    ): Promise<Body> {
        // The rest of a path is an id or the Pix key, which may be a CPF.
        const call = `${method} /${path.split("/")[1]}`;
        const sendWith = (token: string): Promise<AxiosResponse> =>
            this.send(call, { method, url: path, data, headers: { authorization: `Bearer ${token}` } });

        const token = await this.currentToken();
        const answer = await sendWith(token);
        if (answer.status !== 401) return bodyOf(call, answer, shape);
        // A bank may revoke a token early, for instance when another process asks for one.
        if (this.token?.value === token) this.token = undefined;
        return bodyOf(call, await sendWith(await this.currentToken()), shape);
    }

    /** Answers null only when the bank itself says that there is no such thing. */
    find<Body>(path: string, shape: z.ZodType<Body>): Promise<Body | null> {
        return this.call("GET", path, shape).catch((error: unknown) => {
            if (isRefusal(error, 404)) return null;
            throw error;
        });
    }

    private async currentToken(): Promise<string> {
        if (this.token && this.access.clock.now() < this.token.renewAt) return this.token.value;
        return (this.renewal ??= this.renewToken().finally(() => (this.renewal = undefined)));
    }

    private async renewToken(): Promise<string> {
        const { tokenUrl, clientId, clientSecret, clock } = this.access;
        const call = "the request for a token";
        const answer = await this.send(call, {
            method: "POST",
            url: tokenUrl,
            auth: { username: clientId, password: clientSecret },
            data: new URLSearchParams({ grant_type: "client_credentials", scope: SCOPES }),
        });
        // Not a refusal: a 400 or 404 here says nothing about the charge that the token was wanted for.
        if (answer.status >= 300) throw new BankError(describeFailure(call, answer));
        const grant = bodyOf(call, answer, Grant);
        this.token = { value: grant.access_token, renewAt: clock.now() + grant.expires_in * 1000 * TOKEN_LIFE_USED };
        return grant.access_token;
    }

    private send(call: string, request: AxiosRequestConfig): Promise<AxiosResponse> {
        const signal = AbortSignal.timeout(this.access.timeoutMs ?? TIMEOUT_MS);
        return this.http.request({ ...request, signal }).catch((error: NodeJS.ErrnoException) => {
            throw new BankError(`The bank did not answer ${call}: ${signal.aborted ? "timed out" : error.code}`);
        });
    }
}
