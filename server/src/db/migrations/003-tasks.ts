export const tasks = /* sql */ `
  create table task_defs (
    id uuid primary key default gen_random_uuid(),
    workspace_id uuid not null references workspaces on delete cascade,
    title text not null,
    note text,
    frequency text not null check (frequency in ('once', 'daily', 'weekly', 'monthly')),
    weekday int check ((frequency = 'weekly') = (weekday is not null)),
    month_day int check ((frequency = 'monthly') = (month_day is not null)),
    due_date date check ((frequency = 'once') = (due_date is not null)),
    weekdays int[],
    reminder_time text,
    completion text not null default 'anyone' check (completion in ('anyone', 'everyone')),
    note_required boolean not null default false,
    list text,
    position int not null,
    archived boolean not null default false,
    library_key text
  );
  create index on task_defs (workspace_id, archived);

  create table assignments (
    task_def_id uuid not null references task_defs on delete cascade,
    member_id uuid not null references members on delete cascade,
    position int not null,
    removed boolean not null default false,
    first_due date not null,
    remind_from timestamptz not null,
    reminder_revision int not null,
    primary key (task_def_id, member_id)
  );
  create index on assignments (member_id);

  create view live_assignments as
    select assignments.* from assignments
    join members on members.id = member_id
    where members.active and not removed;

  create table instances (
    id uuid primary key,
    workspace_id uuid not null,
    task_def_id uuid not null,
    member_id uuid not null,
    period_key text not null,
    due_date date not null,
    period_end date not null,
    ends_at timestamptz not null,
    title text not null,
    frequency text not null,
    completion text not null,
    state text not null default 'open'
      check (state in ('open', 'done', 'unable', 'missed', 'excused')),
    note text,
    done_at timestamptz check ((state = 'done') = (done_at is not null)),
    done_by uuid,
    done_for uuid,
    answered_on date,
    sent_later boolean not null default false,
    sent_back_reason text,
    withdrawn_at timestamptz,
    version int not null default 1,
    foreign key (task_def_id, member_id) references assignments on delete cascade
  );
  create index on instances (workspace_id, period_end);
  create index on instances (member_id, period_end);

  create view visible_instances as
    select * from instances where withdrawn_at is null or state <> 'open';

  create table instance_steps (
    instance_id uuid not null references instances on delete cascade,
    sequence bigint generated always as identity,
    kind text not null,
    member_id uuid not null,
    note text,
    at timestamptz not null,
    arrived_at timestamptz not null,
    primary key (instance_id, sequence)
  );
`;
