import { box, disc, place, shape, svgDocument } from "../../apps/server/src/demo/pictures/svg";

const DEEP = "#08304F";
const SAND = "#FAF4E8";

function wave(y: number, crests: number, colour: string): string {
    const path = `M${-crests * 70} ${y}${"q35 34 70 0t70 0".repeat(crests)}`;
    return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="30"/>`;
}

/** A boat under sail, before the sun. It fits a circle of radius 400 around the origin. */
function emblem(): string {
    return [
        disc(168, -168, 118, "#FF9560"),
        shape("M-16-372V96H-262Q-190-180-16-372z", SAND),
        shape("M16-372Q190-180 262 96H16z", "#8CC8F5"),
        shape("M-316 128H316Q280 214 214 244H-214Q-280 214-316 128z", SAND),
        wave(302, 3, "#8CC8F5"),
    ].join("");
}

export function drawEmblem(scale: number, ground: "deep" | "none"): string {
    return svgDocument(
        [ground === "deep" ? box(0, 0, 1024, 1024, DEEP) : "", place(512, 520, { scale }, emblem())],
        "0 0 1024 1024"
    );
}
