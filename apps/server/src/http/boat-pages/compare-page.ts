import { comparePageUrl, isCalendarDate, type TripWish } from "@boat-rental/core";
import type { PublicBoat } from "../../application/catalogue/public-boats";
import type { Context } from "../../application/context";
import { words } from "../pages/html";
import { offerView } from "./offer-view";

const { t } = words;

/** The one boat with the lowest total, among those that can be booked as the link asks. */
function cheapestOf(boats: readonly (PublicBoat | undefined)[]): PublicBoat | undefined {
    const [first, second] = boats
        .flatMap((boat) => (boat?.offer.changed.length === 0 ? boat : []))
        .sort((a, b) => a.offer.totalCents - b.offer.totalCents);
    return first && second && first.offer.totalCents < second.offer.totalCents ? first : undefined;
}

/** A boat that has left keeps its number, since the group votes by number in its chat. */
export function comparePageView(
    context: Context,
    ids: readonly string[],
    boats: readonly (PublicBoat | undefined)[],
    wish: TripWish
): object {
    const cheapest = cheapestOf(boats);
    const options = boats.map((boat, index) => ({
        number: index + 1,
        boat: boat && offerView(context, boat, wish),
        warning: boat?.offer.changed.map((part) => t(`boatPages.compare.differs.${part}`)).join(" · "),
        isCheapest: boat !== undefined && boat === cheapest,
    }));
    const offered = options.flatMap(({ number, boat }) => (boat ? { number, ...boat } : []));
    const plan = [
        wish.date && isCalendarDate(wish.date) ? words.date(wish.date, "medium") : null,
        wish.partySize ? t("boatPages.party", { count: wish.partySize }) : null,
    ].filter(Boolean);
    const title = t("boatPages.compare.title", { count: offered.length });
    return {
        title,
        plan: plan.join(" · "),
        options,
        share: {
            url: comparePageUrl(context.publicUrl, ids, wish),
            title: [title, ...plan].join(" · "),
            text: offered.map(({ number, name, price }) => `${number}. ${name}: ${price.summary}`).join(" · "),
            photo: offered.find(({ previewPhoto }) => previewPhoto)?.previewPhoto,
        },
    };
}
