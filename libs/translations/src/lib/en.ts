import accounts from "./en/accounts.json";
import boatPages from "./en/boat-pages.json";
import catalogue from "./en/catalogue.json";
import common from "./en/common.json";
import explore from "./en/explore.json";
import fleet from "./en/fleet.json";
import pages from "./en/pages.json";
import sandbox from "./en/sandbox.json";
import support from "./en/support.json";
import trips from "./en/trips.json";

export default {
    ...accounts,
    ...boatPages,
    ...catalogue,
    ...common,
    ...explore,
    ...fleet,
    ...pages,
    ...sandbox,
    ...support,
    ...trips,
};
