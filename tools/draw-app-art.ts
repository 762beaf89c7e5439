// Redraws the pictures in apps/mobile/assets. Run it with `npx tsx tools/draw-app-art.ts` and commit the result.
import { fileURLToPath } from "node:url";

import sharp, { type Sharp } from "sharp";

import { drawEmblem } from "./app-art/emblem";
import { drawNoResults, drawNoTrips } from "./app-art/empty-states";
import { drawCelebration, drawLeisure, drawLuxury, drawWelcome } from "./app-art/occasions";

function png(svg: string): Sharp {
    return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

function webp(svg: string): Sharp {
    return sharp(Buffer.from(svg)).webp({ quality: 86, smartSubsample: true });
}

/** A third of a phone's width, at three pixels a point. They load beside the first boat's picture. */
function poster(svg: string): Sharp {
    return sharp(Buffer.from(svg)).resize(342).webp({ quality: 72, effort: 6, smartSubsample: true });
}

const ASSETS: Record<string, Sharp> = {
    // The App Store refuses an icon with an alpha channel.
    "icon.png": png(drawEmblem(1, "deep")).removeAlpha(),
    // Android may mask everything outside the middle 61%.
    "adaptive-icon.png": png(drawEmblem(0.72, "none")),
    "splash-icon.png": png(drawEmblem(1, "none")),
    "favicon.png": png(drawEmblem(1.2, "deep")).resize(64),
    "welcome.webp": webp(drawWelcome()),
    "occasion-celebration.webp": poster(drawCelebration()),
    "occasion-leisure.webp": poster(drawLeisure()),
    "occasion-luxury.webp": poster(drawLuxury()),
    "empty-trips.webp": webp(drawNoTrips()),
    "empty-search.webp": webp(drawNoResults()),
};

await Promise.all(
    Object.entries(ASSETS).map(([name, image]) =>
        image.toFile(fileURLToPath(new URL(`../apps/mobile/assets/${name}`, import.meta.url)))
    )
);
