export const hours = /* sql */ `
  alter table shifts
    add slot_start timestamptz,
    add slot_end timestamptz,
    add late_grace_min int,
    add overlaps_slot boolean not null default false,
    add late_min int not null default 0,
    add early_min int not null default 0,
    add end_unknown boolean not null default false;

  -- Stored shifts keep their day, and are judged by its slot and the present grace.
  update shifts set late_grace_min = workspaces.late_grace_min
  from workspaces where workspaces.id = shifts.workspace_id;
  alter table shifts alter late_grace_min set not null;

  update shifts set
    slot_start = (shifts.date + (start < day_starts_at)::int + start::time) at time zone time_zone,
    slot_end = (shifts.date + (start < day_starts_at)::int + ("end" < start)::int + "end"::time)
      at time zone time_zone
  from schedule_slots as slots
  where slots.member_id = shifts.member_id and slots.date = shifts.date and not day_off;

  update shifts set (overlaps_slot, late_min, early_min) = (
    select clock_in < slot_end and coalesce(date_trunc('minute', clock_out) > slot_start, true),
           case when late > late_grace_min then late else 0 end,
           case when early > late_grace_min then early else 0 end
    from floor(extract(epoch from clock_in - slot_start) / 60) as late,
         ceil(extract(epoch from slot_end - clock_out) / 60) as early
  )
  where slot_start is not null;

  -- A repeated tap is answered with its stored reply.
  update actions
  set result = result::jsonb || '{"slotEnd": null, "endUnknown": false, "voided": false}'
  where path like '/shifts%';

  create table voided_shifts (
    like shifts,
    primary key (id),
    foreign key (member_id) references members on delete cascade
  );
  create index on voided_shifts (member_id, date);

  -- A shift's corrections outlive its move to voided_shifts.
  alter table shift_corrections
    drop constraint shift_corrections_shift_id_fkey,
    add member_id uuid;
  update shift_corrections set member_id = shifts.member_id from shifts where shifts.id = shift_id;
  alter table shift_corrections
    alter member_id set not null,
    add foreign key (member_id) references members on delete cascade;
  create index on shift_corrections (member_id);

  alter table schedule_slots add lapsed boolean not null default false;
  -- The day of a deactivation was not recorded, so the person's last shift stands in for it.
  update schedule_slots as slots set lapsed = true
  from members
  where members.id = slots.member_id and not members.active
    and not exists (select from shifts where member_id = members.id and date >= slots.date);
`;
