export const deeperReminders = /* sql */ `
  alter table workspaces add swept_at timestamptz;
  create index on workspaces (swept_at);

  alter table messages add sender_name text, add opened_at timestamptz;
  create index on messages (member_id) where kind = 'problem' and opened_at is null;

  alter table reminder_log
    add rounds text[] not null default '{}',
    add alerts_off boolean not null default false;
  delete from deliveries where reason = 'not_configured';

  alter table phone_plans
    add alerts jsonb not null default '[]',
    add turned_off boolean not null default false,
    alter covers_until drop not null;

  alter table telegram_threads add takes_replies boolean not null default false;

  create table news (
    reader_id uuid not null,
    topic text not null,
    sequence bigint generated always as identity,
    created_at timestamptz not null,
    primary key (reader_id, topic, sequence)
  );
  create index on news using brin (created_at);
`;
