-- Friends who left an e-mail on a share's link, to hear what becomes of the trip.
create table followers (
    id uuid primary key default gen_random_uuid(),
    booking_id uuid not null references bookings,
    share_id uuid not null references shares,
    -- Null once they have asked to stop. The row stays, so that a link cannot write to one address after another.
    email text,
    stop_token text not null unique,
    erase_at timestamptz not null,
    unique (share_id, email)
);

create index followers_by_booking on followers (booking_id);
create index followers_to_erase on followers (erase_at);

-- Reminders wait in the outbox until they are due. These are for the trips that were booked before them.
insert into mail_outbox (user_id, kind, params, send_at, queued_at)
select renter_id, 'deadline_near', jsonb_build_object('bookingId', id, 'hours', hours), due, due
from bookings, unnest('{24,3}'::integer[]) hours, lateral (select hold_until - hours * interval '1 hour' as due) d
where status = 'pending_payment' and payment_mode = 'group' and due > now();

insert into mail_outbox (user_id, kind, params, send_at, queued_at)
select renter_id, 'trip_near', jsonb_build_object('bookingId', id, 'moves', moves), due, due
from bookings b,
    lateral (select least(starts_at - interval '24 hours', (date - 1 + time '08:00') at time zone 'America/Sao_Paulo') as due) d,
    lateral (select count(*) as moves from booking_activity where booking_id = b.id and kind = 'date_changed') m
where status = 'confirmed' and due > now();
