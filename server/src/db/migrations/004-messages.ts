export const messages = /* sql */ `
  create table messages (
    id uuid primary key,
    sequence bigint generated always as identity,
    member_id uuid not null references members on delete cascade,
    kind text not null,
    title text not null,
    body text not null,
    instance_ids uuid[] not null,
    day date not null,
    created_at timestamptz not null,
    expires_at timestamptz not null,
    read_at timestamptz
  );
  create index on messages (member_id, sequence);
  create index on messages using brin (created_at);

  create table deliveries (
    message_id uuid not null references messages on delete cascade,
    channel text not null check (channel in ('push', 'telegram')),
    workspace_id uuid not null,
    member_id uuid not null,
    state text not null check (state in ('waiting', 'sending', 'sent', 'skipped', 'failed')),
    reason text,
    attempts int not null default 0,
    due_at timestamptz check ((state in ('waiting', 'sending')) = (due_at is not null)),
    sent_at timestamptz,
    primary key (message_id, channel)
  );
  create index on deliveries (channel, due_at) where due_at is not null;
  create index on deliveries (workspace_id, channel) where due_at is not null;

  create table reminder_log (
    id uuid primary key default gen_random_uuid(),
    sequence bigint generated always as identity,
    workspace_id uuid not null references workspaces on delete cascade,
    member_id uuid not null,
    kind text not null,
    day date not null,
    due_at timestamptz not null,
    created_at timestamptz not null,
    titles text[] not null,
    silence text,
    set_on_phone boolean not null,
    message_id uuid
  );
  create index on reminder_log (workspace_id, day);
  create index on reminder_log using brin (created_at);

  create table snoozes (
    instance_id uuid primary key references instances on delete cascade,
    workspace_id uuid not null,
    member_id uuid not null,
    due_at timestamptz not null
  );
  create index on snoozes (workspace_id);

  create table phone_plans (
    member_id uuid not null references members on delete cascade,
    token_hash text not null references sessions on delete cascade,
    revision int not null,
    planned_at timestamptz not null,
    covers_until timestamptz not null,
    primary key (member_id, token_hash)
  );
  create index on phone_plans (token_hash);

  create table telegram_link_tokens (
    token_hash text primary key,
    member_id uuid not null references members on delete cascade,
    expires_at timestamptz not null
  );
  create index on telegram_link_tokens (member_id);

  create table telegram_threads (
    chat_id text not null,
    telegram_message_id bigint not null,
    member_id uuid not null references members on delete cascade,
    instance_ids uuid[] not null,
    note text,
    created_at timestamptz not null,
    primary key (chat_id, telegram_message_id)
  );
  create index on telegram_threads (member_id);

  create table telegram_pace (
    is_the_only_row boolean primary key default true check (is_the_only_row),
    next_round_at timestamptz not null
  );
  insert into telegram_pace (next_round_at) values ('2000-01-01T00:00:00Z');
`;
