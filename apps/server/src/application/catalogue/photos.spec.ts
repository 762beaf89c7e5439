import { PHOTO_WIDTHS, sizedPhoto } from "@boat-rental/core";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { START, startTestServer, type TestServer } from "../../testing/test-server";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const plain = (width = 2000, height = 1000) => sharp({ create: { width, height, channels: 3, background: "teal" } });

async function addPhoto(picture = plain()) {
    const source = await picture
        .withExif({ IFD0: { Artist: "Otto" } })
        .jpeg()
        .toBuffer();
    const photo = { id: crypto.randomUUID(), ownerId: (await server.signUp()).user.id, source };
    await server.db
        .insertInto("photos")
        .values({ ...photo, createdAt: new Date(START) })
        .execute();
    return photo.id;
}
const get = (id: string, size: string) => fetch(`${server.url}/photos/${id}/${size}`);

test.each([
    ["card", "jpeg", 900, 450],
    ["full", "jpeg", 1600, 800],
    ["320.webp", "webp", 320, 213],
    ["720.webp", "webp", 720, 480],
    ["1080.webp", "webp", 1080, 720],
    ["1600.webp", "webp", 1600, 800],
])("a photo comes as %s without metadata, cached for good, made once", async (size, ...expected) => {
    const id = await addPhoto();

    const answers = await Promise.all([get(id, size), get(id, size), get(id, size)]);

    for (const answer of answers) {
        const { format, width, height, exif } = await sharp(await answer.arrayBuffer()).metadata();
        expect([format, width, height, exif]).toEqual([...expected, undefined]);
        expect(answer.headers.get("content-type")).toBe(`image/${format}`);
        expect(answer.headers.get("cache-control")).toBe("public, max-age=31536000, immutable");
    }
    await server.db
        .updateTable("photos")
        .set({ source: Buffer.from("unreadable") })
        .where("id", "=", id)
        .execute();
    expect((await get(id, size)).status).toBe(200);
});

test("each WebP size is found from a photo's JPEG address, and a small photo is not enlarged", async () => {
    const url = `${server.url}/photos/${await addPhoto(plain(300, 200))}/full`;

    for (const shape of Object.keys(PHOTO_WIDTHS)) {
        const answer = await fetch(sizedPhoto(url, shape));
        expect(await sharp(await answer.arrayBuffer()).metadata()).toMatchObject({ format: "webp", width: 300 });
    }
});

test("a busy scene gives up quality to keep twenty cards within 0.7 MB", async () => {
    const speckles = Buffer.from(Array.from({ length: 90 * 60 * 3 }, (_, n) => 64 + ((n * n * 2_654_435) % 1021) / 8));
    const scene = sharp(speckles, { raw: { width: 90, height: 60, channels: 3 } }).resize(720);
    expect((await scene.clone().webp({ quality: 78 }).toBuffer()).length).toBeGreaterThan(35_000);

    const card = await get(await addPhoto(scene), "720.webp");

    expect((await card.arrayBuffer()).byteLength).toBeLessThan(35_000);
});

test("a photo is gone once deleted, and has no other size", async () => {
    const id = await addPhoto();
    const statuses = await Promise.all(
        ["card", "source", "721.webp"].map(async (size) => (await get(id, size)).status)
    );
    expect(statuses).toEqual([200, 404, 404]);

    await server.db.deleteFrom("photos").where("id", "=", id).execute();

    const gone = await get(id, "card");
    expect(gone.status).toBe(404);
    expect(gone.headers.get("cache-control") ?? "").not.toContain("immutable");
});
