import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

export const NOT_SOURCE = /^(node_modules|dist|\.expo|testing)$|\.spec\.tsx?$/;

export function filesUnder(path: string, skip?: RegExp): string[] {
    if (!statSync(path).isDirectory()) return [path];
    return readdirSync(path)
        .filter((name) => !skip?.test(name))
        .flatMap((name) => filesUnder(join(path, name), skip));
}
