import accounts from "./pt-BR/accounts.json";
import boatPages from "./pt-BR/boat-pages.json";
import catalogue from "./pt-BR/catalogue.json";
import common from "./pt-BR/common.json";
import explore from "./pt-BR/explore.json";
import fleet from "./pt-BR/fleet.json";
import pages from "./pt-BR/pages.json";
import sandbox from "./pt-BR/sandbox.json";
import support from "./pt-BR/support.json";
import trips from "./pt-BR/trips.json";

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
