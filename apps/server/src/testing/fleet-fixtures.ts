import { PDFDocument } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { ok, type ApiClient } from "./api-client";

export function picture(width = 300, height = 200, background = "#0a4577") {
    return sharp({ create: { width, height, channels: 3, background }, limitInputPixels: false });
}

export async function pdfSaying(text: string) {
    const pdf = await PDFDocument.create();
    pdf.addPage().drawText(text, { x: 72, y: 720 });
    return Buffer.from(await pdf.save());
}

export function fileForm(bytes: Buffer, name = "file") {
    const form = new FormData();
    form.append("file", new Blob([new Uint8Array(bytes)]), name);
    return form;
}

export function upload(owner: ApiClient, kind: "photos" | "documents", bytes: Buffer, name?: string) {
    return owner.post(`/uploads/${kind}`, fileForm(bytes, name));
}

export async function uploadPicture(owner: ApiClient, kind: "photos" | "documents"): Promise<string> {
    return (await ok(upload(owner, kind, await picture().png().toBuffer()))).id;
}

export const ITINERARY = {
    title: "Ilhas",
    durationHours: "6",
    price: "2.000",
    startTimes: ["09:00"],
    occasions: ["leisure"],
};

let marinaCount = 0;

/** A whole form at a new marina of its own in Ubatuba, with its files uploaded. */
export async function vesselForm(owner: ApiClient, overrides = {}) {
    return {
        name: "Vento Leste",
        type: "speedboat",
        lengthFt: "30",
        capacity: 8,
        photoIds: [await uploadPicture(owner, "photos")],
        documentIds: {
            registration: await uploadPicture(owner, "documents"),
            insurance: await uploadPicture(owner, "documents"),
            owner_id: await uploadPicture(owner, "documents"),
        },
        newMarina: {
            name: `Marina do Saco ${(marinaCount += 1)}`,
            address: "Av. da Ribeira, 10",
            city: "Ubatuba",
            state: "SP",
            coordinates: "-23.5, -45.12",
        },
        itineraries: [ITINERARY],
        skipperName: "João da Silva",
        skipperLicense: "MAC-123456",
        ...overrides,
    };
}

/** Answers the vessel, the boat to book, and the form that would save it unchanged. */
export async function submitVessel(owner: ApiClient, overrides = {}) {
    const sent = await vesselForm(owner, overrides);
    const vessel = await ok(owner.post("/vessels", sent));
    const itineraries = sent.itineraries.map((itinerary, index) => ({
        ...itinerary,
        id: vessel.itineraries[index].id,
    }));
    return {
        vessel,
        boat: { vesselId: vessel.id, itineraryId: vessel.itineraries[0].id },
        form: { ...sent, itineraries, marinaId: vessel.marina.id, newMarina: null },
    };
}

export function approve(staff: ApiClient, vesselId: string) {
    return ok(staff.post(`/vessels/${vesselId}/review`, { decision: "approve" }));
}
