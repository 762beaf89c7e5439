import { randomBytes } from "node:crypto";
import { DAY_MS } from "@boat-rental/core";
import type { Clock } from "../domain/clock";

export const PIX_KEY = "+5521990000099";

export interface BankAnswer {
    status: number;
    body?: object;
}

interface Refund {
    id: string;
    valor: string;
    status: string;
    motivo?: string;
}

interface Transfer {
    endToEndId: string;
    valor: string;
    horario: string;
    devolucoes?: Refund[];
}

export interface ChargeOrder {
    chave: string;
    calendario: { expiracao: number };
    valor: { original: string };
}

interface Charge extends ChargeOrder {
    txid: string;
    location: string;
    status: string;
    revisao: number;
    calendario: { criacao: string; expiracao: number };
    pix?: Transfer[];
}

export function problem(status: number, name: string, razao?: string): BankAnswer {
    const type = `https://pix.bcb.gov.br/api/v2/error/${name}`;
    return { status, body: { type, title: name, status, ...(razao && { violacoes: [{ razao }] }) } };
}

const cents = (amount: string) => Math.round(Number(amount) * 100);
const transferId = (letter: string) => letter + randomBytes(16).toString("hex").slice(1);

/** A bank's charges, transfers and refunds, kept by the rules of the Central Bank's standard. */
export class BankLedger {
    readonly charges = new Map<string, Charge>();
    /** The ready-made code is optional in the standard. */
    sendsCode = true;

    /** By the bank's own clock, which need not tell the true time. */
    constructor(private readonly clock: Clock) {}

    private timestamp() {
        return new Date(this.clock.now()).toISOString();
    }

    readCharge(txid: string): BankAnswer {
        return this.charges.has(txid)
            ? { status: 200, body: this.charges.get(txid) }
            : problem(404, "CobNaoEncontrado");
    }

    putCharge(txid: string, request: ChargeOrder): BankAnswer {
        const earlier = this.charges.get(txid);
        const isValid =
            /^[a-z\d]{26,35}$/i.test(txid) &&
            request.chave === PIX_KEY &&
            request.calendario.expiracao > 0 &&
            /^\d{1,10}\.\d{2}$/.test(request.valor.original);
        if (!isValid || (earlier && earlier.status !== "ATIVA")) return problem(400, "CobOperacaoInvalida");
        const location = earlier?.location ?? `pix.example.com/qr/${randomBytes(16).toString("hex")}`;
        this.charges.set(txid, {
            ...request,
            txid,
            location,
            status: "ATIVA",
            revisao: earlier ? earlier.revisao + 1 : 0,
            calendario: { ...request.calendario, criacao: earlier?.calendario.criacao ?? this.timestamp() },
            ...(this.sendsCode && { pixCopiaECola: `made-by-the-bank:${location}` }),
        });
        return { ...this.readCharge(txid), status: 201 };
    }

    patchCharge(txid: string, change: object): BankAnswer {
        const charge = this.charges.get(txid);
        if (charge && charge.status !== "ATIVA")
            return problem(400, "CobOperacaoInvalida", "A cobrança não está ATIVA");
        if (charge) Object.assign(charge, change, { revisao: charge.revisao + 1 });
        return this.readCharge(txid);
    }

    /** A payer pays the charge in their own bank's app. */
    pay(txid: string) {
        const charge = this.charges.get(txid);
        const endOf = ({ calendario }: Charge) => Date.parse(calendario.criacao) + calendario.expiracao * 1000;
        if (charge?.status !== "ATIVA" || this.clock.now() >= endOf(charge)) {
            throw new Error("The bank does not take this payment");
        }
        charge.status = "CONCLUIDA";
        return this.receive(txid, charge.valor.original);
    }

    /** Money lands on a charge whatever its state, as when two people pay one code at the same moment. */
    receive(txid: string, valor: string) {
        const transfer = { endToEndId: transferId("E"), txid, valor, horario: this.timestamp() };
        const charge = this.charges.get(txid);
        if (!charge) throw new Error("The bank has no such charge");
        charge.pix = [...(charge.pix ?? []), transfer];
        return transfer;
    }

    /** The special return mechanism: the bank starts a refund that nobody asked it for, under an id of its own. */
    returnByItself(txid: string, valor: string) {
        const transfer = this.charges.get(txid)?.pix?.[0];
        const refund = transfer && this.putRefund(transfer.endToEndId, transferId("M"), { valor });
        if (!transfer || refund?.status !== 201) throw new Error("The bank does not hold that much");
        return transfer;
    }

    transfers() {
        return [...this.charges.values()].flatMap((charge) => charge.pix ?? []);
    }

    /** Its pages are short, so that a few transfers fill several. */
    listTransfers({ inicio = "", fim = "", "paginacao.paginaAtual": page = "0" }: Record<string, string>): BankAnswer {
        const all = this.transfers().filter(({ horario }) => horario >= inicio && horario <= fim);
        const paginacao = {
            paginaAtual: Number(page),
            itensPorPagina: 2,
            quantidadeDePaginas: Math.max(1, Math.ceil(all.length / 2)),
            quantidadeTotalDeItens: all.length,
        };
        const pix = all.slice(Number(page) * 2).slice(0, 2);
        return { status: 200, body: { parametros: { inicio, fim, paginacao }, pix } };
    }

    refunds() {
        return this.transfers().flatMap((transfer) => transfer.devolucoes ?? []);
    }

    private findTransfer(endToEndId: string) {
        return this.transfers().find((transfer) => transfer.endToEndId === endToEndId);
    }

    readRefund(endToEndId: string, id: string): BankAnswer {
        const body = this.findTransfer(endToEndId)?.devolucoes?.find((refund) => refund.id === id);
        return body ? { status: 200, body } : problem(404, "PixDevolucaoNaoEncontrada");
    }

    putRefund(endToEndId: string, id: string, { valor }: { valor: string }): BankAnswer {
        const transfer = this.findTransfer(endToEndId);
        if (!transfer) return problem(404, "PixNaoEncontrado");
        const earlier = transfer.devolucoes ?? [];
        const returned = earlier
            .filter((refund) => refund.status !== "NAO_REALIZADO")
            .reduce((sum, refund) => sum + cents(refund.valor), 0);
        const isRefused =
            this.refunds().some((refund) => refund.id === id) ||
            returned + cents(valor) > cents(transfer.valor) ||
            this.clock.now() - Date.parse(transfer.horario) > 90 * DAY_MS;
        if (isRefused) return problem(400, "PixDevolucaoInvalida");
        const horario = { solicitacao: this.timestamp() };
        const body = { id, rtrId: transferId("D"), valor, horario, status: "EM_PROCESSAMENTO" };
        transfer.devolucoes = [...earlier, body];
        return { status: 201, body };
    }

    /** Ends every refund under way, and answers with the transfers concerned. */
    endRefunds(status: "DEVOLVIDO" | "NAO_REALIZADO") {
        const isUnderWay = (refund: Refund) => refund.status === "EM_PROCESSAMENTO";
        const concerned = this.transfers().filter((transfer) => transfer.devolucoes?.some(isUnderWay));
        const ending = { status, ...(status === "NAO_REALIZADO" && { motivo: "Conta encerrada" }) };
        for (const refund of this.refunds().filter(isUnderWay)) Object.assign(refund, ending);
        return concerned;
    }
}
