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
create index users_to_erase on users (deletion_requested_at)
    where deletion_requested_at is not null and anonymised_at is null;

-- Where staff send an owner's payouts.
create table bank_details (
    user_id uuid primary key references users,
    holder_name text not null,
    bank_name text not null,
    branch text not null,
    account_number text not null,
    pix_key text
);

create table recovery_links (
    -- The letter that carries the link. Sending it again replaces the token.
    mail_id uuid primary key,
    token_hash text not null unique,
    user_id uuid not null references users,
    expires_at timestamptz not null
);

create index recovery_links_by_user on recovery_links (user_id);

-- Who a user is at an OpenID Connect provider. Only this pair signs in socially, never an e-mail.
create table identities (
    issuer text not null,
    subject text not null,
    user_id uuid not null references users,
    primary key (issuer, subject)
);

create index identities_by_user on identities (user_id);

-- A social sign-in under way. Finishing it takes the secret of the client that began it and the code handed back.
create table social_attempts (
    secret_hash text primary key,
    -- Null once the provider has answered.
    state text unique,
    nonce text not null,
    code_verifier text not null,
    client text not null check (client in ('phone', 'web')),
    purpose text not null check (purpose in ('sign_in', 'confirm')),
    expires_at timestamptz not null,
    code_hash text,
    issuer text,
    subject text,
    email text,
    name text
);

create index social_attempts_to_drop on social_attempts (expires_at);
