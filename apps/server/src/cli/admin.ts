import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { formatMoney, readEmail } from "@boat-rental/core";
import { setStaffRole } from "../application/operations/staff";
import { auditBooks } from "../application/payments/audit";
import { declareRestore } from "../application/payments/restores";
import type { Storage } from "../database/connection";
import { readPurpose } from "../database/purpose";
import type { Purpose } from "../database/tables/operations";
import { createLog } from "./logging";
import { assembleOffline } from "./offline";
import { failsWith, OperatorError } from "./operator-error";
import { realGatewaysFrom } from "./payment-settings";
import { DemoStorage, readSettings } from "./settings";
import { applyRevisions, openStorage } from "./storage";

const log = createLog("error");

async function withStorage(run: (storage: Storage) => Promise<void>): Promise<void> {
    const { DATABASE_URL, DATA_DIR } = readSettings(DemoStorage, process.env);
    if (!DATABASE_URL && !existsSync(resolve(DATA_DIR, "database"))) {
        throw new OperatorError(`DATABASE_URL is not set, and there is no demo data in ${resolve(DATA_DIR)}.`);
    }
    const storage = await openStorage(DATABASE_URL, DATA_DIR, log);
    await run(storage).finally(storage.close);
}

async function requirePurpose({ db }: Storage): Promise<Purpose> {
    const purpose = await readPurpose(db);
    if (!purpose) throw new OperatorError("No server has run on this database yet. Check DATABASE_URL.");
    return purpose;
}

export function runMigrate(): Promise<void> {
    return withStorage(async (storage) => {
        for (const revision of await applyRevisions(storage)) console.log(`Applied ${revision}`);
        console.log("The database is up to date.");
    });
}

export function runAudit(): Promise<void> {
    return withStorage(async (storage) => {
        const isReal = (await requirePurpose(storage)) === "real";
        const payments = isReal ? await realGatewaysFrom(process.env)?.() : "sandbox";
        if (!payments) {
            throw new OperatorError(
                "This database holds real money, so the audit needs the payment settings of serve."
            );
        }
        const { context } = await assembleOffline(storage, payments, log);
        const report = await auditBooks(context).catch(failsWith("The audit could not finish"));
        const { bookings, receivedCents, differences, unread, stuckRefunds } = report;
        const findings = [...differences, ...stuckRefunds, ...unread];
        for (const { about, problem } of findings) console.log(`${about}: ${problem}`);
        console.log(`Bookings checked: ${bookings}`);
        console.log(`Received: ${formatMoney(receivedCents, "en")}${isReal ? "" : " of test money"}`);
        console.log(`Differences: ${differences.length}`);
        console.log(`Stuck refunds: ${stuckRefunds.length}`);
        console.log(`Not read: ${unread.length}`);
        if (findings.length > 0) process.exitCode = 1;
    });
}

export function runDeclareRestore(): Promise<void> {
    return withStorage(async (storage) => {
        await requirePurpose(storage);
        await applyRevisions(storage);
        await declareRestore(storage.db);
        console.log("The server will reread the gateways, and hold transfers by hand until staff check the statement.");
    });
}

export function runSetStaff(typedEmail: string, isStaff: boolean): Promise<void> {
    const email = readEmail(typedEmail);
    if (!email) throw new OperatorError(`"${typedEmail}" is not an e-mail address.`);
    return withStorage(async (storage) => {
        await requirePurpose(storage);
        if (!(await setStaffRole(storage.db, email, isStaff))) {
            throw new OperatorError(`No account has the e-mail ${email}. The person has to sign up first.`);
        }
        console.log(`${email} is ${isStaff ? "now" : "no longer"} staff.`);
    });
}
