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

/** The wish's `itineraryId` may hold one for each boat, with `_` between. */
async function readPublicBoat(mirror: CatalogueMirror, id: string, wish: TripWish): Promise<PublicBoat | undefined> {
    const { context } = mirror;
    const vessel = findVessel(mirror, id);
    if (!vessel) return undefined;
    const freeDates = wish.date ? (await listFreeDates(context, id, {})).dates : [];
    const named = wish.itineraryId?.split("_") ?? [];
    const own = named.find((itineraryId) => vessel.itineraries.some((itinerary) => itinerary.id === itineraryId));
    const offer = nearestOffer(vessel, freeDates, { ...wish, itineraryId: own }, context.clock.now());
    return offer && { vessel, freeDates, offer };
}

/** In the order of `ids`. Undefined stands for one that is not approved, or has nothing to book. */
export async function readPublicBoats(
    mirror: CatalogueMirror,
    ids: readonly string[],
    wish: TripWish
): Promise<(PublicBoat | undefined)[]> {
    await mirror.catchUp();
    return Promise.all(ids.map((id) => readPublicBoat(mirror, id, wish)));
}
