/** `demo` holds test money and accounts with a published password, `sandbox` test money, and `real` real money. */
export type Purpose = "demo" | "sandbox" | "real";

export interface OperationsTables {
    installation: { purpose: Purpose };
    rateCounters: { key: string; hits: number; resetsAt: Date };
}
