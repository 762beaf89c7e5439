/** Something for the operator to mend. The command prints its message, one problem a line, with no stack. */
export class OperatorError extends Error {}

function reasonOf(error: unknown): string {
    // A name that resolves to several addresses fails with one error each, and no message of its own.
    if (error instanceof AggregateError) return reasonOf(error.errors[0]);
    return error instanceof Error ? error.message : String(error);
}

/** An error handler for a step that depends on the operator's machine or network. */
export function failsWith(summary: string): (cause: unknown) => never {
    return (cause) => {
        throw new OperatorError(`${summary}: ${reasonOf(cause)}`, { cause });
    };
}
