import { ACCOUNT_JOBS } from "./accounts/jobs";
import { completeTrips } from "./bookings/completion";
import { expireHolds } from "./bookings/expiry";
import { FLEET_JOBS } from "./fleet/jobs";
import type { Job } from "./job-runner";
import { dropLapsedCounters } from "./operations/rate-counters";
import { pollPayments } from "./payments/polling";
import { sendRefunds } from "./payments/refunds";
import { sendMail } from "./send-mail";

export const JOBS: readonly Job[] = [
    pollPayments,
    expireHolds,
    sendRefunds,
    completeTrips,
    ...FLEET_JOBS,
    sendMail,
    ...ACCOUNT_JOBS,
    dropLapsedCounters,
];
