import type { Job } from "../job-runner";

export const ACCOUNT_JOBS: Job[] = [];
