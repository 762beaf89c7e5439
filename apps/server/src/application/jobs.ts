import { ACCOUNT_JOBS } from "./accounts/jobs";
import { eraseFollowers } from "./bookings/followers";
import { completeTrips, endPostponements, expireHolds } from "./bookings/sweeps";
import { FLEET_JOBS } from "./fleet/jobs";
import type { Job } from "./job-runner";
import { dropLapsedCounters } from "./operations/rate-counters";
import { checkHolds } from "./payments/holds";
import { pollPayments } from "./payments/polling";
import { sendRefunds } from "./payments/refunds";
import { noticeRestore, rereadAfterRestore } from "./payments/restores";
import { sendMail } from "./send-mail";

export const JOBS: readonly Job[] = [
    noticeRestore,
    rereadAfterRestore,
    pollPayments,
    expireHolds,
    checkHolds,
    endPostponements,
    sendRefunds,
    completeTrips,
    eraseFollowers,
    ...FLEET_JOBS,
    sendMail,
    ...ACCOUNT_JOBS,
    dropLapsedCounters,
];
