export const shifts = /* sql */ `
  create table shifts (
    id uuid primary key default gen_random_uuid(),
    workspace_id uuid not null references workspaces on delete cascade,
    member_id uuid not null references members on delete cascade,
    date date not null,
    time_zone text not null,
    day_starts_at text not null,
    clock_in timestamptz not null,
    clock_out timestamptz check (clock_out >= clock_in),
    breaks jsonb not null,
    in_time text not null,
    out_time text check ((out_time is null) = (clock_out is null)),
    worked_min int not null check (worked_min >= 0),
    break_min int not null check (break_min >= 0),
    unconfirmed boolean not null default false,
    corrected boolean not null default false,
    sent_later boolean not null default false,
    version int not null default 1
  );
  create index on shifts (workspace_id, date);
  create index on shifts (member_id, date);
  create index on shifts (member_id, clock_out desc);
  create index on shifts (workspace_id) where unconfirmed or clock_out is null;

  -- In this order, two clock-ins queue at the unique index. At the exclusion they could deadlock.
  create unique index one_open_shift on shifts (member_id) where clock_out is null;
  alter table shifts add constraint no_overlapping_shifts exclude using gist (
    member_id with =,
    tsrange(
      date_trunc('minute', clock_in at time zone 'UTC'),
      date_trunc('minute', clock_out at time zone 'UTC')
    ) with &&
  );

  create table shift_corrections (
    shift_id uuid not null references shifts on delete cascade,
    sequence bigint generated always as identity,
    manager_id uuid not null,
    reason text not null,
    at timestamptz not null,
    before jsonb,
    primary key (shift_id, sequence)
  );
`;
