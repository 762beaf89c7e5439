import { invalid } from "../../domain/errors";
import type { App } from "../router";

/** Drops a leading byte order mark. */
const utf8 = new TextDecoder("utf-8", { fatal: true });

/** Many clients send the JSON content type on every request, so an empty body counts as none. */
export function parseJsonBodies(app: App): void {
    const parse = app.getDefaultJsonParser("error", "error");
    app.addContentTypeParser<Buffer>("application/json", { parseAs: "buffer" }, (request, bytes, done) => {
        let text: string;
        try {
            text = utf8.decode(bytes);
        } catch {
            return done(invalid("body", "invalid_input", "The body is not UTF-8 text."));
        }
        return text.trim() === "" ? done(null, undefined) : parse(request, text, done);
    });
}
