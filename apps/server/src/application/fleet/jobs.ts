import type { Job } from "../job-runner";
import { remindReviewers } from "./review-requests";
import { sweepUploads } from "./uploads";

export const FLEET_JOBS: readonly Job[] = [remindReviewers, sweepUploads];
