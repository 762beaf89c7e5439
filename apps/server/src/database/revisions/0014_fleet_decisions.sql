alter table vessel_filings
    -- Set from a suspension until staff lift it: the status that the vessel then takes.
    add resumes_as text check (resumes_as in ('approved', 'pending_review')),
    -- The revision that the idempotency key last saved. Repeating the key must not undo a later one.
    add keyed_revision integer;

update vessel_filings set keyed_revision = revision where idempotency_key is not null;

-- Nothing recorded whether these were awaiting review when they were suspended, so staff look again.
insert into vessel_filings (vessel_id, revision, resumes_as)
select id, 0, 'pending_review' from vessels where status = 'suspended'
on conflict (vessel_id) do update set resumes_as = excluded.resumes_as;

-- Who did what to a vessel. It holds no text, so deleting a person leaves nothing to scrub here.
create table vessel_activity (
    vessel_id uuid not null references vessels,
    id bigint generated always as identity,
    kind text not null,
    actor_id uuid not null references users,
    at timestamptz not null,
    -- Those that were blocked or freed.
    dates date[],
    primary key (vessel_id, id)
);

-- The same name in the same city and state is one marina. Of public twins, the one with the most vessels stays public.
-- The others' rows remain, since a booking keeps the address that it was made with.
with ranked as (
    select id, first_value(id) over (
        partition by city_key, state, name_key(name)
        order by (select count(*) from vessels where marina_id = marinas.id) desc, id) as kept_id
    from marinas where listed
), moved as (
    update vessels set marina_id = kept_id from ranked where marina_id = ranked.id and ranked.id <> kept_id
)
update marinas set listed = false, created_by = null from ranked where marinas.id = ranked.id and ranked.id <> kept_id;
