import { pino, type DestinationStream, type Logger } from "pino";

const MAX_CAUSES = 3;
const MAX_MESSAGE_LENGTH = 1000;

/** Libraries quote what they were given: an address, a CPF or phone number, a link with its token. */
function withoutPrivateText(message: string): string {
    return message
        .slice(0, MAX_MESSAGE_LENGTH)
        .replace(/[^\s<>"']+@[^\s<>"']+/g, "[address]")
        .replace(/([/=])[\w-]{22,}/g, "$1[token]")
        .replace(/\d{3}\.\d{3}\.\d{3}-\d{2}|\d{10,}/g, "[number]");
}

function messageOf(error: Error): string {
    // Class 22 is a value that PostgreSQL could not take, which it then quotes.
    const quotesValue = "code" in error && /^22\w{3}$/.test(String(error.code));
    return withoutPrivateText(quotesValue ? error.message.replace(/".*"/s, "[value]") : error.message);
}

/** Only named fields are kept: others hold the row at fault (PostgreSQL) or the whole request (HTTP clients). */
function describeError(error: unknown, depth = 0): object {
    if (!(error instanceof Error)) return { type: typeof error };
    return {
        type: error.constructor.name,
        message: messageOf(error),
        code: "code" in error ? error.code : undefined,
        stack: error.stack?.match(/(?<=^ {4})at .*/gm),
        cause: error.cause && depth < MAX_CAUSES ? describeError(error.cause, depth + 1) : undefined,
    };
}

/** JSON lines on standard output, without tokens or personal data. */
export function createLog(level: string, destination?: DestinationStream): Logger {
    return pino(
        {
            level,
            timestamp: pino.stdTimeFunctions.isoTime,
            formatters: { level: (label) => ({ level: label }) },
            serializers: {
                err: describeError,
                msg: withoutPrivateText,
                req: (request: { routeOptions?: { url?: string } }) => ({ route: request.routeOptions?.url }),
            },
        },
        destination
    );
}
