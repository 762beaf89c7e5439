import { getStateFromPath, StackRouter } from "@react-navigation/native";
import { createLinking, opensOnExplore } from "./links";

jest.mock("expo-linking", () => ({ createURL: () => "abordo://" }));

const routeNames = ["Tabs", "BookingDetail", "GroupLinks"];
const onTrip = (name, bookingId) => ({ key: name, name, params: { bookingId } });

/** What a phone's stack holds after it is handed a link, with a trip's links in front. */
function follow(path) {
    const routes = [{ key: "Tabs", name: "Tabs" }, onTrip("BookingDetail", "a"), onTrip("GroupLinks", "a")];
    const stack = { type: "stack", key: "root", stale: false, index: 2, routeNames, routes, preloadedRoutes: [] };
    const { config, getActionFromState } = createLinking(() => stack);
    const action = getActionFromState(getStateFromPath(path, config), config);
    const next = StackRouter({}).getStateForAction(stack, action, {
        routeNames,
        routeParamList: {},
        routeGetIdList: {},
    });
    return next.routes.map(({ name, params }) => [name, params?.bookingId].join(" ").trim());
}

test("the link back from a payment page returns to the trip that is open", () => {
    expect(follow("trips/a")).toEqual(["Tabs", "BookingDetail a"]);
});

test("a link to another trip opens over what was being done", () => {
    expect(follow("trips/b")).toEqual(["Tabs", "BookingDetail a", "GroupLinks a", "BookingDetail b"]);
});

test.each([
    [null, true],
    ["abordo://", true],
    ["https://boats.example/app/", true],
    ["abordo://trips", false],
    ["https://boats.example/app/trips/a", false],
])("starting from %s opens Explore: %s", (url, expected) => {
    expect(opensOnExplore(url)).toBe(expected);
});
