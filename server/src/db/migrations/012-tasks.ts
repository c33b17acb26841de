export const deeperTasks = /* sql */ `
  alter table workspaces drop calendar_changed_on;
  alter table members add last_answered_on date, add notes_seen bigint not null default 0;

  alter table task_defs
    add audience text not null default 'people' check (audience in ('people', 'team', 'onShift')),
    add follow_up_min int,
    add reading jsonb,
    add switched_on jsonb not null default '{}',
    add constraint shift_needs_time check (audience <> 'onShift' or reminder_time is not null);

  drop view visible_instances, live_assignments;
  alter table instances
    add overdue_until date,
    add withdrawn_on date,
    add reminder_time text,
    add remind_from timestamptz,
    add follows_shift boolean not null default false,
    add on_duty boolean not null default true,
    add answerable boolean not null default true,
    add saved_late boolean not null default false,
    add reading jsonb,
    add value double precision,
    add out_of_range boolean not null default false,
    add unable_at timestamptz,
    add last_send_back jsonb,
    add asides jsonb not null default '[]',
    drop constraint instances_task_def_id_member_id_fkey,
    add foreign key (task_def_id) references task_defs on delete cascade;
  create index on instances (task_def_id, period_end);
  create index on instances (workspace_id, overdue_until) where overdue_until is not null;
  create index on instances (member_id, overdue_until) where overdue_until is not null;

  create temporary view running as
    select instances.id from instances join workspaces on workspaces.id = workspace_id
    where period_end >= opened_day;

  update instances set reminder_time = task_defs.reminder_time, remind_from = assignments.remind_from
  from task_defs join assignments on assignments.task_def_id = task_defs.id
  where instances.id in (table running)
    and task_defs.id = instances.task_def_id and assignments.member_id = instances.member_id;

  alter table assignments drop first_due, drop remind_from, add paused boolean not null default false;
  update assignments set paused = true from members where members.id = member_id and not active;
  create view live_assignments as select * from assignments where not removed and not paused;
  create view visible_instances as
    select * from instances where withdrawn_at is null or state <> 'open';

  -- A one-off that was done and then given a new date is asked for on that date.
  update instances set withdrawn_at = null, version = version + 1
  from task_defs join live_assignments on live_assignments.task_def_id = task_defs.id
  where instances.id in (table running) and withdrawn_at is not null and not archived
    and task_defs.id = instances.task_def_id and task_defs.due_date = instances.due_date
    and instances.frequency = 'once' and live_assignments.member_id = instances.member_id;
  -- One-offs that have already ended stay closed.
  update instances set overdue_until = due_date + 30
  where id in (table running) and frequency = 'once' and withdrawn_at is null;

  -- Running periods of tasks that each person does become private.
  update task_defs set completion = 'everyone'
  where workspace_id in (select id from workspaces where for_clients);
  create temporary table leaking on commit drop as
    select instances.id from instances join task_defs on task_defs.id = task_def_id
    where instances.id in (table running)
      and instances.completion = 'anyone' and task_defs.completion = 'everyone';
  update instance_steps as steps set instance_id = ticked.id
  from instances as copy join instances as ticked using (task_def_id, period_key)
  where copy.id = steps.instance_id and copy.id in (table leaking)
    and ticked.member_id = copy.done_for and kind = 'note' and steps.member_id <> copy.member_id;
  update instances
  set state = 'open', note = null, done_at = null, done_by = null, done_for = null,
      answered_on = null, sent_later = false
  where id in (table leaking) and done_for <> member_id;
  update instances
  set completion = 'everyone', version = version + 1,
      sent_back_reason = case when exists (
        select from instance_steps where instance_id = instances.id and kind = 'send-back'
      ) then sent_back_reason end
  where id in (table leaking);
  drop view running;

  -- These quote a coach's reason, which may have been meant for another client.
  delete from messages using members, workspaces
  where kind = 'sentBack' and members.id = member_id and workspaces.id = members.workspace_id
    and for_clients;

  update instances
  set unable_at = (select max(at) from instance_steps where instance_id = instances.id and kind = 'unable')
  where state = 'unable';
  update instances set last_send_back = (
    select jsonb_build_object('at', to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
                              'reason', instances.sent_back_reason)
    from instance_steps as steps join instances as copy on copy.id = instance_id
    where copy.task_def_id = instances.task_def_id and copy.period_end = instances.period_end
      and kind = 'send-back' and steps.note = instances.sent_back_reason
    order by sequence desc limit 1)
  where sent_back_reason is not null;
  update members set last_answered_on = (
    select max(answered_on) from instances
    where member_id = members.id and (state = 'unable' or done_by = members.id));

  alter table instance_steps
    add workspace_id uuid,
    add for_member_id uuid,
    add value double precision,
    add is_problem boolean not null default false;
  update instance_steps as steps
  set workspace_id = instances.workspace_id, for_member_id = instances.member_id,
      is_problem = kind = 'unable' or (kind = 'note' and at >= unable_at) is true
  from instances where instances.id = instance_id;
  alter table instance_steps alter workspace_id set not null, alter for_member_id set not null;
  create index on instance_steps (workspace_id, at, sequence) where note is not null or is_problem;
  create index on instance_steps (for_member_id, at, sequence) where note is not null or is_problem;

  -- A repeated action is answered with its stored reply, which needs the new fields.
  update actions set result = jsonb_build_object('instance', jsonb_build_object(
      'overdueUntil', overdue_until, 'withdrawnAt', null, 'reminderTime', reminder_time,
      'remindFrom', null, 'followsShift', false, 'onDuty', true, 'reading', null, 'value', null,
      'outOfRange', false, 'answeredOn', answered_on, 'unableAt', null, 'lastSendBack', null,
      'asides', asides) || (result::jsonb -> 'instance'))
  from instances where instances.id = (result -> 'instance' ->> 'id')::uuid;
`;
