import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { ascending, byId } from '@tikir/core/collections';
import type { Agenda, Snooze } from '@tikir/core/contract/agenda';
import type { Instance } from '@tikir/core/contract/instances';
import type { Snoozed } from '@tikir/core/contract/reminders';
import { newerOf } from './confirmed';
import { actionConfirmed } from './queue';
import { isTaskAction } from './queuedActions';
import { signedOut } from './session';
import { withSameParts } from './withSameParts';

/** The server's word on the signed-in person's tasks, by workspace id. */
const initialState: Record<string, Agenda> = {};

/** Each task's latest snooze. Snoozing again moves a reminder rather than adding one. */
export function latestSnoozes(snoozes: Snooze[]): Snooze[] {
  const oldestFirst = [...snoozes].sort((a, b) => ascending(a.dueAt, b.dueAt));
  return [...new Map(oldestFirst.map((snooze) => [snooze.instanceId, snooze])).values()];
}

function keepInstance({ instances }: Agenda, reply: Instance): void {
  const stored = instances.find(({ id }) => id === reply.id);
  if (stored) Object.assign(stored, newerOf(stored, reply));
  else instances.push(reply);
}

function keepSnooze(agenda: Agenda, { instanceIds, dueAt }: Snoozed): void {
  agenda.snoozes = latestSnoozes([
    ...agenda.snoozes,
    ...instanceIds.map((instanceId) => ({ instanceId, dueAt })),
  ]);
}

export const agendasSlice = createSlice({
  name: 'agendas',
  initialState,
  reducers: {
    agendaRead(agendas, { payload }: PayloadAction<Agenda>) {
      const stored = agendas[payload.workspace.id];
      const known = byId(stored ? current(stored).instances : []);
      const instances = payload.instances.map((instance) =>
        newerOf(instance, known.get(instance.id)),
      );
      agendas[payload.workspace.id] = withSameParts(stored, { ...payload, instances });
    },
    workspaceLeft(agendas, { payload }: PayloadAction<string>) {
      delete agendas[payload];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(actionConfirmed, (agendas, { payload: { action, reply } }) => {
        const agenda = agendas[action.workspaceId];
        if (!agenda) return;
        if (action.kind === 'snooze') keepSnooze(agenda, reply as Snoozed);
        if (isTaskAction(action) && (reply as Instance).memberId === agenda.member.id)
          keepInstance(agenda, reply as Instance);
      }),
});

export const { agendaRead, workspaceLeft } = agendasSlice.actions;
