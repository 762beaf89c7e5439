create sequence booking_numbers maxvalue 728999999;

-- Six characters that are hard to mistake for each other. The multiplier shares no factor with 30, so it shuffles
-- the numbers without ever repeating one.
create function booking_code(number bigint) returns text language plpgsql immutable strict as $$
declare
    rest bigint := number * 450545357 % 729000000;
    code text := '';
begin
    for place in 1..6 loop
        code := code || substr('23456789ABCDEFGHJKMNPQRSTVWXYZ', (rest % 30)::integer + 1, 1);
        rest := rest / 30;
    end loop;
    return code;
end $$;

alter table bookings
    add column code text not null unique default booking_code(nextval('booking_numbers')),
    -- What the itinerary said was included when it was booked.
    add column inclusions jsonb not null default '{}',
    -- Set while a postponed trip has no date.
    add column postponed_until timestamptz,
    add column postpone_reason text check (postpone_reason in ('weather', 'breakdown')),
    add column cancel_note text,
    add column rebooked_as uuid references bookings,
    add check ((postponed_until is null) = (postpone_reason is null)),
    add check (postponed_until is null or status = 'confirmed');

update bookings b set rebooked_as = again.id
from bookings again
where again.renter_id = b.renter_id and again.idempotency_key = 'rebook:' || b.id;

drop index bookings_to_complete;
create index bookings_to_complete on bookings (ends_at) where status = 'confirmed' and postponed_until is null;
create index bookings_postponed on bookings (postponed_until) where postponed_until is not null;

-- A removed share keeps its row, so that its link can say what happened.
alter table shares add column removed_at timestamptz;

-- Tells apart the browsers of people who use one link.
alter table payments add column payer_key text;

-- Of shares, passengers or installments.
alter table booking_activity add column count integer, add column previous_count integer;
