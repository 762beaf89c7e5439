create table documents (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users,
    media_type text not null check (media_type in ('application/pdf', 'image/jpeg')),
    content bytea not null,
    uploaded_at timestamptz not null
);

create index documents_by_owner on documents (owner_id);

create table vessel_documents (
    vessel_id uuid not null references vessels,
    kind text not null check (kind in ('registration', 'insurance', 'owner_id')),
    document_id uuid not null unique references documents on delete cascade,
    primary key (vessel_id, kind)
);

-- Photos and documents that no vessel uses yet. Attaching one removes its row, so it serves a single vessel.
create table unattached_uploads (
    id uuid primary key,
    serial bigint generated always as identity,
    owner_id uuid not null references users,
    kind text not null check (kind in ('photo', 'document')),
    keep_until timestamptz not null
);

create index unattached_uploads_by_owner on unattached_uploads (owner_id, serial);
create index unattached_uploads_to_sweep on unattached_uploads (keep_until);

create table vessel_filings (
    vessel_id uuid primary key references vessels,
    idempotency_key text,
    -- Counts the owner's saves, so that staff never approve what they have not seen.
    revision integer not null,
    -- When to tell staff again. Null unless a review is waiting.
    remind_at timestamptz
);

create index vessel_filings_to_remind on vessel_filings (remind_at) where remind_at is not null;

-- A name without case or accents.
create function name_key(name text) returns text language sql immutable strict
    return lower(regexp_replace(normalize(name, nfd), '[\u0300-\u036f]', '', 'g'));

create index vessels_to_review on vessels (submitted_at, id) where status = 'pending_review';
create index vessels_by_name on vessels (status, (name_key(name) collate "C"), id);
create index users_on_staff on users (id) where roles @> '{staff}';
