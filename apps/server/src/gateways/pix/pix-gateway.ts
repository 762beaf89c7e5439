import { DAY_MS, sumCents } from "@boat-rental/core";
import { generatePixPayload } from "@brazilian-utils/brazilian-utils";
import { z } from "zod";
import type { Clock } from "../../domain/clock";
import type {
    ChargeRequest,
    ChargeState,
    GatewayCallback,
    OpenedCharge,
    PaymentGateway,
    RefundRequest,
    RefundState,
} from "../payment-gateway";
import { BankError, type BankClient } from "./bank-client";
import { BankCharge, BankRefund, Callback, fromBankId, toAmount, toBankId, type Transfer } from "./messages";

export interface PixReceiver {
    key: string;
    /** Name and city go into the code when the bank sends none ready-made. */
    merchantName: string;
    merchantCity: string;
}

const MAX_DESCRIPTION_LENGTH = 140;
/** The standard allows 90 days. A bank that counts calendar days closes the window during the last one. */
const REFUND_WINDOW_MS = 89 * DAY_MS;
const REFUND_STATES = { EM_PROCESSAMENTO: "pending", DEVOLVIDO: "succeeded", NAO_REALIZADO: "impossible" } as const;

function isRefusal(error: unknown, status: number): boolean {
    return error instanceof BankError && error.refusal === status;
}

/** An error handler that turns the bank's refusal with this status into null. */
function nullOn(status: number): (error: unknown) => null {
    return (error) => {
        if (isRefusal(error, status)) return null;
        throw error;
    };
}

/** Pix through any bank that follows the Central Bank's standard API. */
export class PixGateway implements PaymentGateway {
    readonly name = "pix";
    readonly methods = ["pix"] as const;
    readonly movesRealMoney = true;

    constructor(
        private readonly bank: BankClient,
        private readonly receiver: PixReceiver,
        private readonly clock: Clock
    ) {}

    async openCharge(request: ChargeRequest): Promise<OpenedCharge> {
        // A charge's life counts from its creation, so sending it again later would cut that short.
        const charge = (await this.findCharge(request.paymentId)) ?? (await this.createCharge(request));
        return { providerRef: toBankId(request.paymentId), pixCode: this.codeOf(charge), hostedUrl: null };
    }

    async readCharge(paymentId: string): Promise<ChargeState> {
        return this.stateOf(await this.findCharge(paymentId));
    }

    async cancelCharge(paymentId: string): Promise<ChargeState> {
        const charge = await this.findCharge(paymentId);
        if (charge?.status !== "ATIVA" || charge.pix?.length) return this.stateOf(charge);
        const removal = { status: "REMOVIDA_PELO_USUARIO_RECEBEDOR" };
        // A 400 means that it is no longer active, and it may have been paid just now.
        await this.bank.call("PATCH", `/cob/${toBankId(paymentId)}`, z.unknown(), removal).catch(nullOn(400));
        return this.readCharge(paymentId);
    }

    async refund(request: RefundRequest): Promise<RefundState> {
        const transfer = (await this.findCharge(request.paymentId))?.pix?.[0];
        if (!transfer) return "impossible";
        const path = `/pix/${transfer.endToEndId}/devolucao/${toBankId(request.refundId)}`;
        const find = (): Promise<BankRefund | null> => this.bank.call("GET", path, BankRefund).catch(nullOn(404));
        try {
            const body = { valor: toAmount(request.amountCents) };
            const refund = (await find()) ?? (await this.bank.call("PUT", path, BankRefund, body));
            return REFUND_STATES[refund.status];
        } catch (error) {
            if (!isRefusal(error, 400)) throw error;
            // A reused id is refused too, so another process may have got there first.
            const refund = await find();
            if (refund) return REFUND_STATES[refund.status];
            // Staff pay an impossible refund by hand, so a refusal with no known cause is tried again instead.
            if (this.breaksRefundRules(transfer, request)) return "impossible";
            throw error;
        }
    }

    paymentIdsInCallback({ body }: GatewayCallback): string[] | null {
        try {
            return Callback.parse(JSON.parse(body)).pix.flatMap(({ txid }) => fromBankId(txid) ?? []);
        } catch {
            return null;
        }
    }

    /** The bank adds `/pix` to this address when it calls. */
    async registerWebhook(webhookUrl: string): Promise<void> {
        await this.bank.call("PUT", `/webhook/${encodeURIComponent(this.receiver.key)}`, z.unknown(), { webhookUrl });
    }

    private findCharge(paymentId: string): Promise<BankCharge | null> {
        return this.bank.call("GET", `/cob/${toBankId(paymentId)}`, BankCharge).catch(nullOn(404));
    }

    private createCharge({ paymentId, amountCents, description, expiresAt }: ChargeRequest): Promise<BankCharge> {
        return this.bank.call("PUT", `/cob/${toBankId(paymentId)}`, BankCharge, {
            calendario: { expiracao: Math.max(1, Math.floor((expiresAt.getTime() - this.clock.now()) / 1000)) },
            valor: { original: toAmount(amountCents), modalidadeAlteracao: 0 },
            chave: this.receiver.key,
            solicitacaoPagador: [...description].slice(0, MAX_DESCRIPTION_LENGTH).join(""),
        });
    }

    private codeOf({ pixCopiaECola, location, loc }: BankCharge): string {
        const { merchantName, merchantCity } = this.receiver;
        const url = location || loc?.location;
        const code = pixCopiaECola || (url && generatePixPayload({ url, merchantName, merchantCity }));
        if (!code) throw new BankError("The bank's charge has neither a code nor a location to make one from");
        return code;
    }

    private stateOf(charge: BankCharge | null): ChargeState {
        if (!charge) return { status: "missing" };
        const transfers = charge.pix ?? [];
        if (transfers[0]) {
            const returned = transfers.flatMap((pix) => pix.devolucoes).filter(({ status }) => status === "DEVOLVIDO");
            return {
                status: "paid",
                paidAt: new Date(transfers[0].horario),
                paidCents: sumCents(transfers.map(({ valor }) => valor)),
                refundedCents: sumCents(returned.map(({ valor }) => valor)),
            };
        }
        if (charge.status === "CONCLUIDA") return { status: "processing" };
        // An expired charge still reads ATIVA.
        const { criacao, expiracao } = charge.calendario;
        return {
            status: charge.status === "ATIVA" && this.clock.now() < criacao + expiracao * 1000 ? "open" : "failed",
        };
    }

    private breaksRefundRules({ valor, horario, devolucoes }: Transfer, request: RefundRequest): boolean {
        const others = devolucoes.filter(
            ({ id, status }) => id !== toBankId(request.refundId) && status !== "NAO_REALIZADO"
        );
        const exceeds = sumCents(others.map((refund) => refund.valor)) + request.amountCents > valor;
        return exceeds || this.clock.now() - horario > REFUND_WINDOW_MS;
    }
}
