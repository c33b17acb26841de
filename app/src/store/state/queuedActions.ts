import type { Instant } from '@tikir/core/calendar/instants';
import type { Time } from '@tikir/core/calendar/workingDay';
import { TASK_ACTIONS, type TaskActionKind } from '@tikir/core/contract/instances';
import type { RefusalCode } from '@tikir/core/contract/refusal';
import { CLOCK_TAPS, type ClockTapKind } from '@tikir/core/contract/shifts';
import { refusals } from '@tikir/core/text/catalogue';
import type { Translate } from '@tikir/core/text/translate';

export interface TaskIntent {
  kind: TaskActionKind;
  instanceId: string;
  title: string;
  note: string | null;
  /** The reading, where it was typed in a field of its own. */
  value?: number | null;
  unit?: string;
  taskDefId?: string;
  periodKey?: string;
}

interface SnoozeIntent {
  kind: 'snooze';
  instanceIds: string[];
}

export interface ClockIntent {
  kind: ClockTapKind;
  /** With `clock-out`: when a forgotten shift really ended, and that time as it was entered. */
  finishedAt?: Instant;
  finishTime?: Time;
}

/** Something that a person does, which must reach the server however poor the signal is. */
export type Intent = TaskIntent | SnoozeIntent | ClockIntent;

interface Envelope {
  /** Of the stored format. Every later release must be able to read and send this one. */
  version: 1;
  id: string;
  /** Its place in the queue. */
  order: number;
  userId: string;
  workspaceId: string;
  /** When it was made, by the phone's own clock. */
  deviceTime: Instant;
  /** When it was made, by the app's corrected clock. */
  at: Instant;
  /** Why the server refused it. Null while it waits to be sent. */
  refusal: string | null;
  refusalCode?: string;
}

export type QueuedAction<Kind extends Intent = Intent> = Kind & Envelope;

export function isTaskAction(action: QueuedAction): action is QueuedAction<TaskIntent> {
  return TASK_ACTIONS.some((kind) => kind === action.kind);
}

export function isClockAction(action: QueuedAction): action is QueuedAction<ClockIntent> {
  return CLOCK_TAPS.some((kind) => kind === action.kind);
}

export function requestOf(action: QueuedAction): { url: string; body: object } {
  if (isTaskAction(action)) {
    const { kind, instanceId, note, value, taskDefId, periodKey } = action;
    return { url: `/instances/${instanceId}/${kind}`, body: { note, value, taskDefId, periodKey } };
  }
  if (isClockAction(action))
    return { url: `/shifts/${action.kind}`, body: { finishedAt: action.finishedAt } };
  return { url: '/reminders/snooze', body: { instanceIds: action.instanceIds } };
}

export function describeAction(t: Translate, action: QueuedAction): string {
  if (isClockAction(action) && action.finishTime)
    return t('queue.finishTime', { time: action.finishTime });
  return t(`queue.${action.kind}`, { title: isTaskAction(action) ? action.title : '' });
}

/** Why it was refused: in the reader's present language, or else as the server put it. */
export function describeRefusal(
  t: Translate,
  { refusal, refusalCode = '' }: QueuedAction,
): string | null {
  return refusalCode in refusals ? t(`refusals.${refusalCode as RefusalCode}`) : refusal;
}
