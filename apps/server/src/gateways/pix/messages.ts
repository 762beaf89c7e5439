import { z } from "zod";

// The parts of the Central Bank's Pix API that are read here, under its own field names.

/** Our UUIDs without their dashes fit both a charge's txid and a refund's id. */
export function toBankId(uuid: string): string {
    return uuid.replaceAll("-", "");
}

/** Null for an id that is not of our making: the account may receive other payments too. */
export function fromBankId(id: string): string | null {
    const groups = /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/.exec(id.toLowerCase());
    return groups && groups.slice(1).join("-");
}

export function toAmount(cents: number): string {
    return `${Math.trunc(cents / 100)}.${String(cents % 100).padStart(2, "0")}`;
}

const Cents = z
    .string()
    .regex(/^\d{1,10}\.\d{2}$/)
    .transform((amount) => Number(amount.replace(".", "")));

/** Without its offset, a time could be read hours wrong and fall on the other side of a deadline. */
const Instant = z.iso.datetime({ offset: true }).transform(Date.parse);

export const BankRefund = z.object({
    id: z.string(),
    valor: Cents,
    status: z.enum(["EM_PROCESSAMENTO", "DEVOLVIDO", "NAO_REALIZADO"]),
    motivo: z.string().nullish(),
});
export type BankRefund = z.infer<typeof BankRefund>;

const Transfer = z.object({
    endToEndId: z.string().regex(/^[a-z\d]+$/i),
    valor: Cents,
    horario: Instant,
    devolucoes: z
        .array(BankRefund)
        .nullish()
        .transform((refunds) => refunds ?? []),
});
export type Transfer = z.infer<typeof Transfer>;

export const BankCharge = z.object({
    // The standard spells its two removed states in two ways, so any other word means removed.
    status: z.string(),
    calendario: z.object({ criacao: Instant, expiracao: z.coerce.number().default(86_400) }),
    pixCopiaECola: z.string().nullish(),
    location: z.string().nullish(),
    loc: z.object({ location: z.string().nullish() }).nullish(),
    pix: z.array(Transfer).nullish(),
});
export type BankCharge = z.infer<typeof BankCharge>;

export const TransferPage = z.object({
    parametros: z.object({ paginacao: z.object({ quantidadeDePaginas: z.coerce.number() }) }),
    pix: z.array(Transfer.extend({ txid: z.string().catch("") })).nullish(),
});

export const Callback = z.object({ pix: z.array(z.object({ txid: z.string().catch("") })).default([]) });
