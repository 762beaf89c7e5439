// Loaded into a server process to take its locks away, so that the race tests can show that they notice.
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";

const query = pg.Client.prototype.query;

pg.Client.prototype.query = function (config, ...rest) {
    if (!config.text) return query.call(this, config, ...rest);
    const text = config.text
        .replace(/pg_advisory_xact_lock\((\$\d), hashtext\((\$\d)\)\)/g, "$1::int, $2::text")
        .replace(/(from bookings b where [^]*)for update( skip locked)?/, "$1");
    const run = () => query.call(this, { ...config, text }, ...rest);
    // A pause between reading and writing makes the two sides of a race overlap every time.
    return /^(update|insert into) "(bookings|booking_activity)"/.test(text) ? sleep(150).then(run) : run();
};
