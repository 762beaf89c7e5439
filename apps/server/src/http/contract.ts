import swagger from "@fastify/swagger";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";
import { z } from "zod";
import { ErrorBody } from "../domain/errors";
import { makeStorable } from "./guards/storable-input";
import type { App } from "./router";

/** Makes each route's zod schemas its validation, the filter on its answers and its OpenAPI entry. */
export async function enforceContract(app: App): Promise<void> {
    app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: unknown) => {
        // A POST with nothing to say may leave its body out.
        const { data, error } = schema.safeParse(httpPart === "headers" ? input : makeStorable(input ?? {}));
        return error ? { error } : { value: data };
    });
    // Parsing drops every field that the schema does not name, so a record cannot leak through a spread.
    app.setSerializerCompiler<z.ZodType>(
        ({ schema }) =>
            (answer: unknown) =>
                JSON.stringify(schema.parse(answer))
    );

    await app.register(swagger, {
        openapi: {
            openapi: "3.1.0",
            info: {
                title: "A Bordo",
                version: "1",
                description: "Money is in cents (BRL). Dates and clock times are in Brasília time.",
            },
            components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
        },
        transform: (route) => {
            const response = { ...(route.schema?.response as object | undefined), "4xx": ErrorBody };
            return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
        },
        transformObject: jsonSchemaTransformObject,
    });
}
