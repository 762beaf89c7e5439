import { useListMarinasQuery, type Marina, type VesselFile } from "@boat-rental/api";
import { isSameMarina, readState } from "@boat-rental/core";
import { readCoordinates } from "@boat-rental/core/coordinates";
import type { VesselValues } from "@boat-rental/redux";

export interface ChosenMarina extends Omit<Marina, "id"> {
    listed: boolean;
}

/** The marina that a save would use, once enough is known of it. A typed one that is public already is that one. */
export function useChosenMarina(values: VesselValues, vessel?: VesselFile): ChosenMarina | null {
    const { marinaSource, marinaId, newMarina } = values;
    const { items = [] } = useListMarinasQuery().currentData ?? {};
    const known = [...(vessel?.marina.listed ? [vessel.marina] : []), ...items].find((marina) =>
        marinaSource === "listed" ? marina.id === marinaId : isSameMarina(marina, newMarina)
    );
    if (known) return { ...known, listed: true };

    const state = readState(newMarina.state);
    const position = readCoordinates(newMarina.coordinates);
    return marinaSource === "new" && state && position ? { ...newMarina, ...position, state, listed: false } : null;
}
