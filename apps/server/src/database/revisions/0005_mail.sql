-- Mail is written with the change that causes it, and worded when it is sent.
create table mail_outbox (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    kind text not null,
    params jsonb not null,
    tries integer not null default 0,
    send_at timestamptz not null
);

create index mail_to_send on mail_outbox (send_at);
create index mail_by_user on mail_outbox (user_id);
