import { drawPicture, type Subject } from "../../apps/server/src/demo/pictures";
import { drawBoat } from "../../apps/server/src/demo/pictures/boats";
import { chanceFrom } from "../../apps/server/src/demo/pictures/chance";
import { BRIGHTS, SHADED_WHITE, WHITE } from "../../apps/server/src/demo/pictures/colour";
import { festoon, firework } from "../../apps/server/src/demo/pictures/festoons";
import { LIGHTS } from "../../apps/server/src/demo/pictures/light";
import { person } from "../../apps/server/src/demo/pictures/people";
import { palm, sandbar, woodedHill } from "../../apps/server/src/demo/pictures/scenery/land";
import { drawSea } from "../../apps/server/src/demo/pictures/scenery/sea";
import { drawSky } from "../../apps/server/src/demo/pictures/scenery/sky";
import type { Hour } from "../../apps/server/src/demo/pictures/subject";
import {
    box,
    cycle,
    disc,
    line,
    oval,
    place,
    repeat,
    shape,
    sliver,
    svgDocument,
    underWave,
} from "../../apps/server/src/demo/pictures/svg";

// Tiles are seen at thumbnail size, so each has one large subject and its own colour.
const TILE = "300 50 600 600";

function openSea(hour: Hour, sunX: number): string {
    const chance = chanceFrom(7);
    return drawSky(LIGHTS[hour], sunX, chance) + drawSea(LIGHTS[hour], sunX, hour === "noon", chance);
}

function boatAt(x: number, y: number, scale: number, look: Pick<Subject, "model" | "livery" | "hour">): string {
    const { drawing, width } = drawBoat({
        ...look,
        lengthFt: 40,
        scene: "islands",
        view: "underway",
        festive: false,
        seed: 20,
    });
    return place(x, y, { scale }, drawing, shape(sliver(-20, 2, width * 0.6, 16), LIGHTS[look.hour].foam));
}

export function drawCelebration(): string {
    const chance = chanceFrom(3);
    const confetti = repeat(34, (index) =>
        place(
            chance(310, 890),
            chance(170, 440),
            { degrees: chance(0, 180) },
            box(0, 0, 14, 7, cycle(BRIGHTS, index), 2)
        )
    );
    return svgDocument(
        [
            openSea("night", 100),
            firework(410, 250, 84, 1),
            firework(790, 236, 92, 0),
            confetti,
            festoon([290, 70], [910, 70], 48, false),
            place(476, 580, { scale: 2.5, degrees: -5 }, person(2, "cheer", BRIGHTS[3])),
            place(724, 580, { scale: 2.5, degrees: -4, mirrored: true }, person(0, "cheer", BRIGHTS[2])),
            place(600, 566, { scale: 2.7 }, person(5, "cheer", BRIGHTS[1])),
            shape("M340 514Q620 524 884 488Q850 580 790 630H350z", WHITE),
            shape("M346 584Q620 594 842 572L790 630H350z", SHADED_WHITE),
            line("M350 542Q620 552 862 520", BRIGHTS[0], 14),
            shape(underWave(616, 150, 20, 20), "#1C4C94"),
        ],
        TILE
    );
}

export function drawLeisure(): string {
    return svgDocument(
        [
            openSea("noon", 800),
            woodedHill(330, 190, 80, chanceFrom(1)),
            sandbar(340, 210),
            palm(350, 452, 1.35, false),
            oval(640, 590, 230, 24, "#7DEBD4", 0.35),
            boatAt(640, 574, 0.74, { model: "sloop", livery: "coral", hour: "noon" }),
        ],
        TILE
    );
}

export function drawLuxury(): string {
    const sparkle = (x: number, y: number, scale: number): string =>
        place(x, y, { scale }, shape("M0-30Q4-4 30 0Q4 4 0 30Q-4 4-30 0Q-4-4 0-30z", "#FFF0B4"));
    return svgDocument(
        [
            openSea("sunset", 600),
            disc(600, 290, 130, "#FFDC8A", 0.6),
            sparkle(800, 150, 1.2),
            sparkle(850, 210, 0.6),
            sparkle(390, 170, 0.8),
            boatAt(610, 536, 0.73, { model: "superyacht", livery: "navy", hour: "sunset" }),
        ],
        TILE
    );
}

export function drawWelcome(): string {
    return drawPicture({
        model: "cruiser",
        livery: "coral",
        lengthFt: 36,
        scene: "sugarloaf",
        hour: "morning",
        view: "underway",
        festive: true,
        seed: 36_141,
    });
}
