import { readFileSync } from "node:fs";
import { Ajv } from "ajv";
import addFormats from "ajv-formats";
import type { OpenAPIV3 } from "openapi-types";
import { parse } from "yaml";

type Content = Record<string, OpenAPIV3.MediaTypeObject>;

export interface Operation {
    scopes: string[];
    pathSchemas: Record<string, object | undefined>;
    bodySchema: object | undefined;
    answers: Map<number, { schema: object | undefined; examples: object[] }>;
}

/**
 * The published file has a pattern between slashes, patterns without anchors, a "URI" without a scheme, and a list of
 * transfers that requires `cobs`.
 */
function mendDefects(key: unknown, value: unknown): unknown {
    if (key === "pattern" && typeof value === "string") return `^(?:${value.replace(/^\/(.*)\/$/, "$1")})$`;
    if (key === "location" && typeof value === "object") return { ...value, format: undefined };
    if (key === "PixConsultados" && typeof value === "object") return { ...value, required: ["parametros", "pix"] };
    return value;
}

/** The Central Bank's OpenAPI file. */
export class Description {
    private readonly document: OpenAPIV3.Document;
    private readonly ajv = addFormats(new Ajv({ strict: false, allErrors: true, validateSchema: false }));

    constructor(path: string) {
        this.document = parse(readFileSync(path, "utf8"), mendDefects);
    }

    /** `route` is written the server's way, such as /cob/:txid. */
    operation(method: string, route: string): Operation {
        const path = this.document.paths[route.replace(/:(\w+)/g, "{$1}")];
        const operation = path?.[method.toLowerCase() as OpenAPIV3.HttpMethods];
        if (!operation) throw new Error(`The standard has no ${method} ${route}`);
        const parameters = (path?.parameters ?? []).map((parameter) => this.follow(parameter));
        const answers = Object.entries(operation.responses).map(([status, answer]) => {
            const [media] = Object.values<Content[string]>(this.follow(answer).content ?? {});
            const examples = Object.values(media?.examples ?? {}).map((example) => this.valueOf(example));
            return [Number(status), { schema: media?.schema, examples }] as const;
        });
        return {
            scopes: operation.security?.flatMap((scheme) => Object.values(scheme).flat()) ?? [],
            pathSchemas: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
            bodySchema: operation.requestBody && this.follow(operation.requestBody).content["application/json"]?.schema,
            answers: new Map(answers),
        };
    }

    callbackExamples(): { txid: string }[] {
        return Object.entries(this.document.components?.examples ?? {})
            .filter(([name]) => name.startsWith("pixWebhook"))
            .map(([, example]) => this.follow(example).value);
    }

    /** Why the value does not fit, or null. Where the standard has no schema, there must be no value. */
    misfit(schema: object | undefined, value: unknown): string | null {
        if (!schema) return value === undefined ? null : "the standard defines none";
        const fits = this.ajv.compile({ ...schema, components: { schemas: this.document.components?.schemas } });
        return fits(value) ? null : this.ajv.errorsText(fits.errors);
    }

    /** An example list names its items by reference. */
    private valueOf(example: OpenAPIV3.ExampleObject | OpenAPIV3.ReferenceObject): object {
        return JSON.parse(JSON.stringify(this.follow(example).value), (_key, value) =>
            value?.allOf ? this.valueOf(value.allOf[0]) : value
        );
    }

    private follow<Part extends object>(part: Part | OpenAPIV3.ReferenceObject): Part {
        if (!("$ref" in part)) return part;
        const [, , kind = "", name = ""] = part.$ref.split("/");
        return (this.document.components as Record<string, Record<string, Part>>)[kind]?.[name] as Part;
    }
}
