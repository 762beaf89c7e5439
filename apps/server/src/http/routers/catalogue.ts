import type { Context } from "../../application/context";
import type { App } from "../router";

export function catalogueRoutes(_app: App, _context: Context): void {}
