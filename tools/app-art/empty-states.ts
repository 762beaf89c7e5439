import { lifebuoy } from "../../apps/server/src/demo/pictures/boats/parts";
import { BRIGHTS, CANVAS, DARK_WOOD, SAND, TEAK, WHITE } from "../../apps/server/src/demo/pictures/colour";
import { LIGHTS } from "../../apps/server/src/demo/pictures/light";
import { palm } from "../../apps/server/src/demo/pictures/scenery/land";
import { cloud, gull } from "../../apps/server/src/demo/pictures/scenery/sky";
import {
    box,
    clipped,
    disc,
    line,
    place,
    repeat,
    shape,
    svgDocument,
    underWave,
} from "../../apps/server/src/demo/pictures/svg";

const SPOT = "0 0 480 480";
const { sky, sea, shallows } = LIGHTS.morning;

/** A round seascape, which brings its own ground and so suits light and dark screens alike. */
function vignette(...layers: string[]): string {
    return clipped(
        "round",
        "M240 16a224 224 0 1 0 0.010 0z",
        box(0, 0, 480, 480, sky[1]),
        disc(340, 150, 44, "#FFE08A"),
        place(130, 150, { scale: 0.55 }, cloud(WHITE, CANVAS)),
        box(0, 280, 480, 200, shallows),
        shape(underWave(340, 130, 14, 10), sea[1]),
        ...layers,
        shape(underWave(410, 160, 18, 50), sea[2])
    );
}

/** An empty pier, waiting for a boat. */
export function drawNoTrips(): string {
    return svgDocument(
        [
            vignette(
                repeat(3, (pile) => box(56 + pile * 104, pile === 2 ? 236 : 300, 26, 200, DARK_WOOD, 7)),
                box(0, 296, 312, 24, TEAK, 5),
                line("M150 296L164 176", WHITE, 6),
                place(
                    164,
                    180,
                    { degrees: 7 },
                    shape("M-92 14Q0-96 92 14z", BRIGHTS[0]),
                    shape("M-34 14Q-22-32 0-41Q22-32 34 14z", WHITE)
                ),
                box(70, 256, 62, 40, BRIGHTS[4], 6),
                box(66, 248, 70, 14, WHITE, 5),
                lifebuoy(277, 336, 30),
                place(380, 226, { scale: 1.3 }, gull(sea[2]))
            ),
        ],
        SPOT
    );
}

/** A magnifying glass that finds only a desert island. */
export function drawNoResults(): string {
    const lens = `<circle cx="236" cy="232" r="116" fill="none" stroke="${sea[2]}" stroke-width="22"/>`;
    return svgDocument(
        [
            vignette(
                disc(236, 232, 116, WHITE, 0.45),
                shape("M156 298Q236 250 316 298Q236 314 156 298z", SAND),
                palm(214, 286, 0.56, false)
            ),
            line("M326 322L420 416", "#F0703F", 38),
            lens,
        ],
        SPOT
    );
}
