import { readFileSync } from "node:fs";

const api = JSON.parse(readFileSync(new URL("../../../../api/openapi.json", import.meta.url), "utf8"));

/** Every operation of the API's description. */
export const OPERATIONS = Object.entries(api.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, path, method: method.toUpperCase() }))
);

const asCursor = (value: unknown) => Buffer.from(JSON.stringify(value)).toString("base64url");
const NO_SUCH_ID = "ffffffff-ffff-4fff-8fff-ffffffffffff";

const BAD_TEXTS = [
    "",
    "a\0b",
    "\ud800",
    "x".repeat(5000),
    "%_\\'\"{,}",
    "constructor",
    "-1",
    "2147483648",
    "1e999",
    "9".repeat(30),
    "0000-01-01",
    "2027-02-30",
    "9999-12-31",
    NO_SUCH_ID,
];
const BAD_CURSORS = [[], {}, ["a\0", NO_SUCH_ID], [1e300, NO_SUCH_ID], [-1.5, NO_SUCH_ID], [2 ** 53 - 1, NO_SUCH_ID]];
const BAD_VALUES = [...BAD_TEXTS, undefined, null, true, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], [null], { a: {} }];

const PART = '--x\r\nContent-Disposition: form-data; name="file"';
const BAD_BODIES = [
    ...["", "null", "[]", '"text"', "{", '{"__proto__":{"a":1}}', "[".repeat(30_000) + "]".repeat(30_000)].map(
        (body) => ["application/json", body]
    ),
    ["application/json", JSON.stringify({ text: "x".repeat(100_000) })],
    ["application/json; charset=utf-16", Buffer.from("{}", "utf16le")],
    ["application/x-www-form-urlencoded", "method[]=%00&method=%E0&installments=1e999"],
    ["application/xml", "<a/>"],
    ["text/plain", "{}"],
    ["nonsense", "{}"],
    [undefined, "{}"],
    ["multipart/form-data", "no boundary"],
    ["multipart/form-data; boundary=x", ""],
    ["multipart/form-data; boundary=x", "--x--\r\n"],
    ["multipart/form-data; boundary=x", `${PART}\r\n\r\nnot a file\r\n--x--\r\n`],
    ["multipart/form-data; boundary=x", `${PART}; filename="a.pdf"\r\n\r\n%PDF-1.7 cut short`],
    ["multipart/form-data; boundary=x", `${PART}; filename="\0"\r\n\r\n%PDF-1.7 broken\r\n--x--\r\n`],
    ["multipart/form-data; boundary=x", `${PART}; filename="a.png"\r\n\r\n\r\n--x--\r\n`],
];

function resolved(schema) {
    if (schema.$ref) return resolved(api.components.schemas[schema.$ref.split("/").at(-1)]);
    return schema.anyOf ? resolved(schema.anyOf[0]) : schema;
}

/** A value that the server should take: from `known` by its field's name, or else the plainest that fits. */
function validValue(name: string, rawSchema, known: object) {
    const schema = resolved(rawSchema);
    if (name in known) return known[name];
    if (schema.type === "object") {
        const fields = Object.entries(schema.properties ?? {}).filter(
            ([field]) => schema.required?.includes(field) || field === "currentPassword"
        );
        return Object.fromEntries(fields.map(([field, part]) => [field, validValue(field, part, known)]));
    }
    if (schema.type === "array")
        return Array.from({ length: schema.minItems ?? 1 }, () => validValue("", schema.items, known));
    if (schema.type === "string") return schema.enum?.[0] ?? "x".repeat(schema.minLength || 1);
    return schema.type === "boolean" ? true : Math.max(schema.minimum ?? 1, 1);
}

/** Copies of a valid value with one part spoilt, for every part that the schema names. */
function* spoilt(valid, rawSchema, known: object): Generator<unknown> {
    const schema = resolved(rawSchema);
    for (const [field, part] of Object.entries(schema.properties ?? {})) {
        for (const bad of spoilt(valid?.[field] ?? validValue(field, part, known), part, known)) {
            yield { ...valid, [field]: bad };
        }
    }
    if (schema.items) {
        const [first = validValue("", schema.items, known), ...others] = valid;
        for (const bad of spoilt(first, schema.items, known)) yield [bad, ...others];
        yield [first, first];
    }
    yield* BAD_VALUES;
}

/** Requests that are each wrong in one way and otherwise valid, so that they get as far in as they can. */
export function* invalidRequests({ method, path, parameters = [], requestBody }, known: object) {
    const bodySchema = requestBody?.content["application/json"]?.schema;
    const validBody = bodySchema && validValue("", bodySchema, known);
    const required = parameters.filter((parameter) => parameter.required);
    const validParameters = Object.fromEntries(
        required.map(({ name, schema }) => [name, validValue(name, schema, known)])
    );

    function request(changed: object, [type, body] = validBody ? ["application/json", JSON.stringify(validBody)] : []) {
        const values = { ...validParameters, ...changed };
        const given = (place: string) =>
            parameters
                .filter((parameter) => parameter.in === place && parameter.name in values)
                .flatMap(({ name }) => [values[name]].flat().map((value) => [name, escape(value)]));
        const url = given("path").reduce((filled, [name, value]) => filled.replace(`{${name}}`, value), path);
        const query = given("query").map((pair) => pair.join("="));
        const headers = { ...Object.fromEntries(given("header")), ...(type && { "content-type": type }) };
        return { method, url: `${url}?${query.join("&")}`, headers, body };
    }

    for (const { name } of parameters) {
        const badValues = [...BAD_TEXTS, ["1", "2"], ...(name === "cursor" ? BAD_CURSORS.map(asCursor) : [])];
        for (const bad of badValues) yield request({ [name]: bad });
    }
    if (method !== "GET") for (const bad of BAD_BODIES) yield request({}, bad);
    if (bodySchema) {
        for (const bad of spoilt(validBody, bodySchema, known))
            yield request({}, ["application/json", JSON.stringify(bad)]);
    }
    yield request({});
}
