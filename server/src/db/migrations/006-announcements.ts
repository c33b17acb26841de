export const announcements = /* sql */ `
  create table announcements (
    id uuid primary key default gen_random_uuid(),
    sequence bigint generated always as identity,
    workspace_id uuid not null references workspaces on delete cascade,
    body text not null,
    created_by uuid references members on delete set null,
    created_at timestamptz not null
  );
  create index on announcements (workspace_id, sequence);
  create index on announcements (created_by);

  create table announcement_recipients (
    announcement_id uuid not null references announcements on delete cascade,
    member_id uuid not null references members on delete cascade,
    message_id uuid,
    read_at timestamptz,
    primary key (announcement_id, member_id)
  );
  create index on announcement_recipients (member_id, read_at);
`;
