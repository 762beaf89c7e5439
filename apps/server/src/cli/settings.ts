import { z } from "zod";
import { OperatorError } from "./operator-error";

/** Reads settings from the environment, where blank means unset. Each problem is named, and no value is repeated. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv): z.output<Schema> {
    const given = Object.fromEntries(Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]));
    const result = schema.safeParse(given);
    if (result.success) return result.data;
    const problems = result.error.issues.map(({ path, message }) => {
        if (path.length === 0) return message;
        const name = String(path[0]);
        if (given[name] !== undefined) return `${name} is not valid: ${message}`;
        return message.startsWith("Invalid input") ? `${name} is not set.` : `${name} is not set: ${message}`;
    });
    throw new OperatorError([...new Set(problems)].join("\n"));
}

/** Runs every reader, so that one start names all that is wrong. */
export function readTogether<Parts extends object>(readers: { [Name in keyof Parts]: () => Parts[Name] }): Parts {
    const parts: Partial<Parts> = {};
    const problems: string[] = [];
    for (const name of Object.keys(readers) as (keyof Parts)[]) {
        try {
            parts[name] = readers[name]();
        } catch (error) {
            if (!(error instanceof OperatorError)) throw error;
            problems.push(error.message);
        }
    }
    if (problems.length > 0) throw new OperatorError(problems.join("\n"));
    return parts as Parts;
}

const DATABASE_HINT = "give a PostgreSQL address, such as postgres://user:password@localhost/boats";
export const DatabaseUrl = z.string(DATABASE_HINT).regex(/^postgres(ql)?:\/\//, DATABASE_HINT);

/** A site's address with nothing after the host, since the app and the links live at fixed paths. */
export function origin(protocol: RegExp, hint: string): z.ZodType<string> {
    return z
        .url({ protocol, error: hint, abort: true })
        .transform((text) => new URL(text))
        .refine((url) => url.href === `${url.origin}/`, hint)
        .transform((url) => url.origin);
}

export const Host = z.string().default("127.0.0.1");

export interface Address {
    host: string;
    port: number;
}

const PORT_HINT = "give a number from 1 to 65535";

/** It has a host of its own, so that opening the site to the network never opens the metrics too. */
export const MetricsAddress = z
    .object({
        METRICS_HOST: Host,
        METRICS_PORT: z.coerce.number(PORT_HINT).int(PORT_HINT).min(1, PORT_HINT).max(65_535, PORT_HINT).optional(),
    })
    .transform(({ METRICS_HOST: host, METRICS_PORT: port }) => (port === undefined ? undefined : { host, port }));

export function logLevel(usual: "info" | "warn"): z.ZodType<string> {
    return z
        .enum(["debug", "info", "warn", "error", "silent"], "give debug, info, warn, error or silent")
        .default(usual);
}

/** Where `demo` keeps its data, and where the other commands look for it. */
export const DemoStorage = z.object({ DATABASE_URL: DatabaseUrl.optional(), DATA_DIR: z.string().default("data") });
