import { Agent } from "node:https";
import type { SecureContext } from "node:tls";
import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { z } from "zod";
import type { Clock } from "../../domain/clock";

export interface BankAccess {
    apiUrl: string;
    tokenUrl: string;
    clientId: string;
    /** A bank that issues none knows the client by its certificate, and by its id in each request. */
    clientSecret: string | undefined;
    tokenFormat: "form" | "json";
    /** Sent with every request, the one for a token included. */
    extraHeaders: Record<string, string>;
    extraQuery: Record<string, string>;
    /** The client certificate, and the authorities that vouch for the bank. */
    identity: SecureContext;
    clock: Clock;
}

const TIMEOUT_MS = 10_000;
const MAX_ANSWER_BYTES = 1024 * 1024;
const SCOPES = "cob.read cob.write pix.read pix.write webhook.write";
/** A token is replaced after this part of its life, so that none expires on its way to the bank. */
const TOKEN_LIFE_USED = 0.9;

const Grant = z.object({ access_token: z.string(), expires_in: z.coerce.number().default(300) });

/** RFC 7807 from the API, RFC 6749 from the token address, or the `nome` and `mensagem` of some banks. */
const Problem = z.object({
    title: z.string().optional(),
    error: z.string().optional(),
    nome: z.string().optional(),
    mensagem: z.string().optional(),
    violacoes: z.array(z.object({ razao: z.string().optional() })).optional(),
});

/** Those banks answer 400 in place of 404, under these names. */
const Absence = z.object({ nome: z.enum(["cobranca_nao_encontrada", "devolucao_nao_encontrada"]) });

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
    const { title, error, nome, mensagem, violacoes = [] } = Problem.safeParse(data).data ?? {};
    const reasons = [title, error, nome, mensagem, ...violacoes.map(({ razao }) => razao)];
    return [`The bank answered ${status} to ${call}`, ...reasons].filter(Boolean).join(": ");
}

function refusalIn({ status, data }: AxiosResponse): number | undefined {
    if (typeof data !== "object") return undefined;
    return status === 400 && Absence.safeParse(data).success ? 404 : status;
}

function bodyOf<Body>(call: string, answer: AxiosResponse, shape: z.ZodType<Body>): Body {
    if (answer.status >= 300) throw new BankError(describeFailure(call, answer), refusalIn(answer));
    const body = shape.safeParse(answer.data);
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
            headers: { ...(!access.clientSecret && { client_id: access.clientId }), ...access.extraHeaders },
            params: access.extraQuery,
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
        const call = `${method} /${path.split(/[/?]/)[1]}`;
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
        const { tokenUrl, clientId, clientSecret, tokenFormat, clock } = this.access;
        const fields = {
            grant_type: "client_credentials",
            scope: SCOPES,
            ...(!clientSecret && { client_id: clientId }),
        };
        const call = "the request for a token";
        const answer = await this.send(call, {
            method: "POST",
            url: tokenUrl,
            ...(clientSecret && { auth: { username: clientId, password: clientSecret } }),
            data: tokenFormat === "json" ? fields : new URLSearchParams(fields),
        });
        // Not a refusal: a 400 or 404 here says nothing about the charge that the token was wanted for.
        if (answer.status >= 300) throw new BankError(describeFailure(call, answer));
        const grant = bodyOf(call, answer, Grant);
        this.token = { value: grant.access_token, renewAt: clock.now() + grant.expires_in * 1000 * TOKEN_LIFE_USED };
        return grant.access_token;
    }

    private send(call: string, request: AxiosRequestConfig): Promise<AxiosResponse> {
        const signal = AbortSignal.timeout(TIMEOUT_MS);
        return this.http.request({ ...request, signal }).catch((error: NodeJS.ErrnoException) => {
            throw new BankError(`The bank did not answer ${call}: ${signal.aborted ? "timed out" : error.code}`);
        });
    }
}
