// Takes the server's locks away while WITHOUT_LOCKS is set, so that the race tests can show that they notice.
// It changes nothing else, timing included. Load it before the first connection is made.
import pg from "pg";

const query = pg.Client.prototype.query;

pg.Client.prototype.query = function (config, ...rest) {
    if (!config.text || !process.env.WITHOUT_LOCKS) return query.call(this, config, ...rest);
    const text = config.text
        .replace(/pg_advisory_xact_lock\((\$\d), hashtext\((\$\d)\)\)/g, "$1::int, $2::text")
        .replace(/(from "?bookings"? [^]*)for (no key )?update( of "?b"?)?( skip locked)?/, "$1");
    if (text !== config.text) Object.assign(config, { text, name: undefined });
    return query.call(this, config, ...rest);
};
