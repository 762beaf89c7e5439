import sharp from "sharp";

import { DEMO_VESSELS } from "../apps/server/src/demo/catalogue";

const FILES = [
    "icon.png",
    "adaptive-icon.png",
    "splash-icon.png",
    "favicon.png",
    "welcome.webp",
    "occasion-celebration.webp",
    "occasion-leisure.webp",
    "occasion-luxury.webp",
    "empty-trips.webp",
    "empty-search.webp",
];
for (const [index, file] of FILES.entries()) {
    await sharp(Buffer.from(DEMO_VESSELS[index]?.pictures[0] ?? ""))
        .resize(file === "welcome.webp" ? 900 : 600, 600)
        .toFile(`apps/mobile/assets/${file}`);
}
