import { sumCents } from "@boat-rental/core";
import { generatePixPayload } from "@brazilian-utils/brazilian-utils";
import { z } from "zod";
import type { Clock } from "../../domain/clock";
import type {
    CallbackSubject,
    ChargeKey,
    ChargeRequest,
    ChargeState,
    GatewayCallback,
    OpenedCharge,
    PaymentGateway,
    Receipt,
    RefundRequest,
    RefundState,
} from "../payment-gateway";
import { BankError, isRefusal, type BankClient } from "./bank-client";
import { BankCharge, Callback, fromBankId, toAmount, toBankId, TransferPage } from "./messages";
import { refundTransfers, returnsOf, roomIn } from "./pix-refunds";

export interface PixReceiver {
    key: string;
    /** Name and city go into the code when the bank sends none ready-made. */
    merchantName: string;
    merchantCity: string;
}

const MAX_DESCRIPTION_LENGTH = 140;

/**
 * A bank's clock may be off, or labelled with the wrong zone. A charge was made to end at our deadline, so the
 * difference between that and its end by the bank's own figures turns any time of the bank's into ours.
 */
function clockErrorMs({ calendario }: BankCharge, { expiresAt }: ChargeKey): number {
    return calendario.criacao + calendario.expiracao * 1000 - expiresAt.getTime();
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

    async readCharge(key: ChargeKey): Promise<ChargeState> {
        return this.stateOf(await this.findCharge(key.paymentId), key);
    }

    async cancelCharge(key: ChargeKey): Promise<ChargeState> {
        const charge = await this.findCharge(key.paymentId);
        if (charge?.status !== "ATIVA" || charge.pix?.length) return this.stateOf(charge, key);
        const removal = { status: "REMOVIDA_PELO_USUARIO_RECEBEDOR" };
        await this.bank.call("PATCH", `/cob/${toBankId(key.paymentId)}`, z.unknown(), removal).catch((error) => {
            // A 400 means that it is no longer active, and it may have been paid just now.
            if (!isRefusal(error, 400)) throw error;
        });
        return this.readCharge(key);
    }

    async refund(request: RefundRequest): Promise<RefundState> {
        const charge = await this.findCharge(request.charge.paymentId);
        const bankNow = this.clock.now() + (charge ? clockErrorMs(charge, request.charge) : 0);
        return refundTransfers(this.bank, charge?.pix ?? [], request, bankNow);
    }

    async resolveCallback({ body }: GatewayCallback): Promise<CallbackSubject[] | null> {
        try {
            const paymentIds = Callback.parse(JSON.parse(body)).pix.flatMap(({ txid }) => fromBankId(txid) ?? []);
            return paymentIds.map((paymentId) => ({ paymentId }));
        } catch {
            return null;
        }
    }

    async listReceipts(from: Date, until: Date): Promise<Receipt[]> {
        const held = new Map<string, number>();
        const period = { inicio: from.toISOString(), fim: until.toISOString() };
        for (let page = 0, pages = 1; page < pages; page++) {
            const query = new URLSearchParams({ ...period, "paginacao.paginaAtual": String(page) });
            const { parametros, pix } = await this.bank.call("GET", `/pix?${query}`, TransferPage);
            pages = parametros.paginacao.quantidadeDePaginas;
            for (const transfer of pix ?? []) {
                const paymentId = fromBankId(transfer.txid);
                if (paymentId) held.set(paymentId, (held.get(paymentId) ?? 0) + roomIn(transfer));
            }
        }
        return [...held].map(([paymentId, heldCents]) => ({ paymentId, heldCents }));
    }

    /** The bank adds `/pix` to this address when it calls. */
    async registerWebhook(webhookUrl: string): Promise<void> {
        await this.bank.call("PUT", `/webhook/${encodeURIComponent(this.receiver.key)}`, z.unknown(), { webhookUrl });
    }

    private findCharge(paymentId: string): Promise<BankCharge | null> {
        return this.bank.find(`/cob/${toBankId(paymentId)}`, BankCharge);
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

    private stateOf(charge: BankCharge | null, key: ChargeKey): ChargeState {
        if (!charge) return { status: "missing" };
        const now = this.clock.now();
        const transfers = charge.pix ?? [];
        if (transfers.length > 0) {
            const firstAt = Math.min(...transfers.map(({ horario }) => horario));
            return {
                status: "paid",
                paidAt: new Date(Math.min(firstAt - clockErrorMs(charge, key), now)),
                submittedAt: null,
                paidCents: sumCents(transfers.map(({ valor }) => valor)),
                returns: returnsOf(transfers),
            };
        }
        if (charge.status === "CONCLUIDA") return { status: "processing", submittedAt: null };
        // An expired charge still reads ATIVA.
        return { status: charge.status === "ATIVA" && now < key.expiresAt.getTime() ? "open" : "failed" };
    }
}
