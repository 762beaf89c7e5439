import type { Context } from "../../application/context";
import type { App } from "../router";

export function fleetRoutes(_app: App, _context: Context): void {}
