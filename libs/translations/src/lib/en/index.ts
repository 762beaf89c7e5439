import common from "./common.json";
import trips from "./trips.json";
import explore from "./explore.json";
import fleet from "./fleet.json";
import accounts from "./accounts.json";
import pages from "./pages.json";
import mail from "./mail.json";

export default { ...common, ...trips, ...explore, ...fleet, ...accounts, ...pages, ...mail };
