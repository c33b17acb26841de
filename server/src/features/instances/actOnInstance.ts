import type { Instant } from '@tikir/core/calendar/instants';
import type { Instance } from '@tikir/core/contract/instances';
import { Refusal } from '@tikir/core/contract/refusal';
import { madePrivate } from '@tikir/core/instances/editInstance';
import { instanceId } from '@tikir/core/instances/instanceId';
import { judgeAction } from '@tikir/core/instances/judgeAction';
import { asSeenBy } from '@tikir/core/instances/privacy';
import { takeStep } from '@tikir/core/instances/takeStep';
import { LIMITS } from '@tikir/core/limits';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { anyOf } from '../../db/sql';
import { STATUSES } from '../../http/statuses';
import { shareChecklists } from '../../locking/locks';
import { runOnce, type ActionKey } from '../../locking/runOnce';
import { actionAsMade, withRangeOf, type ActionRequest } from './actionAsMade';
import { lockInstance, type LockedInstance } from './lockInstance';
import { mayOpen } from './readInstance';
import { saveStep } from './saveStep';
import { tellOfStep } from './tellOfStep';

/** Being beaten to it is refused, but only after the transaction that keeps the note has committed. */
type Result = { instance: Instance } | { beatenBy: string };

async function lockNamedInstance(
  trx: Transaction,
  caller: Caller,
  request: ActionRequest,
): Promise<LockedInstance> {
  const locked = await lockInstance(trx, caller.workspace.id, request.id);
  if (locked && mayOpen(caller, locked.instance)) return locked;
  if (locked || !request.taskDefId || !request.periodKey) throw new Refusal('not_found');

  // Every day up to today has been generated, so the named period's instance exists if it ever will.
  const id = instanceId(request.taskDefId, caller.member.id, request.periodKey);
  if (id === request.id) throw new Refusal('task_withdrawn');
  return lockNamedInstance(trx, caller, { ...request, id });
}

/** What was written while a task was private stays private, though the task is shared by the time it arrives. */
function setApart(locked: LockedInstance): LockedInstance {
  const instance = madePrivate(locked.instance, true);
  return { ...locked, instance, group: [instance] };
}

/** A correction that was made offline is of the answer that its manager saw, not of a later one. */
async function checkUneditedSince(trx: Transaction, group: Instance[], at: Instant): Promise<void> {
  const edit = await trx
    .selectFrom('instanceSteps')
    .select('sequence')
    .where('instanceId', '=', anyOf(group.map(({ id }) => id)))
    .where('kind', 'in', ['note', 'correct'])
    .where('at', '>', at)
    .executeTakeFirst();
  if (edit) throw new Refusal('reading_gone');
}

async function act(
  services: Services<Transaction>,
  caller: Caller,
  request: ActionRequest,
): Promise<Result> {
  const trx = services.db;
  await shareChecklists(trx, { workspaceId: caller.workspace.id });
  const stored = await lockNamedInstance(trx, caller, request);
  const { action, demands, wasPrivate } = actionAsMade(caller, stored, request);
  const hasWords = action.note !== null || action.value !== null;
  const own = wasPrivate && hasWords ? setApart(stored) : stored;
  const locked = action.value === null ? own : withRangeOf(action.day, own);
  const { instance, group } = locked;

  const { step, refusal } = judgeAction(instance, group, action, demands);
  if (refusal)
    throw new Refusal(refusal, { field: STATUSES[refusal] === 400 ? 'note' : undefined });
  if (!step) return { instance: asSeenBy(caller, instance) };
  if (step === 'correct') await checkUneditedSince(trx, group, action.at);

  const winner = step === 'beaten' ? group.find(({ state }) => state === 'done') : undefined;
  const isOwnTick = winner?.doneBy === caller.member.id;
  const wasSharedByClients = caller.workspace.forClients && instance.completion === 'anyone';
  // Neither could be answered, or read by its client, without giving another client away.
  if (wasSharedByClients && (step === 'reply' || (winner && !isOwnTick)))
    throw new Refusal('period_was_shared');
  if (isOwnTick && !hasWords) return { beatenBy: caller.member.displayName };
  if (locked.stepCount >= LIMITS.historySteps) throw new Refusal('history_full');

  const taken = { step, action, after: takeStep(instance, group, step, action) };
  const saved = await saveStep(trx, caller, locked, taken);
  await tellOfStep(services, caller, locked, taken);
  return winner ? { beatenBy: winner.doneByName ?? '' } : { instance: asSeenBy(caller, saved) };
}

/** Ticks, "Couldn't do it", note edits, undo, sending back and replies, from the app or from Telegram. */
export async function actOnInstance(
  services: Services,
  caller: Caller,
  request: ActionRequest,
  key: ActionKey | null,
): Promise<Instance> {
  const result = await runOnce(services.db, caller, key, (trx) =>
    act({ ...services, db: trx }, caller, request),
  );
  if ('beatenBy' in result)
    throw new Refusal('already_done', { values: { name: result.beatenBy } });
  return result.instance;
}
