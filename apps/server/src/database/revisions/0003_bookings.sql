create table bookings (
    id uuid primary key default gen_random_uuid(),
    renter_id uuid not null references users,
    vessel_id uuid not null references vessels,
    itinerary_id uuid not null references itineraries,
    -- A booking keeps the marina, title, duration and price that it was made with.
    marina_id uuid not null references marinas,
    itinerary_title text not null,
    date date not null,
    start_time text not null,
    starts_at timestamptz not null,
    ends_at timestamptz not null check (ends_at > starts_at),
    party_size integer not null check (party_size > 0),
    price_cents integer not null check (price_cents > 0),
    fee_cents integer not null check (fee_cents >= 0),
    total_cents integer not null check (total_cents = price_cents + fee_cents),
    payment_mode text not null check (payment_mode in ('full', 'installments', 'group')),
    installments integer not null check (installments between 1 and 12),
    status text not null check (status in ('pending_payment', 'confirmed', 'cancelled', 'expired', 'completed')),
    hold_until timestamptz not null,
    pay_token text not null unique,
    group_token text,
    idempotency_key text,
    created_at timestamptz not null,
    cancelled_at timestamptz,
    cancelled_by text check (cancelled_by in ('renter', 'owner', 'staff')),
    cancel_reason text,
    -- The part of the counted money that cancellation or expiry gave back.
    refund_cents integer check (refund_cents between 0 and total_cents),
    check ((group_token is not null) = (payment_mode = 'group')),
    check ((refund_cents is not null) = (status in ('cancelled', 'expired')))
);

create unique index bookings_by_group_token on bookings (group_token) where group_token is not null;
create unique index bookings_by_idempotency_key on bookings (renter_id, idempotency_key)
    where idempotency_key is not null;
create index bookings_by_renter on bookings (renter_id, status, starts_at, id);
create index bookings_by_vessel on bookings (vessel_id, starts_at, id);
-- Deleting a marina checks this key.
create index bookings_by_marina on bookings (marina_id);
create index bookings_to_expire on bookings (hold_until) where status = 'pending_payment';
create index bookings_to_complete on bookings (ends_at) where status = 'confirmed';

-- One row per vessel and date that is spoken for. Its primary key is why no date is sold twice.
create table taken_dates (
    vessel_id uuid not null references vessels,
    date date not null,
    -- Null for an owner's block.
    booking_id uuid references bookings,
    -- Set while the booking is unpaid. From this instant on, the date counts as free.
    hold_until timestamptz,
    primary key (vessel_id, date)
);

create function mirror_booking_to_taken_dates() returns trigger language plpgsql as $$
begin
    if tg_op = 'UPDATE' then
        delete from taken_dates where vessel_id = old.vessel_id and date = old.date and booking_id = old.id;
    end if;
    if new.status in ('pending_payment', 'confirmed', 'completed') then
        insert into taken_dates (vessel_id, date, booking_id, hold_until)
        values (new.vessel_id, new.date, new.id, case when new.status = 'pending_payment' then new.hold_until end);
    end if;
    return null;
end $$;

create trigger bookings_take_dates after insert or update of status, date, hold_until on bookings
    for each row execute function mirror_booking_to_taken_dates();

create table booking_changes (
    id uuid primary key default gen_random_uuid(),
    -- Unique, because the date may be changed once.
    booking_id uuid not null unique references bookings,
    old_date date not null,
    new_date date not null,
    at timestamptz not null
);

create table shares (
    id uuid primary key default gen_random_uuid(),
    booking_id uuid not null references bookings,
    -- 0 is the organiser's.
    position integer not null,
    label text not null,
    amount_cents integer not null check (amount_cents > 0),
    token text not null unique,
    unique (booking_id, position)
);

create table payments (
    id uuid primary key default gen_random_uuid(),
    serial bigint generated always as identity,
    booking_id uuid not null references bookings,
    -- Null when opened for the whole amount, or for the rest of a group's.
    share_id uuid references shares,
    gateway text not null,
    provider_ref text,
    pix_code text,
    hosted_url text,
    method text not null check (method in ('card', 'pix')),
    installments integer not null check (installments between 1 and 12 and (method = 'card' or installments = 1)),
    payer_name text,
    amount_cents integer not null check (amount_cents > 0),
    -- The part that went toward the booking. The remainder is refunded.
    counted_cents integer not null default 0 check (counted_cents between 0 and amount_cents),
    status text not null check (status in ('pending', 'succeeded', 'failed', 'refunded')),
    -- The payer has done their part and the provider has not answered yet.
    processing boolean not null default false,
    created_at timestamptz not null,
    paid_at timestamptz,
    failed_at timestamptz,
    -- When to ask the gateway next. Null once it is paid.
    check_at timestamptz,
    check ((paid_at is not null) = (status in ('succeeded', 'refunded'))),
    check (counted_cents = 0 or paid_at is not null)
);

create index payments_by_booking on payments (booking_id);
create index payments_to_check on payments (check_at) where check_at is not null;
create unique index payments_count_once_per_link on payments (coalesce(share_id, booking_id)) where counted_cents > 0;

create table refunds (
    id uuid primary key default gen_random_uuid(),
    serial bigint generated always as identity,
    booking_id uuid not null references bookings,
    payment_id uuid not null references payments,
    amount_cents integer not null check (amount_cents > 0),
    cause text not null check (cause in ('surplus', 'expiry', 'cancellation')),
    status text not null check (status in ('pending', 'succeeded', 'manual')),
    tries integer not null default 0,
    retry_at timestamptz,
    -- Staff's reference for a refund made by hand.
    manual_reference text,
    created_at timestamptz not null,
    returned_at timestamptz,
    unique (payment_id, cause),
    check ((retry_at is not null) = (status = 'pending'))
);

create index refunds_by_booking on refunds (booking_id);
create index refunds_to_send on refunds (retry_at) where retry_at is not null;
create index refunds_by_hand on refunds (created_at, id) where status = 'manual';

create function refuse_refund_beyond_payment() returns trigger language plpgsql as $$
begin
    if (select sum(amount_cents) from refunds where payment_id = new.payment_id)
        > (select case when paid_at is null then 0 else amount_cents end from payments where id = new.payment_id) then
        raise check_violation using message = 'refunds exceed what payment ' || new.payment_id || ' brought in';
    end if;
    return null;
end $$;

create trigger refunds_stay_within_payment after insert or update of amount_cents on refunds
    for each row execute function refuse_refund_beyond_payment();

create table payouts (
    booking_id uuid primary key references bookings,
    owner_id uuid not null references users,
    amount_cents integer not null check (amount_cents > 0),
    status text not null check (status in ('due', 'paid', 'void')),
    due_at timestamptz not null,
    paid_at timestamptz,
    reference text,
    check ((paid_at is not null) = (status = 'paid'))
);

create index payouts_by_owner on payouts (owner_id, due_at, booking_id);
create index payouts_due on payouts (due_at, booking_id) where status = 'due';

-- A booking's history since its creation. It holds no names, so deleting a person leaves nothing to scrub here.
create table booking_activity (
    booking_id uuid not null references bookings,
    id bigint generated always as identity,
    kind text not null,
    at timestamptz not null,
    share_id uuid,
    amount_cents integer,
    date date,
    primary key (booking_id, id)
);

-- Socket.IO's PostgreSQL adapter passes large messages between processes through this table.
create table socket_io_attachments (
    id bigserial unique,
    created_at timestamptz default now(),
    payload bytea
);
