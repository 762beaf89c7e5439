import { nearestOffer } from "@boat-rental/core";
import { expect, it } from "vitest";
import { exploreToVersion2 } from "./explore-to-version-2";
import version1 from "./version-1.sample.json";

it("lets a boat that version 1 saved be priced by date, at the one price it had", () => {
    const [vessel] = exploreToVersion2(version1.explore).saved.vessels;
    const [{ id: itineraryId, totalCents }] = version1.explore.saved.vessels[0].itineraries;
    const offer = nearestOffer(vessel, ["2030-03-16"], { itineraryId, date: "2030-03-16" }, Date.parse("2030-03-04"));
    expect(offer).toMatchObject({ date: "2030-03-16", totalCents, itinerary: { inclusions: {} } });
});
