import type { Context } from "./context";

/** Handles one batch of due rows, and answers how many it picked. It runs again at once until that is zero. */
export type Job = (context: Context) => Promise<number>;

const TURN_EVERY_MS = 1000;

/** Gives each job regular turns. They run side by side, so a slow gateway or mail server delays only its own. */
export class JobRunner {
    private readonly running = new Map<Job, Promise<number>>();
    private timer: NodeJS.Timeout | undefined;
    private stopped = false;

    constructor(
        private readonly context: Context,
        private readonly jobs: readonly Job[]
    ) {}

    start(): void {
        this.timer = setInterval(() => this.wake(), TURN_EVERY_MS);
        this.wake();
    }

    wake(): void {
        if (this.timer) for (const job of this.jobs) void this.turnOf(job);
    }

    /** Resolves once nothing is due, including what the jobs made due for each other. */
    async runUntilIdle(jobs: readonly Job[] = this.jobs): Promise<void> {
        let picked: number;
        do {
            picked = 0;
            for (const job of jobs) {
                // A turn under way may have looked before the latest change.
                picked += (await this.running.get(job)) ?? 0;
                picked += await this.turnOf(job);
            }
        } while (picked > 0);
    }

    async stop(): Promise<void> {
        this.stopped = true;
        clearInterval(this.timer);
        await Promise.all(this.running.values());
    }

    private turnOf(job: Job): Promise<number> {
        const turn = this.running.get(job) ?? this.drain(job).finally(() => this.running.delete(job));
        this.running.set(job, turn);
        return turn;
    }

    private async drain(job: Job): Promise<number> {
        let total = 0;
        try {
            while (!this.stopped) {
                const picked = await job(this.context);
                if (picked === 0) break;
                total += picked;
            }
        } catch (error) {
            this.context.log.error({ err: error, job: job.name }, "background job failed");
        }
        return total;
    }
}
