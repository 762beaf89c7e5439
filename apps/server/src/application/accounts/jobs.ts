import type { Job } from "../job-runner";
import { finishDeletions } from "./deletion";
import { dropLapsedSocialAttempts } from "./social-attempts";

export const ACCOUNT_JOBS: Job[] = [finishDeletions, dropLapsedSocialAttempts];
