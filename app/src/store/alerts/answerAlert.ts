import { todayAt } from '@tikir/core/calendar/workingDay';
import { taskActionSchema } from '@tikir/core/contract/instances';
import { belongsTo } from '@tikir/core/tasks/instanceId';
import { instancesOn } from '@tikir/core/tasks/instancesOn';
import type { AlertAnswer } from '../../services/device/alertTypes';
import { workspaceChosen } from '../account';
import { readNow } from '../clock';
import { draftKey, draftTyped } from '../drafts';
import { enqueue } from '../queue/enqueue';
import { selectAgenda, selectMembership, selectMemberships, selectWorkspaceId } from '../selectors';
import type { Thunk } from '../types';
import { snooze } from './snooze';

/** Opens the notification's workspace if it is another of theirs. Returns whether it did. */
export function switchForAlert({ subject: { workspaceId } }: AlertAnswer): Thunk<boolean> {
  return (dispatch, getState) => {
    const isTheirs = selectMemberships(getState()).some(
      ({ workspace }) => workspace.id === workspaceId,
    );
    if (!isTheirs || workspaceId === selectWorkspaceId(getState())) return false;
    dispatch(workspaceChosen(workspaceId));
    return true;
  };
}

/** Queues what a notification's button asks for, on the very tasks that it rang for. */
export function answerAlert({
  id,
  button,
  typed,
  body,
  subject,
}: AlertAnswer): Thunk<Promise<'answered' | 'needsNote' | 'notTheirs'>> {
  return async (dispatch, getState) => {
    const state = getState();
    const member = selectMembership(state)?.member;
    const { instanceIds, workspaceId } = subject;
    const [instanceId] = instanceIds;
    // A push may still come for the last person who used a shared phone.
    if (member?.workspaceId !== workspaceId || (instanceId && !belongsTo(instanceId, member.id)))
      return 'notTheirs';
    if (button === 'open' || !instanceId) return 'answered';

    if (button === 'snooze') {
      await dispatch(snooze(member, instanceIds, id));
      return 'answered';
    }

    // An old notification's task is no longer in the agenda. The server then says what became of it.
    const agenda = selectAgenda(state);
    const current = agenda
      ? instancesOn(agenda, todayAt(agenda.workspace, dispatch(readNow())))
      : [];
    const instance = current.find((one) => one.id === instanceId);
    const task = agenda?.tasks.find((one) => one.id === instance?.taskDefId);
    const note = taskActionSchema.safeParse({ note: typed }).data?.note ?? null;
    if (!note && (button === 'note' || task?.noteRequired)) {
      if (typed) dispatch(draftTyped({ key: draftKey(instanceId, 'complete'), text: typed }));
      return 'needsNote';
    }

    const { title = body, taskDefId, periodKey } = instance ?? {};
    await dispatch(
      enqueue(member, { kind: 'complete', instanceId, title, note, taskDefId, periodKey }, id),
    );
    return 'answered';
  };
}
