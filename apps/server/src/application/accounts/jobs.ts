import type { Job } from "../job-runner";
import { sendMail } from "../mail/delivery";
import { finishDeletions } from "./deletion";
import { dropLapsedSocialAttempts } from "./social-attempts";

export const ACCOUNT_JOBS: Job[] = [sendMail, finishDeletions, dropLapsedSocialAttempts];
