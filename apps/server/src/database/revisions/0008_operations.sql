-- What this database is for, written once by the first server that runs on it.
create table installation (
    only_row boolean primary key default true check (only_row),
    purpose text not null check (purpose in ('demo', 'sandbox', 'real'))
);

-- Counters that every process shares. Losing them in a crash only resets the limits, so they skip the log.
create unlogged table rate_counters (
    -- A hash, since it is made from a network or e-mail address.
    key text primary key,
    hits integer not null,
    resets_at timestamptz not null
);

create index rate_counters_by_reset on rate_counters (resets_at);
