-- The sandbox gateway's own books. Like an outside provider's, they refer to none of our tables.
create table sandbox_charges (
    payment_id uuid primary key,
    reference text not null unique,
    method text not null,
    amount_cents integer not null,
    installments integer not null,
    description text not null,
    return_url text not null,
    expires_at timestamptz not null,
    status text not null check (status in ('open', 'processing', 'failed', 'paid')),
    paid_at timestamptz,
    refunded_cents integer not null default 0 check (refunded_cents <= amount_cents)
);

create table sandbox_refunds (
    refund_id uuid primary key,
    payment_id uuid not null references sandbox_charges,
    amount_cents integer not null
);
