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

test("a date that is taken is said so, and choosing another dates the policy and carries into Booking", async () => {
    await openBoat({ date: "2027-03-14", partySize: 9, occasion: "celebration" });
    expect(screen.getByText(/^This boat isn't free on Sun, Mar 14/)).toBeOnTheScreen();
    expect(screen.getByText("When you cancel more than 7 days before the trip")).toBeOnTheScreen();

    await press("button", /March 20, 2027, free/);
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
    expect(screen.getByText("Pick a day now, or when you book")).toBeOnTheScreen();
});

test("a party too large for the boat is not told that it fits", async () => {
    await openBoat({ partySize: 20, occasion: "celebration" });
    expect(screen.getByText("Room for 12, with sound system and grill")).toBeOnTheScreen();
    expect(screen.getByText(/^R\$183\.33 each, for 12/)).toBeOnTheScreen();
});

test("a boat that was unlisted says so, and cannot be booked", async () => {
    await openBoat({ vesselId: "unlisted" });
    expect(screen.getByText("This boat is no longer available")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Book" })).toBeNull();
});
