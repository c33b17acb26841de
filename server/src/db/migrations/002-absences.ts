export const absences = /* sql */ `
  create extension if not exists btree_gist;

  create table leave_requests (
    id uuid primary key default gen_random_uuid(),
    workspace_id uuid not null references workspaces on delete cascade,
    member_id uuid not null references members on delete cascade,
    type text not null check (type in ('annual', 'sick', 'personal')),
    "from" date not null,
    "to" date not null check ("to" >= "from"),
    note text,
    state text not null default 'pending'
      check (state in ('pending', 'approved', 'declined', 'cancelled')),
    decline_reason text,
    decided_by uuid,
    created_at timestamptz not null,
    constraint no_overlapping_leave
      exclude using gist (member_id with =, daterange("from", "to", '[]') with &&)
      where (state in ('pending', 'approved'))
  );
  create index on leave_requests (workspace_id, "to");
  create index on leave_requests (member_id, "to");
  create index on leave_requests (workspace_id, "from", id);
  create index on leave_requests (workspace_id, "from", id) where state = 'pending';

  create table schedule_slots (
    id uuid primary key default gen_random_uuid(),
    workspace_id uuid not null references workspaces on delete cascade,
    member_id uuid not null references members on delete cascade,
    date date not null,
    start text,
    "end" text,
    day_off boolean not null default false,
    unique (member_id, date),
    constraint hours_or_day_off check (day_off = (start is null) and day_off = ("end" is null))
  );
  create index on schedule_slots (workspace_id, date);

  create view absences as
    select workspace_id, member_id, "from", "to" from leave_requests where state = 'approved'
    union all
    select workspace_id, member_id, date, date from schedule_slots where day_off;
`;
