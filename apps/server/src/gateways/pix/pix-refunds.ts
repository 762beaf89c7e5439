import { DAY_MS, sumCents } from "@boat-rental/core";
import type { ChargeReturn, RefundRequest, RefundState } from "../payment-gateway";
import { isRefusal, type BankClient } from "./bank-client";
import { BankRefund, fromBankId, toAmount, toBankId, type Transfer } from "./messages";

// A charge can be paid by several transfers, and the bank refunds a transfer. So one refund of ours is a part on each
// transfer that it needs, under our id followed by the transfer's position (nothing for the first).

/** The standard allows 90 days. A bank that counts calendar days closes the window during the last one. */
const REFUND_WINDOW_MS = 89 * DAY_MS;
const OUR_ID_LENGTH = 32;

const stands = ({ status }: BankRefund): boolean => status !== "NAO_REALIZADO";
const isUnderWay = ({ status }: BankRefund): boolean => status === "EM_PROCESSAMENTO";
const total = (refunds: BankRefund[]): number => sumCents(refunds.map(({ valor }) => valor));
export const roomIn = ({ valor, devolucoes }: Transfer): number => valor - total(devolucoes.filter(stands));

/** Null for a refund that the bank made by itself, or that someone made in its app. */
function ourIdOf({ id }: BankRefund): string | null {
    return /^\d{0,3}$/.test(id.slice(OUR_ID_LENGTH)) ? fromBankId(id.slice(0, OUR_ID_LENGTH)) : null;
}

export function returnsOf(transfers: Transfer[]): ChargeReturn[] {
    const returns = new Map<string, ChargeReturn>();
    for (const { endToEndId, devolucoes } of transfers) {
        for (const part of devolucoes.filter(stands)) {
            const refundId = ourIdOf(part);
            const providerRef = refundId ? toBankId(refundId) : `${endToEndId}/${part.id}`;
            const earlier = returns.get(providerRef);
            const isDone = part.status === "DEVOLVIDO" && earlier?.status !== "pending";
            const amountCents = (earlier?.amountCents ?? 0) + part.valor;
            returns.set(providerRef, { providerRef, refundId, amountCents, status: isDone ? "done" : "pending" });
        }
    }
    return [...returns.values()];
}

/** Answers null when the bank refuses because the transfer is too old. */
async function sendPart(
    bank: BankClient,
    transfer: Transfer,
    part: { id: string; cents: number },
    now: number
): Promise<BankRefund | null> {
    const path = `/pix/${transfer.endToEndId}/devolucao/${part.id}`;
    try {
        return await bank.call("PUT", path, BankRefund, { valor: toAmount(part.cents) });
    } catch (error) {
        if (!isRefusal(error, 400)) throw error;
        // A reused id is refused too, so another process may have got there first.
        const made = await bank.find(path, BankRefund);
        if (made || now - transfer.horario > REFUND_WINDOW_MS) return made;
        // Staff pay an impossible refund by hand, so a refusal with no known cause is tried again instead.
        throw error;
    }
}

function stateOf(parts: BankRefund[], { refundId, amountCents }: RefundRequest, obstacle: string): RefundState {
    const providerRef = parts.length > 0 ? toBankId(refundId) : null;
    const words = parts.map(({ status, motivo }) => (motivo ? `${status}: ${motivo}` : status));
    const lastWord = [...new Set([...words, obstacle])].filter(Boolean).join("; ");
    if (parts.some(isUnderWay)) return { status: "pending", providerRef, lastWord };
    return { status: total(parts.filter(stands)) >= amountCents ? "succeeded" : "impossible", providerRef, lastWord };
}

/** Sends the parts that the transfers do not show yet, and reports on the whole. */
export async function refundTransfers(
    bank: BankClient,
    transfers: Transfer[],
    request: RefundRequest,
    now: number
): Promise<RefundState> {
    const isOurs = (part: BankRefund): boolean => ourIdOf(part) === request.refundId;
    const parts = transfers.flatMap(({ devolucoes }) => devolucoes.filter(isOurs));
    const untouched = transfers.filter(({ devolucoes }) => !devolucoes.some(isOurs));
    if (request.amountCents - total(parts) > sumCents(untouched.map(roomIn))) {
        const state = stateOf(parts, request, "The bank holds less of this payment than the refund.");
        // A return under way that fails gives its room back.
        return untouched.some(({ devolucoes }) => devolucoes.some(isUnderWay))
            ? { ...state, status: "pending" }
            : state;
    }

    let obstacle = "";
    for (const transfer of untouched) {
        const cents = Math.min(request.amountCents - total(parts), roomIn(transfer));
        if (cents <= 0) continue;
        const id = `${toBankId(request.refundId)}${transfers.indexOf(transfer) || ""}`;
        const part = await sendPart(bank, transfer, { id, cents }, now);
        if (part) parts.push(part);
        else obstacle = "The bank refunds a Pix for 90 days only.";
    }
    return stateOf(parts, request, obstacle);
}
