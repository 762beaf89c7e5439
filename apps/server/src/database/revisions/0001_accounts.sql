create table users (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    email text constraint users_email_unique unique,
    phone text,
    cpf text constraint users_cpf_unique unique check (cpf ~ '^[0-9]{11}$'),
    -- Null for an account that only signs in socially.
    password_hash text,
    roles text[] not null default '{renter}' check (roles <@ '{renter,owner,staff}'),
    language text not null default 'pt-BR' check (language in ('pt-BR', 'en')),
    created_at timestamptz not null,
    deletion_requested_at timestamptz,
    anonymised_at timestamptz,
    check (anonymised_at is not null or (email, phone, cpf) is not null)
);

create table sessions (
    -- SHA-256 of the token, which is never stored.
    token_hash text primary key,
    user_id uuid not null references users,
    created_at timestamptz not null,
    expires_at timestamptz not null
);

create index sessions_by_user on sessions (user_id);
