import type { LaunchOptions } from "@playwright/test";
import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function chromiumLaunchOptions(): LaunchOptions {
    const executablePath =
        process.env.CHROMIUM_PATH || NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) throw new Error("No Chromium on PATH. Install it, or set CHROMIUM_PATH.");
    return {
        executablePath,
        args: ["--disable-background-networking", "--disable-component-update", "--disable-sync", "--disable-quic"],
    };
}
