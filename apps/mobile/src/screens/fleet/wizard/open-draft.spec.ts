import { BLANK_ITINERARY, formOf, startDraft } from "./draft-form";
import { openDraft } from "./open-draft";

jest.mock("expo-crypto", () => ({ randomUUID: () => String(Math.random()) }));

const upload = (id, kind?) => ({ id, kind, url: `https://example.com/${id}`, mediaType: "image/jpeg" });
const ISLANDS = {
    id: "islands",
    title: "Ilhas",
    description: "",
    stops: [],
    durationHours: 6,
    startTimes: ["09:00"],
    occasions: ["leisure"],
    priceCents: 200_000,
    weekendPriceCents: 260_000,
    seasons: [],
    seasonalOnly: false,
    inclusions: { fuel: "included" },
};
const SUNSET = { ...ISLANDS, id: "sunset", title: "Pôr do sol" };
const VESSEL = {
    revision: 1,
    name: "Vento Leste",
    description: "Convés amplo",
    type: "speedboat",
    style: null,
    lengthFt: 30,
    capacity: 8,
    cabins: null,
    amenities: [],
    skipperName: "João",
    skipperLicense: "MAC-1",
    contactPhone: "+5524998765432",
    boardingNote: "",
    marina: {
        id: "saco",
        name: "Saco",
        address: "Cais",
        city: "Ubatuba",
        state: "SP",
        lat: -23.5,
        lng: -45.12,
        listed: false,
    },
    itineraries: [ISLANDS],
    photos: [upload("bow"), upload("stern")],
    documents: ["registration", "insurance", "owner_id"].map((kind) => upload(kind, kind)),
};

function edited(change, vessel = VESSEL) {
    const draft = JSON.parse(JSON.stringify({ ...startDraft(vessel), isTouched: true }));
    change(draft);
    return draft;
}
const savedAs = (change) => ({ ...VESSEL, revision: 2, ...change });

/** With only what store version 1 held. */
function inVersionOne({ key, revision, step, files, values }) {
    const pick = (from, names) => Object.fromEntries(names.split(" ").map((name) => [name, from[name]]));
    return {
        key,
        revision,
        step,
        files,
        isTouched: true,
        values: {
            ...pick(
                values,
                "name type lengthFt capacity amenities marinaSource marinaId newMarina skipperName skipperLicense"
            ),
            itineraries: values.itineraries.map((one) =>
                pick(one, "savedId title description stops durationHours startTimes occasions price")
            ),
        },
    };
}

test("a draft takes in what was saved elsewhere, and keeps what was typed", () => {
    const draft = edited(({ values, files }) => {
        values.name = "Vento Sul";
        values.itineraries[0].startTimes = "10h";
        files.push({ key: "new", slot: "photo", upload: upload("deck") });
    });
    const documents = VESSEL.documents.with(1, upload("renewed", "insurance"));
    const opened = openDraft(
        draft,
        savedAs({ itineraries: [{ ...ISLANDS, priceCents: 300_000 }, SUNSET], photos: [upload("stern")], documents })
    );

    expect(opened).toMatchObject({ revision: 2, clashes: [], isTouched: true });
    expect(formOf(opened.values, opened.files)).toMatchObject({
        name: "Vento Sul",
        itineraries: [{ id: "islands", price: "3.000", startTimes: ["10:00"] }, { id: "sunset" }],
        photoIds: ["stern", "deck"],
        documentIds: { insurance: "renewed" },
    });
});

test("what both changed stays as typed, and is reported", () => {
    const draft = edited(({ values }) => Object.assign(values.itineraries[0], { price: "2500" }));
    const opened = openDraft(draft, savedAs({ itineraries: [{ ...ISLANDS, priceCents: 300_000 }] }));
    expect(opened).toMatchObject({ clashes: ["itineraries"], values: { itineraries: [{ price: "2500" }] } });
});

test("an itinerary that either side removed stays removed", () => {
    const three = { ...VESSEL, itineraries: [ISLANDS, SUNSET, { ...ISLANDS, id: "caves" }] };
    const draft = edited(({ values }) => values.itineraries.shift(), three);
    expect(openDraft(draft, savedAs({ itineraries: [ISLANDS, SUNSET] })).values.itineraries).toMatchObject([
        { savedId: "sunset" },
    ]);
});

test("a draft whose own save went through unanswered has nothing left to send", () => {
    const draft = edited(({ values }) => {
        values.itineraries[0].price = "7777";
        values.itineraries.push({ ...values.itineraries[0], savedId: null, title: "Pôr do sol ", price: "2000" });
    });
    const opened = openDraft(draft, savedAs({ itineraries: [{ ...ISLANDS, priceCents: 777_700 }, SUNSET] }));
    expect(opened).toMatchObject({ clashes: [], isTouched: false });
});

test("a draft takes the marina that an approval made public", () => {
    const draft = edited(({ values }) => Object.assign(values, { name: "Vento Sul" }));
    const opened = openDraft(draft, { ...VESSEL, marina: { ...VESSEL.marina, listed: true } });
    expect(opened.values).toMatchObject({ name: "Vento Sul", marinaSource: "listed", marinaId: "saco" });
    expect(opened.clashes).toBeUndefined();
});

describe("a draft of store version 1", () => {
    const renamed = () => inVersionOne(edited(({ values }) => Object.assign(values, { name: "Vento Sul" })));

    test.each([1, 2])("opens whole at revision %i, and wipes none of the newer fields", (revision) => {
        const opened = openDraft(renamed(), { ...VESSEL, revision });
        const { values, files } = startDraft(VESSEL);
        expect([opened.values, opened.files]).toEqual([{ ...values, name: "Vento Sul" }, files]);
    });

    test("of a new vessel keeps its key, its step and its files", () => {
        const stored = { ...renamed(), revision: null, step: 4 };
        stored.values.itineraries[0].savedId = null;
        const opened = openDraft(stored);
        expect(opened).toMatchObject(stored);
        expect(opened.values).toMatchObject({
            contactPhone: "",
            itineraries: [{ runs: "all_year", inclusions: BLANK_ITINERARY.inclusions }],
        });
    });
});
