/** A revision has changed the columns that a prepared statement answers with. */
export function isOutdatedPlan(error: unknown): boolean {
    return error instanceof Error && "routine" in error && error.routine === "RevalidateCachedQuery";
}

export function isLockTimeout(error: unknown): boolean {
    return error instanceof Error && "code" in error && error.code === "55P03";
}

export function violatedConstraint(error: unknown): string | undefined {
    return error instanceof Error && "constraint" in error ? String(error.constraint) : undefined;
}
