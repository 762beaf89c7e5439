-- A card that the sandbox reviews, and money that it returns by itself.
alter table sandbox_charges add column submitted_at timestamptz;
alter table sandbox_refunds add column unasked boolean not null default false;
create index sandbox_refunds_by_charge on sandbox_refunds (payment_id);

-- An acquirer's callback names a charge by the acquirer's own id.
create index payments_by_gateway_ref on payments (provider_ref, gateway) where provider_ref is not null;

-- Differs in another cluster or database, and after a recovery from the archived log. Null on a standby.
create function database_place() returns text language sql
    return case when not pg_is_in_recovery() then concat_ws('/',
        (select system_identifier from pg_control_system()),
        (select oid from pg_database where datname = current_database()),
        left(pg_walfile_name(pg_current_wal_lsn()), 8)) end;

-- One row for where the database began, and one more for each restore. A restore gives itself away: the latest row is
-- then in another place, or was written by another transaction than the one that it names.
create table database_origins (
    serial integer generated always as identity primary key,
    place text not null default database_place(),
    written_by text not null default pg_current_xact_id()::xid::text,
    -- For a restore: the period whose record may be lost.
    lost_from timestamptz,
    lost_until timestamptz
);

insert into database_origins default values;

-- Has a row while the paid charges are being read again after a restore, in order of id.
create table rereading (
    only_row boolean primary key default true check (only_row),
    -- Null at the start.
    after_payment_id uuid,
    next_turn_at timestamptz not null
);
