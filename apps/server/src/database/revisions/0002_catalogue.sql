create table marinas (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    address text not null,
    city text not null,
    -- The city without case or accents.
    city_key text not null,
    state text not null,
    lat double precision not null check (lat between -90 and 90),
    lng double precision not null check (lng between -180 and 180),
    place_id text,
    -- An owner's new marina becomes public when a vessel there is approved.
    listed boolean not null default true,
    created_by uuid references users
);

create index marinas_by_city on marinas (city_key, name);
create index marinas_by_creator on marinas (created_by) where created_by is not null;

create table photos (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users,
    -- A picture that sharp can decode, from which the served sizes are made.
    source bytea not null,
    created_at timestamptz not null
);

create index photos_by_owner on photos (owner_id);

create table vessels (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users,
    type text not null check (type in ('speedboat', 'yacht', 'sailboat', 'other')),
    name text not null,
    length_ft double precision not null check (length_ft > 0),
    capacity integer not null check (capacity > 0),
    amenities text[] not null default '{}',
    -- The first is the cover.
    photo_ids uuid[] not null default '{}',
    marina_id uuid not null references marinas,
    skipper_name text not null,
    skipper_license text not null,
    status text not null check (status in ('draft', 'pending_review', 'approved', 'rejected', 'suspended')),
    reject_reason text,
    submitted_at timestamptz,
    reviewed_at timestamptz,
    created_at timestamptz not null
);

create index vessels_by_owner on vessels (owner_id, created_at, id);
create index vessels_by_marina on vessels (marina_id);

create table itineraries (
    id uuid primary key default gen_random_uuid(),
    vessel_id uuid not null references vessels,
    position integer not null default 0,
    title text not null,
    description text not null default '',
    stops text[] not null default '{}',
    duration_hours double precision not null check (duration_hours > 0 and duration_hours <= 24),
    price_cents integer not null check (price_cents between 1000 and 50000000),
    start_times text[] not null check (cardinality(start_times) > 0),
    occasions text[] not null check (cardinality(occasions) > 0 and occasions <@ '{celebration,leisure,luxury}'),
    -- Bookings point here, so an itinerary is retired and never deleted.
    active boolean not null default true
);

create index itineraries_by_vessel on itineraries (vessel_id, position);

-- Made from the photo's source on first request.
create table photo_renditions (
    photo_id uuid not null references photos on delete cascade,
    size text not null,
    jpeg bytea not null,
    primary key (photo_id, size)
);
