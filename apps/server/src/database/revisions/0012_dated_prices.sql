alter table itineraries
    -- Null means the base price.
    add weekend_price_cents integer check (weekend_price_cents between 1000 and 50000000),
    -- [{ from, to, priceCents }], both dates included.
    add seasons jsonb not null default '[]' check (jsonb_array_length(seasons) <= 12),
    add seasonal_only boolean not null default false,
    -- Such as { "fuel": "included" }. What the owner has not answered has no key.
    add inclusions jsonb not null default '{}' check (jsonb_typeof(inclusions) = 'object'),
    add constraint seasonal_itineraries_have_seasons check (not seasonal_only or seasons <> '[]');

alter table vessels
    add description text not null default '',
    -- Says more than the type does, such as a schooner among the "other" vessels.
    add style text,
    add cabins integer check (cabins >= 0),
    -- These two are shown only around a confirmed trip.
    add contact_phone text,
    add boarding_note text not null default '';

-- Renditions are WebP too, from now on.
alter table photo_renditions rename jpeg to content;

-- A vessel's booked and blocked dates inside its seasons, read with every listing. Written into that query, the
-- planner's guess of 100 seasons an itinerary would have it compiled, and read each of the vessel's dates.
create function dates_taken_in_season(vessel uuid) returns date[] language plpgsql stable strict as $$
begin
    return array(
        select distinct unnest(array(
            select date from taken_dates
            where vessel_id = vessel and date between season."from" and season."to" and hold_until is null))
        from itineraries, jsonb_to_recordset(seasons) season ("from" date, "to" date)
        where vessel_id = vessel and active
    );
end $$;
