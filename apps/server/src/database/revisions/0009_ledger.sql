alter table bookings
    -- Set once the gateway has been asked about a lapsed hold and left it in doubt. The date is kept until then.
    add column checking_until timestamptz,
    -- When to ask the gateway about a lapsed hold. Whoever picks it moves this ahead, as a lease.
    add column settle_at timestamptz,
    -- Set while its payout and refunds by hand wait for staff to check the bank's statement.
    add column held_at timestamptz,
    add check (status = 'pending_payment' or (checking_until is null and settle_at is null));

create index bookings_to_check on bookings (settle_at) where settle_at is not null;

-- A group's payment may pay several shares, and a share may take several payments.
create table allocations (
    booking_id uuid not null references bookings,
    payment_id uuid not null references payments,
    share_id uuid not null references shares,
    serial bigint generated always as identity,
    cents integer not null check (cents > 0),
    primary key (booking_id, payment_id, share_id)
);

-- Until now a share was paid whole, by its own link or else by the one that pays the rest.
insert into allocations (booking_id, payment_id, share_id, cents)
select distinct on (s.id) s.booking_id, p.id, s.id, s.amount_cents
from shares s
join payments p on p.booking_id = s.booking_id and p.counted_cents > 0 and coalesce(p.share_id, s.id) = s.id
order by s.id, p.share_id nulls last;

alter table payments
    -- What it was opened for. Empty for the whole amount, or the rest of a group's.
    add column share_ids uuid[] not null default '{}',
    -- Highest on the booking's attempt that was last opened or resumed.
    add column turn integer not null default 0,
    add column surplus_reason text
        check (surplus_reason in ('overlap', 'duplicate', 'late', 'heard_late', 'short', 'share_removed'));

update payments set share_ids = array[share_id] where share_id is not null;

update payments p set surplus_reason = case
    when p.counted_cents > 0 then 'overlap'
    when exists (select from allocations a where a.booking_id = b.id and a.share_id = p.share_id)
        or (select sum(counted_cents) from payments where booking_id = b.id) = b.total_cents then 'duplicate'
    when p.paid_at >= least(b.hold_until, b.cancelled_at) then 'late'
    when b.status = 'pending_payment' then 'short'
    else 'heard_late' end
from bookings b
where b.id = p.booking_id and p.paid_at is not null and p.counted_cents < p.amount_cents;

-- The booking now stores the plan that was paid, or else the one that was last chosen.
update bookings b set installments = chosen.installments
from (
    select distinct on (booking_id) booking_id, installments from payments
    order by booking_id, counted_cents desc, serial desc
) chosen
where chosen.booking_id = b.id and b.payment_mode = 'installments';

drop index payments_count_once_per_link;
alter table payments drop column share_id;

alter table refunds
    drop constraint refunds_payment_id_cause_key,
    drop constraint refunds_cause_check,
    add check (cause in ('surplus', 'expiry', 'cancellation', 'group_change', 'reversal')),
    add check (cause <> 'reversal' or status = 'succeeded'),
    -- The share that was removed or became cheaper.
    add column share_id uuid references shares,
    add column provider_ref text,
    -- The gateway's latest answer or failure, for staff to read.
    add column last_word text,
    -- From this instant the gateway may be making it, so its amount cannot change.
    add column sent_at timestamptz;

update refunds set sent_at = created_at where tries > 0;

create index refunds_by_payment on refunds (payment_id);

alter table booking_activity
    add column actor_role text not null default 'system'
        check (actor_role in ('renter', 'owner', 'staff', 'payer', 'gateway', 'system')),
    add column actor_id uuid references users,
    add column payment_id uuid,
    add column previous_date date;

-- Which member of staff acted was not recorded until now.
update booking_activity a set
    actor_role = known.role,
    actor_id = case known.role when 'renter' then b.renter_id when 'owner' then v.owner_id end,
    previous_date = case a.kind when 'date_changed' then (select old_date from booking_changes where booking_id = b.id) end
from bookings b
join vessels v on v.id = b.vessel_id,
lateral (values
    ('links_created', 'renter'), ('date_changed', 'renter'), ('cancelled', b.cancelled_by),
    ('payment', 'payer'), ('surplus_payment', 'payer'), ('refund_returned', 'gateway')
) known (kind, role)
where b.id = a.booking_id and known.kind = a.kind and known.role is not null;
