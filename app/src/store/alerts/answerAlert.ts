import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { taskActionSchema } from '@tikir/core/contract/instances';
import { instancesOn } from '@tikir/core/instances/instancesOn';
import { splitReading } from '@tikir/core/tasks/readings';
import type { AlertAnswer } from '../../services/device/alertTypes';
import { enqueue } from '../queue/enqueue';
import { workspaceChosen } from '../state/account';
import { readNow } from '../state/clock';
import { draftKey, draftTyped } from '../state/drafts';
import {
  selectAgenda,
  selectMembership,
  selectMemberships,
  selectWorkspaceId,
} from '../state/selectors';
import type { Thunk } from '../state/types';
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
    const membership = selectMembership(state);
    const { instanceIds, workspaceId } = subject;
    const [instanceId] = instanceIds;
    if (membership?.workspace.id !== workspaceId) return 'notTheirs';
    const { member } = membership;
    // A push may still come for the last person who used a shared phone.
    if (subject.memberId && subject.memberId !== member.id) return 'notTheirs';
    if (button === 'open' || !instanceId) return 'answered';

    if (button === 'snooze') {
      await dispatch(snooze(membership, instanceIds, id));
      return 'answered';
    }

    // An old notification's task is no longer in the agenda. The server then says what became of it.
    const agenda = selectAgenda(state);
    const current = agenda
      ? instancesOn(agenda, workingDayAt(agenda.workspace, dispatch(readNow())))
      : [];
    const instance = current.find((one) => one.id === instanceId);
    const task = agenda?.tasks.find((one) => one.id === instance?.taskDefId);
    const text = taskActionSchema.safeParse({ note: typed }).data?.note ?? null;
    const words = instance?.reading
      ? splitReading(text ?? '', instance.reading.unit)
      : { note: text, value: null, refusal: undefined };
    const { note = null, value } = words;
    if (words.refusal || (!text && button === 'note') || (!note && task?.noteRequired)) {
      if (typed) dispatch(draftTyped({ key: draftKey(instanceId, 'complete'), text: typed }));
      return 'needsNote';
    }

    const { title = body, taskDefId, periodKey } = instance ?? {};
    await dispatch(
      enqueue(
        member,
        { kind: 'complete', instanceId, title, note, value, taskDefId, periodKey },
        id,
      ),
    );
    return 'answered';
  };
}
