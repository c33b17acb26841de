import { workingDayAt } from '@tikir/core/calendar/workingDay';
import type { Instance } from '@tikir/core/contract/instances';
import { isAnswered } from '@tikir/core/instances/outcome';
import { formatDay } from '@tikir/core/text/format';
import type { TextKey } from '@tikir/core/text/translate';
import { callServer, type CallError } from '../api/callServer';
import { saveCopies } from '../copies/copies';
import { refreshAgenda } from '../copies/refresh';
import { actionConfirmed, sendingFinished, sendingStalled } from '../state/queue';
import {
  isTaskAction,
  requestOf,
  type QueuedAction,
  type TaskIntent,
} from '../state/queuedActions';
import { selectTranslate, selectWaiting } from '../state/selectors';
import type { Thunk } from '../state/types';
import { warned } from '../state/warnings';
import { dropAction, loadQueue, storeAction } from '../storage/storedQueue';
import { readDeviceTimes } from './deviceTimes';

function isWorthRepeating({ status }: CallError): boolean {
  return status === null || status === 401 || status === 429 || status >= 500;
}

/** A warning stays until it is read, by when its task may be open again, so it names the day. */
function warnAbout(
  { title, at, workspaceId }: QueuedAction<TaskIntent>,
  message: string,
): Thunk<void> {
  return (dispatch, getState) => {
    const t = selectTranslate(getState());
    const workspace = getState().agendas[workspaceId]?.workspace;
    const task = workspace ? `${title} (${formatDay(t, workingDayAt(workspace, at))})` : title;
    dispatch(warned(`${task}: ${message}`));
  };
}

/** The first tick to arrive wins. This one goes, and its person is told who was first. */
function giveWay(action: QueuedAction<TaskIntent>, { message }: CallError): Thunk {
  return async (dispatch, getState) => {
    const t = selectTranslate(getState());
    const hasWords = action.note || typeof action.value === 'number';
    dispatch(warnAbout(action, hasWords ? `${message} ${t('queue.noteKept')}` : message));
    // Read first, so that the row goes from this tick to the colleague's without showing as open.
    await dispatch(refreshAgenda(action.workspaceId));
    await dispatch(saveCopies());
    // An undo of this very tick has nothing left to undo.
    const [, next] = selectWaiting(getState())
      .filter(isTaskAction)
      .filter(({ instanceId }) => instanceId === action.instanceId);
    if (next?.kind === 'undo') await dispatch(dropAction(next));
    await dispatch(dropAction(action));
  };
}

/** Says so when the server took an action into the history alone, because something later stands. */
function tellIfOvertaken(action: QueuedAction<TaskIntent>, reply: Instance): Thunk<void> {
  return (dispatch, getState) => {
    const t = selectTranslate(getState());
    const { kind } = action;
    const tell = (message: TextKey): void => dispatch(warnAbout(action, t(message)));
    if (kind === 'send-back' && isAnswered(reply)) tell('queue.answeredSince');
    if ((kind === 'complete' || kind === 'unable') && !isAnswered(reply))
      tell('queue.sentBackSince');
  };
}

/** Resolves to whether the action got its answer, good or bad, so that the next may follow. */
function send(action: QueuedAction): Thunk<Promise<boolean>> {
  return async (dispatch) => {
    const { id: actionId, workspaceId } = action;
    const times = await dispatch(readDeviceTimes(action));
    if (!times) return false;
    const request = requestOf(action);
    const body = { ...request.body, ...times };
    const { data, error } = await dispatch(
      callServer({ method: 'POST', url: request.url, body, workspaceId, actionId }),
    );
    if (error && isWorthRepeating(error)) return false;

    if (!error) {
      dispatch(actionConfirmed({ action, reply: data }));
      if (isTaskAction(action)) dispatch(tellIfOvertaken(action, data as Instance));
      // In this order, so that a crash in between repeats the action rather than forgets it.
      await dispatch(saveCopies());
      await dispatch(dropAction(action));
    } else if (error.code === 'already_done' && isTaskAction(action)) {
      await dispatch(giveWay(action, error));
    } else {
      await dispatch(storeAction({ ...action, refusal: error.message, refusalCode: error.code }));
      // A refusal suggests that something has changed which the phone doesn't know of.
      await dispatch(refreshAgenda(workspaceId));
    }
    return true;
  };
}

function sendInTurn(): Thunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(loadQueue());
    for (let [next] = selectWaiting(getState()); next; [next] = selectWaiting(getState())) {
      if (!(await dispatch(send(next)))) return false;
    }
    return true;
  };
}

/** Sends the signed-in person's waiting actions, one at a time and oldest first. It never rejects. */
export function sendQueue(): Thunk {
  return (dispatch, getState, { locks }) => {
    if (locks.sending.isLocked()) return locks.sending.waitForUnlock();
    return locks.sending.runExclusive(async () => {
      const allAnswered = await dispatch(sendInTurn()).catch(() => {
        dispatch(warned(selectTranslate(getState())('queue.couldNotKeepCopy')));
        return false;
      });
      dispatch(allAnswered ? sendingFinished() : sendingStalled());
    });
  };
}
