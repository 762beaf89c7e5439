import type { VesselFile } from "@boat-rental/api";
import {
    DOCUMENT_KINDS,
    readDurationHours,
    readItineraryPrice,
    readLengthFt,
    readStartTimes,
    tidyLines,
} from "@boat-rental/core";
import type { DraftContent, DraftFile, ItineraryValues, VesselDraft, VesselValues } from "@boat-rental/redux";
import { BLANK_ITINERARY, photosOf, startDraft } from "./draft-form";

// A draft outlives saves made elsewhere. Of each field there are then three versions: the `base` that the draft began
// with, `mine` in the draft, and the one now `saved`. Whichever side changed it wins, and the draft when both did.

const READERS: Record<string, (typed: string) => unknown> = {
    price: readItineraryPrice,
    weekendPrice: readItineraryPrice,
    lengthFt: readLengthFt,
    durationHours: readDurationHours,
    startTimes: readStartTimes,
    contactPhone: (typed) => typed.replace(/\D/g, "").slice(-11),
};

/** Whether two versions of a field say the same, as "7777" and "7.777" do. */
function agree(field: string, one: unknown, other: unknown): boolean {
    const read = (key: string, value: unknown): unknown =>
        typeof value === "string" ? (READERS[key]?.(value) ?? tidyLines(value)) : value;
    return JSON.stringify({ [field]: one }, read) === JSON.stringify({ [field]: other }, read);
}

const fileId = (file?: DraftFile): string | undefined => file?.upload?.id ?? file?.key;

type Place = Pick<VesselValues, "marinaSource" | "marinaId" | "newMarina">;

function placeOf({ marinaSource, marinaId, newMarina }: Place): Place {
    return { marinaSource, marinaId, newMarina };
}

class Merge {
    readonly clashes = new Set<string>();

    /** `part` is what a clash is reported under. */
    private takesMine(part: string, field: string, base: unknown, mine: unknown, saved: unknown): boolean {
        if (agree(field, base, saved)) return true;
        if (agree(field, base, mine) || agree(field, mine, saved)) return false;
        this.clashes.add(part);
        return true;
    }

    private fields<Values extends object>(
        base: Values | undefined,
        mine: Values,
        saved: Values,
        part?: string
    ): Values {
        const merged = { ...saved };
        for (const field of Object.keys(mine) as (keyof Values & string)[]) {
            if (this.takesMine(part ?? field, field, base?.[field], mine[field], saved[field]))
                merged[field] = mine[field];
        }
        return merged;
    }

    private itineraries(base: ItineraryValues[], mine: ItineraryValues[], saved: ItineraryValues[]): ItineraryValues[] {
        const before = ({ savedId }: ItineraryValues): ItineraryValues | undefined =>
            base.find((old) => savedId && old.savedId === savedId);
        const isChanged = (itinerary: ItineraryValues): boolean => !agree("", before(itinerary), itinerary);
        const unmatched = new Set(saved.filter(({ savedId }) => savedId));

        const kept = mine.flatMap((itinerary) => {
            // One that was added here is among the saved when only the answer to its save was lost.
            const twin = [...unmatched].find((other) =>
                itinerary.savedId
                    ? other.savedId === itinerary.savedId
                    : !before(other) && agree("title", other.title, itinerary.title)
            );
            if (!twin) return isChanged(itinerary) ? [{ ...BLANK_ITINERARY, ...itinerary }] : [];
            unmatched.delete(twin);
            return [this.fields(before(twin), { ...itinerary, savedId: twin.savedId }, twin, "itineraries")];
        });
        const merged = [...kept, ...[...unmatched].filter(isChanged)];
        return merged.length > 0 ? merged : saved;
    }

    values(base: VesselValues | undefined, mine: VesselValues, saved: VesselValues): VesselValues {
        const { itineraries, marinaSource, marinaId, newMarina, ...plain } = mine;
        const place = { marinaSource, marinaId, newMarina };
        const keepsPlace = this.takesMine("marinaId", "", base && placeOf(base), place, placeOf(saved));
        return {
            ...saved,
            ...this.fields<typeof plain>(base, plain, saved),
            ...(keepsPlace && place),
            itineraries: this.itineraries(base?.itineraries ?? [], itineraries, saved.itineraries),
        };
    }

    private photos(base: DraftFile[], mine: DraftFile[], saved: DraftFile[]): DraftFile[] {
        if (agree("", base.map(fileId), mine.map(fileId))) return saved;
        const has = (list: DraftFile[], photo: DraftFile): boolean => list.map(fileId).includes(fileId(photo));
        return [
            ...mine.filter((photo) => has(saved, photo) || !has(base, photo)),
            ...saved.filter((photo) => !has(mine, photo) && !has(base, photo)),
        ];
    }

    files(base: DraftFile[], mine: DraftFile[], saved: DraftFile[]): DraftFile[] {
        const documents = DOCUMENT_KINDS.flatMap((kind) => {
            const [old, own, theirs] = [base, mine, saved].map((files) => files.find(({ slot }) => slot === kind));
            return (this.takesMine("documentIds", "", fileId(old), fileId(own), fileId(theirs)) ? own : theirs) ?? [];
        });
        return [...this.photos(photosOf(base), photosOf(mine), photosOf(saved)), ...documents];
    }
}

function holdsTheSame(one: DraftContent, other: DraftContent): boolean {
    return agree("", [one.values, one.files.map(fileId)], [other.values, other.files.map(fileId)]);
}

/** The draft to show: a fresh one, or the stored one with all that was saved since it began. */
export function openDraft(stored: VesselDraft | undefined, vessel?: VesselFile): VesselDraft {
    const fresh = startDraft(vessel);
    if (!stored?.isTouched) return fresh;

    const isOvertaken = stored.revision !== fresh.revision;
    const base = stored.base ?? (isOvertaken ? undefined : fresh.base);
    const merge = new Merge();
    const values = merge.values(base?.values, stored.values, fresh.values);
    const files = merge.files(base?.files ?? [], stored.files, fresh.files);
    const opened = { ...stored, values, files, base: fresh.base, revision: fresh.revision };
    // The form is drawn anew under a new key, while a new vessel's key has to last until it is submitted.
    const key = vessel && !agree("", values, stored.values) ? fresh.key : stored.key;
    if (!isOvertaken) return { ...opened, key };
    return { ...opened, key: fresh.key, clashes: [...merge.clashes], isTouched: !holdsTheSame(opened, fresh) };
}
