import type {
  HistoryStep,
  Instance,
  TaskActionInput,
  TaskActionKind,
} from '@tikir/core/contract/instances';
import { Refusal } from '@tikir/core/contract/refusal';
import { instanceId } from '@tikir/core/tasks/instanceId';
import { conflictWith, isAnswered, missingNote, type TaskAction } from '@tikir/core/tasks/outcome';
import type { Database } from '../../db/database';
import { columns, prepared, type Given } from '../../db/prepared';
import type { Services } from '../../services';
import type { Caller } from '../accounts/identify';
import { runOnce, type ActionKey } from '../actions/runOnce';
import { sendMessages } from '../messages/sendMessages';
import { shareChecklists } from '../workspaces/locks';
import { judgeTime } from './judgeTime';
import { lockInstanceGroup, type LockedInstance } from './lockInstance';
import { mayOpen } from './readInstance';
import { affectedBy, saveOutcome } from './saveOutcome';

interface Request extends TaskActionInput {
  id: string;
  kind: TaskActionKind;
}

/** Being beaten to it is refused, but only after the transaction that keeps the note has committed. */
type Result = { instance: Instance } | { beatenBy: string };

async function lockNamedInstance(
  trx: Database,
  caller: Caller,
  request: Request,
): Promise<{ instance: LockedInstance; group: LockedInstance[] }> {
  const group = await lockInstanceGroup(trx, caller.workspace.id, request.id);
  const instance = group.find(({ id }) => id === request.id);
  if (instance && mayOpen(caller, instance)) return { instance, group };
  if (instance || !request.taskDefId || !request.periodKey) throw new Refusal('not_found');

  // Every day up to today has been generated, so the named period's instance exists if it ever will.
  const id = instanceId(request.taskDefId, caller.member.id, request.periodKey);
  if (id === request.id) throw new Refusal('task_withdrawn');
  return lockNamedInstance(trx, caller, { ...request, id });
}

const insertStep = prepared(
  (db, given: Given<Omit<HistoryStep, 'memberName'> & { instanceId: string }>) =>
    db
      .insertInto('instanceSteps')
      .values(columns(given, ['instanceId', 'memberId', 'kind', 'note', 'at', 'arrivedAt'])),
);

async function addToHistory(
  trx: Database,
  { member, now }: Caller,
  instance: Instance,
  step: Pick<HistoryStep, 'kind' | 'note' | 'at'>,
): Promise<void> {
  await insertStep(trx, { ...step, instanceId: instance.id, memberId: member.id, arrivedAt: now });
}

async function tellSentBack(
  services: Services,
  caller: Caller,
  instances: Instance[],
  reason: string | null,
): Promise<void> {
  const { member, workspace } = caller;
  const others = instances.filter((instance) => instance.memberId !== member.id);
  await sendMessages(
    services,
    caller,
    others.map(({ id, memberId, title }) => ({
      memberId,
      kind: 'sentBack',
      instanceIds: [id],
      write: (t) => ({
        title: t('messages.sentBackTitle', { workspace: workspace.name, name: member.displayName }),
        body: `${title}\n${reason}`,
      }),
    })),
  );
}

async function act(services: Services, caller: Caller, request: Request): Promise<Result> {
  const trx = services.db;
  await shareChecklists(trx, { workspaceId: caller.workspace.id });
  const { instance, group } = await lockNamedInstance(trx, caller, request);
  const { kind, note = null } = request;
  const { at, untimely } = judgeTime(caller, instance, request);
  const action: TaskAction = { kind, note, at, actor: caller.member };

  // A colleague's tick beats this one even where it didn't reach this person's own instance.
  const ticked = kind === 'complete' ? group.find(({ state }) => state === 'done') : undefined;
  const conflict = conflictWith(ticked ?? instance, action);
  if (conflict === 'already_done') {
    if (!untimely) await addToHistory(trx, caller, instance, { ...action, kind: 'beaten' });
    return { beatenBy: (ticked ?? instance).doneByName ?? '' };
  }
  const refusal = untimely ?? conflict;
  if (refusal) throw new Refusal(refusal);
  const missing = missingNote(instance, action);
  if (missing) throw new Refusal(missing, { field: 'note' });
  if (kind === 'undo' && !isAnswered(instance)) return { instance };

  await addToHistory(trx, caller, instance, action);
  if (kind === 'send-back')
    await tellSentBack(services, caller, affectedBy(action, instance, group), note);
  return { instance: await saveOutcome(trx, caller, action, instance, group) };
}

/** Ticks, "Couldn't do it", note edits, undo and sending back, from the app or from Telegram. */
export async function actOnInstance(
  services: Services,
  caller: Caller,
  request: Request,
  key: ActionKey | null,
): Promise<Instance> {
  const result = await runOnce(services.db, caller, key, (trx) =>
    act({ ...services, db: trx }, caller, request),
  );
  if ('beatenBy' in result)
    throw new Refusal('already_done', { values: { name: result.beatenBy } });
  return result.instance;
}
