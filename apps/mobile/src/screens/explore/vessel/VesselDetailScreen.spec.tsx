import { screen } from "@testing-library/react-native";
import { BOAT, CATALOGUE_REPLIES } from "../../../testing/catalogue";
import { renderScreen } from "../../../testing/render";
import { press, settle } from "../../../testing/touch";
import { VesselDetailScreen } from "./VesselDetailScreen";

async function openBoat(params = {}) {
    await renderScreen(VesselDetailScreen, { params: { vesselId: BOAT.id, ...params }, replies: CATALOGUE_REPLIES });
    await settle();
}

test("lists each itinerary once, those of the renter's occasion first and chosen", async () => {
    await openBoat({ occasion: "luxury" });
    const [first, second, ...others] = screen.getAllByRole("radio");
    expect(first).toHaveTextContent(/Sunset toast/);
    expect(first).toBeChecked();
    expect(second).toHaveTextContent(/Quiet morning.*R\$1,100.*4 h 30 min · departures at 09:00 and 13:00/);
    expect(others).toEqual([]);
    expect(screen.getByText("Celebrations and Luxury")).toBeOnTheScreen();
    expect(screen.getByText("Your skipper is Jorge")).toBeOnTheScreen();
});

test("a taken date gives way to the nearest free one, and choosing another dates the policy and carries into Booking", async () => {
    await openBoat({ date: "2027-03-14", partySize: 9, occasion: "celebration" });
    const warning = "This boat isn't free on Sun, Mar 14. The nearest free day is Sat, Mar 13.";
    // Under the pictures, and beside the calendar.
    expect(screen.getAllByText(warning)).toHaveLength(2);

    await press("button", "Saturday, March 20, 2027, R$2,200, free");
    expect(screen.queryByText(/^This boat isn't free/)).toBeNull();
    expect(screen.getByText("When you cancel before Sat, Mar 13, 09:00")).toBeOnTheScreen();

    await press("button", "Book");
    await settle();
    expect(screen.getByLabelText("Party size")).toHaveDisplayValue("9");
    expect(screen.getByText("Saturday, March 20, 2027")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /Group split/ })).toBeChecked();
});

test("a link with damaged params opens the boat on its cheapest itinerary", async () => {
    await openBoat({ date: "2027-02-30", partySize: NaN, occasion: "funeral", itineraryId: "retired" });
    expect(screen.getByRole("radio", { name: /Quiet morning/ })).toBeChecked();
    expect(
        screen.getAllByText(/^The date in this link doesn't exist\. The nearest free day is Sat, Mar 13/)
    ).toHaveLength(2);
});

test("a party too large for the boat is told so, and priced for a full boat", async () => {
    await openBoat({ partySize: 20, occasion: "celebration" });
    expect(screen.getByText("This boat takes up to 12 people, not 20.")).toBeOnTheScreen();
    expect(screen.getByText(/^R\$183\.33 each, for 12/)).toBeOnTheScreen();
});

test("while the free days are unknown, the date stands and is called neither free nor taken", async () => {
    const replies = { ...CATALOGUE_REPLIES, [`GET /vessels/${BOAT.id}/free-dates`]: () => new Promise(() => {}) };
    await renderScreen(VesselDetailScreen, { params: { vesselId: BOAT.id, date: "2027-03-14" }, replies });
    await settle();
    expect(screen.getByText("Sun, Mar 14 · fee included")).toBeOnTheScreen();
    expect(screen.queryByText(/Available on|isn't free/)).toBeNull();
});

test("a boat that was unlisted says so, and cannot be booked", async () => {
    await openBoat({ vesselId: "unlisted" });
    expect(screen.getByText("This boat is no longer available")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Book" })).toBeNull();
});
