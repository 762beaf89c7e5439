import type { Context } from "../../application/context";
import type { App } from "../router";
import { ownerRoutes } from "./owners";
import { reviewRoutes } from "./review";
import { uploadRoutes } from "./uploads";

export async function fleetRoutes(app: App, context: Context): Promise<void> {
    // Only the uploads' scope reads multipart bodies.
    await app.register((scope: App) => uploadRoutes(scope, context));
    ownerRoutes(app, context);
    reviewRoutes(app, context);
}
