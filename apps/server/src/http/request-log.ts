import { LogController, type FastifyReply, type FastifyRequest } from "fastify";

/** One line per request. It names the route and never the URL, where link tokens travel, nor the caller's address. */
export class RequestLog extends LogController {
    override incomingRequest(): void {}

    override requestCompleted(error: Error | null, request: FastifyRequest, reply: FastifyReply): void {
        const entry = {
            method: request.method,
            route: request.routeOptions.url ?? null,
            status: reply.statusCode,
            ms: Math.round(reply.elapsedTime),
        };
        if (error) reply.log.error({ ...entry, err: error }, "request");
        else reply.log.info(entry, "request");
    }
}
