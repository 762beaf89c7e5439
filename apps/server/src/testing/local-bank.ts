import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import formBody from "@fastify/formbody";
import Fastify, { type FastifyReply, type FastifyRequest } from "fastify";
import { pixGatewayFrom } from "../cli/payment-settings";
import { systemClock, type Clock } from "../domain/clock";
import { BANK_KINDS, type BankHabits, type BankKind } from "./local-bank-habits";
import { makeCertificates } from "./certificates";
import { BankLedger, PIX_KEY, problem, type BankAnswer, type ChargeOrder } from "./local-bank-ledger";

const CLIENT = { clientId: "a-bordo", clientSecret: "a-secret-for-the-local-bank" };
export const TOKEN_SECONDS = 3600;

export interface BankFault {
    /** Matched against the method and route, such as "PUT /cob/:txid". */
    call: RegExp;
    times?: number;
    delayMs?: number;
    /** Runs first, for something that happens while the request is on its way. */
    meanwhile?: () => unknown;
    /** Sent in place of the real answer. */
    answer?: BankAnswer;
    /** The request takes effect, and then its answer is lost. */
    losesAnswer?: boolean;
}

type Params = Record<"txid" | "e2eid" | "id" | "chave", string>;
type Body = ChargeOrder & { valor: string; webhookUrl: string; grant_type: string; scope: string; client_id?: string };
type BankRequest = FastifyRequest<{ Params: Params; Body: Body; Querystring: Record<string, string> }>;

interface Exchange {
    method: string;
    route: string;
    params: Partial<Params>;
    body: Body | undefined;
    answer: BankAnswer;
}

const txidOf = (paymentId: string) => paymentId.replaceAll("-", "");
const ABSENCES: Record<string, string> = {
    CobNaoEncontrado: "cobranca_nao_encontrada",
    PixDevolucaoNaoEncontrada: "devolucao_nao_encontrada",
};

function withNamedError({ status, body }: BankAnswer): BankAnswer {
    if (status < 400 || !body || !("title" in body)) return { status, body };
    const absence = ABSENCES[String(body.title)];
    return { status: absence ? 400 : status, body: { nome: absence ?? body.title, mensagem: "Requisição recusada" } };
}

/** A bank on loopback that speaks the Central Bank's Pix API over mutual TLS, and misbehaves on request. */
export async function startLocalBank(clock: Clock = systemClock, kind: BankKind = "follows the standard") {
    const habits: BankHabits = BANK_KINDS[kind].habits;
    const certificates = await makeCertificates();
    const app = Fastify({
        https: { ...certificates.server, requestCert: true, rejectUnauthorized: true },
        forceCloseConnections: true,
    });
    await app.register(formBody);
    const ledger = new BankLedger({ now: () => clock.now() + (habits.clockErrorMs ?? 0) });
    const tokens = new Map<string, number>();
    const faults: BankFault[] = [];
    const traffic: Exchange[] = [];
    const webhook = { url: "" };
    let news: object[] = [];

    function mayCall(route: string, { headers, query }: BankRequest): boolean {
        const { applicationKey, hasNoSecret } = habits;
        if (applicationKey && query[applicationKey.name] !== applicationKey.value) return false;
        if (route === "/token") return true;
        if (hasNoSecret && headers.client_id !== CLIENT.clientId) return false;
        return clock.now() < (tokens.get(headers.authorization ?? "") ?? 0);
    }

    function serve(
        method: string,
        route: string,
        handle: (params: Params, body: Body, request: BankRequest) => BankAnswer
    ) {
        async function handler(request: BankRequest, reply: FastifyReply) {
            const { params, body } = request;
            const fault = faults.find(({ call, times = 1 }) => times > 0 && call.test(`${method} ${route}`));
            if (fault) fault.times = (fault.times ?? 1) - 1;
            await fault?.meanwhile?.();
            if (fault?.delayMs) await sleep(fault.delayMs);
            const standard =
                fault?.answer ??
                (mayCall(route, request) ? handle(params, body, request) : problem(401, "AcessoNegado"));
            const answer = habits.namesErrors ? withNamedError(standard) : standard;
            traffic.push({ method, route, params: { ...params }, body, answer: structuredClone(answer) });
            if (fault?.losesAnswer) return reply.hijack().raw.destroy();
            if (answer.status >= 400 && answer.body) reply.type("application/problem+json");
            return reply.code(answer.status).send(answer.body);
        }
        app.route({ method, url: `/v2${route}`, handler });
    }

    serve("POST", "/token", (_params, form, { headers: { authorization, "content-type": format = "" } }) => {
        if (format.includes("json") !== Boolean(habits.wantsJsonForToken)) return problem(400, "RequisicaoInvalida");
        const isClient = habits.hasNoSecret
            ? !authorization && form.client_id === CLIENT.clientId
            : authorization === `Basic ${btoa(`${CLIENT.clientId}:${CLIENT.clientSecret}`)}`;
        if (!isClient || form.grant_type !== "client_credentials")
            return { status: 401, body: { error: "invalid_client" } };
        const token = randomUUID();
        tokens.set(`Bearer ${token}`, clock.now() + TOKEN_SECONDS * 1000);
        return { status: 200, body: { access_token: token, token_type: "Bearer", expires_in: TOKEN_SECONDS } };
    });
    serve("GET", "/cob/:txid", ({ txid }) => ledger.readCharge(txid));
    serve("PUT", "/cob/:txid", ({ txid }, body) => ledger.putCharge(txid, body));
    serve("PATCH", "/cob/:txid", ({ txid }, body) => ledger.patchCharge(txid, body));
    serve("GET", "/pix", (_params, _body, { query }) => ledger.listTransfers(query));
    serve("GET", "/pix/:e2eid/devolucao/:id", ({ e2eid, id }) => ledger.readRefund(e2eid, id));
    serve("PUT", "/pix/:e2eid/devolucao/:id", ({ e2eid, id }, body) => ledger.putRefund(e2eid, id, body));
    serve("PUT", "/webhook/:chave", ({ chave }, { webhookUrl }, { headers }) => {
        const lacksHeader = habits.webhookHeader && headers[habits.webhookHeader] !== "true";
        if (chave !== PIX_KEY || lacksHeader) return problem(400, "WebhookOperacaoInvalida");
        webhook.url = webhookUrl;
        return { status: 200 };
    });
    const apiUrl = `${await app.listen({ host: "127.0.0.1", port: 0 })}/v2`;
    const tokenUrl = `${apiUrl}/token`;

    const settings = {
        PIX_API_URL: apiUrl,
        PIX_TOKEN_URL: tokenUrl,
        PIX_CLIENT_ID: CLIENT.clientId,
        PIX_CLIENT_SECRET: CLIENT.clientSecret,
        PIX_KEY,
        PIX_TLS_CERT_FILE: certificates.files.cert,
        PIX_TLS_KEY_FILE: certificates.files.key,
        PIX_TLS_CA_FILE: certificates.files.ca,
        ...BANK_KINDS[kind].settings,
    };

    /** Everything that happened since the last callback, as one batch. Taking it and not sending it loses it. */
    function takeCallback() {
        const body = JSON.stringify({ pix: news });
        news = [];
        return { headers: { "content-type": "application/json" }, body };
    }

    return {
        ledger,
        traffic,
        webhook,
        tokens,
        takeCallback,
        misbehave: (fault: BankFault) => void faults.push(fault),
        behave: () => void faults.splice(0),
        pay: (paymentId: string) => void news.push(ledger.pay(txidOf(paymentId))),
        payAgain: (paymentId: string, valor: string) => void news.push(ledger.receive(txidOf(paymentId), valor)),
        returnByItself: (paymentId: string, valor: string) =>
            void news.push(ledger.returnByItself(txidOf(paymentId), valor)),
        endRefunds: (status: "DEVOLVIDO" | "NAO_REALIZADO" = "DEVOLVIDO") =>
            void news.push(...ledger.endRefunds(status)),
        /** Posts to the registered path, on the server that stands for the public address. */
        sendCallback: (serverUrl: string) =>
            fetch(`${serverUrl}${new URL(webhook.url).pathname}/pix`, { method: "POST", ...takeCallback() }),
        /** A gateway made from the settings. Each one has its own token, like each server process. */
        gateway: (changes: Record<string, string> = {}) => pixGatewayFrom({ ...settings, ...changes }, clock),
        settings,
        close: () => app.close().finally(certificates.remove),
    };
}

export type LocalBank = Awaited<ReturnType<typeof startLocalBank>>;
