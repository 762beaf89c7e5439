-- Accounts from before confirmation by code count as confirmed. Signing up says otherwise.
alter table users
    add column email_confirmed boolean not null default true,
    -- Takes over once its code is typed.
    add column pending_email text,
    add column language_chosen boolean not null default true;

alter table users alter column language_chosen set default false;

alter table social_attempts add column email_verified boolean not null default false;

-- The latest code of each purpose that was mailed to an account.
create table mailed_codes (
    user_id uuid not null references users,
    purpose text not null check (purpose in ('email', 'proof')),
    address text not null,
    code_hash text not null,
    tries integer not null,
    expires_at timestamptz not null,
    primary key (user_id, purpose)
);

-- Devices on which an account has signed in. Wrong passwords from elsewhere do not lock them out.
create table known_devices (
    user_id uuid not null references users,
    token_hash text not null,
    seen_at timestamptz not null,
    primary key (user_id, token_hash)
);

-- Tied to nobody. It lets a device that was signed in learn that its account has been deleted.
create table erased_sessions (
    token_hash text primary key,
    expires_at timestamptz not null
);

create index erased_sessions_to_drop on erased_sessions (expires_at);

-- What a leaving owner's vessels go back to if the deletion is withdrawn.
create table paused_vessels (
    vessel_id uuid primary key references vessels,
    status text not null
);

-- A letter may go to someone without an account, in a language of its own.
alter table mail_outbox
    alter column user_id drop not null,
    add column queued_at timestamptz not null default now(),
    add column language text check (language in ('pt-BR', 'en'));

-- A reversal stays on the staff's list until one of them has seen to it.
create table noted_reversals (
    refund_id uuid primary key references refunds on delete cascade,
    staff_id uuid not null references users,
    noted_at timestamptz not null
);

create index refunds_under_way on refunds (created_at, id) where status = 'pending';
create index refunds_reversed on refunds (created_at, id) where cause = 'reversal';
create index payouts_paid on payouts (paid_at, booking_id) where status = 'paid';
create index vessels_withdrawn on vessels (id) where status in ('suspended', 'rejected') or reject_reason is not null;
