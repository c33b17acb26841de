export const accounts = /* sql */ `
  create table users (
    id uuid primary key default gen_random_uuid(),
    provider text check (provider in ('google', 'apple')),
    subject text,
    name text,
    password_hash text,
    password_is_temporary boolean not null default false,
    language text check (language in ('tr', 'en')),
    unique (provider, subject),
    constraint one_way_to_sign_in check ((provider is null) <> (password_hash is null))
  );

  create table sessions (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    last_used_at timestamptz not null,
    device_token text
  );
  create index on sessions (user_id);
  create unique index on sessions (device_token) where device_token is not null;

  create table sign_in_attempts (
    username text not null,
    address text not null,
    first_at timestamptz not null,
    count int not null,
    primary key (username, address)
  );

  create table workspaces (
    id uuid primary key default gen_random_uuid(),
    code text not null unique,
    name text not null,
    time_zone text not null,
    language text not null check (language in ('tr', 'en')),
    late_grace_min int not null,
    summary_time text not null,
    day_starts_at text not null check (day_starts_at <= '06:00'),
    calendar_changed_on date,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    revision int not null default 0,
    opened_day date not null,
    rung_times text[] not null default '{}',
    summary_day date,
    due_at timestamptz not null
  );
  create index on workspaces (due_at);
  create index on workspaces (created_by);

  create table members (
    id uuid primary key default gen_random_uuid(),
    workspace_id uuid not null references workspaces on delete cascade,
    user_id uuid not null references users,
    display_name text not null,
    username text,
    role text not null check (role in ('manager', 'employee')),
    active boolean not null default true,
    telegram_chat_id text,
    telegram_blocked boolean not null default false,
    push_enabled boolean not null default true,
    reminded_now_at timestamptz,
    constraint one_membership unique (user_id, workspace_id),
    constraint one_username unique (username, workspace_id)
  );
  create index on members (workspace_id);
  create index on members (telegram_chat_id) where telegram_chat_id is not null;

  create table actions (
    member_id uuid not null references members on delete cascade,
    id text not null,
    path text not null,
    result json not null,
    created_at timestamptz not null,
    primary key (member_id, id)
  );
  create index on actions using brin (created_at);
`;
