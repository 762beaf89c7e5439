-- Accounts from before confirmation by code count as confirmed. Signing up says otherwise.
alter table users add column email_confirmed boolean not null default true;

-- A letter may go to someone without an account, in a language of its own.
alter table mail_outbox
    alter column user_id drop not null,
    add column queued_at timestamptz not null default now(),
    add column language text check (language in ('pt-BR', 'en'));
