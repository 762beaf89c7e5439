import type { Upload } from "@boat-rental/api";
import type {
    Amenity,
    DocumentKind,
    InclusionItem,
    InclusionTerm,
    Occasion,
    VesselStyle,
    VesselType,
} from "@boat-rental/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface SeasonValues {
    from: string;
    to: string;
    price: string;
}

export interface ItineraryValues {
    /** Null until the server has it. */
    savedId: string | null;
    title: string;
    description: string;
    stops: string;
    durationHours: string;
    startTimes: string;
    occasions: Occasion[];
    runs: "all_year" | "in_seasons";
    price: string;
    weekendPrice: string;
    seasons: SeasonValues[];
    inclusions: Record<InclusionItem, InclusionTerm | "">;
}

/** The wizard's fields, as they were typed. */
export interface VesselValues {
    name: string;
    description: string;
    type: VesselType;
    style: VesselStyle | "";
    lengthFt: string;
    capacity: number;
    cabins: number;
    amenities: Amenity[];
    marinaSource: "listed" | "new";
    marinaId: string;
    newMarina: { name: string; address: string; city: string; state: string; coordinates: string };
    itineraries: ItineraryValues[];
    skipperName: string;
    skipperLicense: string;
    contactPhone: string;
    boardingNote: string;
}

/** A file on the device, as a picker describes it. */
export interface PickedFile {
    uri: string;
    name?: string;
    mimeType?: string;
    bytes?: number;
    pixels?: number;
}

export type FileSlot = "photo" | DocumentKind;

export interface DraftFile {
    key: string;
    slot: FileSlot;
    picked?: PickedFile;
    upload?: Upload;
    /** The code of why it was not stored. */
    error?: string;
    /** The run of the app that is sending it. Closing the app ends the sending. */
    sentIn?: string;
}

export interface DraftContent {
    values: VesselValues;
    /** Photos are in the order that they will show. */
    files: DraftFile[];
}

export interface VesselDraft extends DraftContent {
    /** Makes a repeated submission harmless. */
    key: string;
    /** Of the vessel that the draft started from, or null for a new one. */
    revision: number | null;
    /** What it started from. A draft from store version 1 lacks this and the newer fields, until it is opened. */
    base?: DraftContent;
    /** Set once the vessel has been saved under the draft: the fields that both changed, and that stay as typed here. */
    clashes?: string[];
    isTouched: boolean;
    step: number;
}

/** Drafts go by their vessel's id, or by this. */
export const NEW_VESSEL = "new";

interface FleetState {
    drafts: Record<string, VesselDraft | undefined>;
}

type OnDraft<Payload> = PayloadAction<{ draftId: string } & Payload>;

function touch(state: FleetState, draftId: string, change: (draft: VesselDraft) => Partial<VesselDraft>): void {
    const draft = state.drafts[draftId];
    if (draft) Object.assign(draft, change(draft), { isTouched: true });
}

const initialState: FleetState = { drafts: {} };

const fleetSlice = createSlice({
    name: "fleet",
    initialState,
    reducers: {
        draftOpened(state, { payload: { draftId, draft } }: OnDraft<{ draft: VesselDraft }>): void {
            state.drafts[draftId] = draft;
        },
        draftClosed(state, { payload: { draftId } }: OnDraft<object>): void {
            delete state.drafts[draftId];
        },
        draftStepChanged(state, { payload: { draftId, step } }: OnDraft<{ step: number }>): void {
            const draft = state.drafts[draftId];
            if (draft) draft.step = step;
        },
        draftTyped(state, { payload: { draftId, values } }: OnDraft<{ values: VesselValues }>): void {
            if (JSON.stringify(values) === JSON.stringify(state.drafts[draftId]?.values)) return;
            // The form keeps changing its own object.
            touch(state, draftId, () => ({ values: JSON.parse(JSON.stringify(values)) }));
        },
        /** A document takes the place of the earlier one of its kind. */
        draftFileAdded(state, { payload: { draftId, file } }: OnDraft<{ file: DraftFile }>): void {
            touch(state, draftId, ({ files }) => ({
                files: [...files.filter(({ slot }) => slot === "photo" || slot !== file.slot), file],
            }));
        },
        draftFileChanged(state, { payload: { draftId, file } }: OnDraft<{ file: DraftFile }>): void {
            touch(state, draftId, ({ files }) => ({ files: files.map((old) => (old.key === file.key ? file : old)) }));
        },
        draftFileRemoved(state, { payload: { draftId, key } }: OnDraft<{ key: string }>): void {
            touch(state, draftId, ({ files }) => ({ files: files.filter((file) => file.key !== key) }));
        },
        draftCoverChosen(state, { payload: { draftId, file } }: OnDraft<{ file: DraftFile }>): void {
            touch(state, draftId, ({ files }) => ({ files: [file, ...files.filter(({ key }) => key !== file.key)] }));
        },
    },
    selectors: {
        selectDraft: (state, draftId: string): VesselDraft | undefined => state.drafts[draftId],
    },
});

export const fleetReducer = fleetSlice.reducer;
export const { selectDraft } = fleetSlice.selectors;
export const {
    draftOpened,
    draftClosed,
    draftStepChanged,
    draftTyped,
    draftFileAdded,
    draftFileChanged,
    draftFileRemoved,
    draftCoverChosen,
} = fleetSlice.actions;
