import type { Job } from "../job-runner";

export const FLEET_JOBS: Job[] = [];
