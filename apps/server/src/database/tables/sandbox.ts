import type { PaymentMethod } from "@boat-rental/core";
import type { Generated } from "kysely";

export interface SandboxChargesTable {
    paymentId: string;
    reference: string;
    method: PaymentMethod;
    amountCents: number;
    installments: number;
    description: string;
    returnUrl: string;
    expiresAt: Date;
    status: "open" | "processing" | "failed" | "paid";
    submittedAt: Date | null;
    paidAt: Date | null;
    refundedCents: Generated<number>;
}

export interface SandboxTables {
    sandboxCharges: SandboxChargesTable;
    sandboxRefunds: { refundId: string; paymentId: string; amountCents: number; unasked: boolean };
}
