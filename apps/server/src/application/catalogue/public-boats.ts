import { nearestOffer, type TripWish, type TrueOffer } from "@boat-rental/core";
import type { Itinerary, Vessel } from "../../domain/vessels";
import { listFreeDates } from "./free-dates";
import type { CatalogueMirror } from "./mirror";
import { findVessel } from "./vessel";

/** A boat as a shared link shows it. */
export interface PublicBoat {
    vessel: Vessel;
    freeDates: string[];
    offer: TrueOffer<Itinerary>;
}

async function readPublicBoat(mirror: CatalogueMirror, id: string, wish: TripWish): Promise<PublicBoat | undefined> {
    const { context } = mirror;
    const vessel = findVessel(mirror, id);
    if (!vessel) return undefined;
    const freeDates = wish.date ? (await listFreeDates(context, id, {})).dates : [];
    const offer = nearestOffer(vessel, freeDates, wish, context.clock.now());
    return offer && { vessel, freeDates, offer };
}

/**
 * In the order of `ids`. Undefined stands for one that is not approved, or has nothing to book. For several boats, the
 * wish's `itineraryId` lists the itineraries, and each boat takes the one that is its own.
 */
export async function readPublicBoats(
    mirror: CatalogueMirror,
    ids: readonly string[],
    wish: TripWish
): Promise<(PublicBoat | undefined)[]> {
    await mirror.catchUp();
    if (ids.length === 1) return [await readPublicBoat(mirror, ids[0] ?? "", wish)];
    return Promise.all(
        ids.map((id) => {
            const own = mirror.index.find(id)?.itineraries.find((each) => wish.itineraryId?.includes(each.id));
            return readPublicBoat(mirror, id, { ...wish, itineraryId: own?.id });
        })
    );
}
