import { unique } from '@tikir/core/collections';
import type { HistoryStep, Instance } from '@tikir/core/contract/instances';
import { canBeRedone } from '@tikir/core/instances/judgeAction';
import { isAnswered, isDoneByColleague, type TaskAction } from '@tikir/core/instances/outcome';
import { hasLeft } from '@tikir/core/instances/privacy';
import { reportsProblem } from '@tikir/core/instances/takeStep';
import { wordsText, type WordsKind } from '@tikir/core/reminders/wording';
import { sql } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Database, Transaction } from '../../db/database';
import { activeManagerIds } from '../../db/queries/members';
import { anyOf } from '../../db/sql';
import { sendMessages, type MessageDraft } from '../messages/sendMessages';
import type { LockedInstance } from './lockInstance';
import { filedUnder } from './saveStep';

function memberIdsOf(instances: Instance[]): string[] {
  return instances.map(({ memberId }) => memberId);
}

function holders(group: Instance[]): string[] {
  return memberIdsOf(group.filter(({ onDuty, withdrawnAt }) => onDuty && !withdrawnAt));
}

function answerers(group: Instance[]): string[] {
  return memberIdsOf(group.filter((copy) => isAnswered(copy) && !isDoneByColleague(copy)));
}

async function whoHearsReply(
  db: Database,
  caller: Caller,
  instance: Instance,
  group: Instance[],
): Promise<string[]> {
  const repliers = await db
    .selectFrom('instanceSteps')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['memberId', 'role'])
    .where('instanceId', '=', anyOf(group.map(({ id }) => id)))
    .where('kind', '=', 'reply')
    .execute();
  const hasManager = repliers.some(({ role }) => role === 'manager');
  const managerIds = hasManager ? [] : await activeManagerIds(db, caller.workspace.id);

  const wasBeaten = instance.asides.some(
    ({ kind, memberId }) => kind === 'beaten' && memberId === instance.memberId,
  );
  const answered = [
    ...answerers(group),
    ...(wasBeaten || group.length === 1 ? [instance.memberId] : []),
  ];
  const people = answered.length > 0 ? answered : holders(group);
  return [...people, ...repliers.map(({ memberId }) => memberId), ...managerIds];
}

/** A new problem on an instance that has had one makes no second message, but must be seen. */
async function putBackOnHome(
  db: Database,
  managerIds: string[],
  instanceId: string,
): Promise<void> {
  await db
    .updateTable('messages')
    .set({ openedAt: null })
    .where('memberId', '=', anyOf(managerIds))
    .where('kind', '=', 'problem')
    .where(sql<boolean>`${instanceId} = any(instance_ids)`)
    .execute();
}

/** Tells those whom a send-back, a problem or a reply concerns. `locked` is from before the step. */
export async function tellOfStep(
  services: Services<Transaction>,
  caller: Caller,
  locked: LockedInstance,
  { step, action }: { step: HistoryStep['kind']; action: TaskAction },
): Promise<void> {
  const { db } = services;
  const { workspace, member } = caller;
  const { instance } = locked;
  const isPrivateNow = workspace.forClients || locked.task.completion === 'everyone';
  const group = isPrivateNow
    ? [filedUnder(locked, action)]
    : locked.group.filter((copy) => !hasLeft(copy));

  const tell = async (kind: WordsKind, memberIds: string[]): Promise<void> => {
    const managerIds = await activeManagerIds(db, workspace.id);
    // Each message leads to the reader's own copy. Whoever has none, and is no manager, can't see it.
    const linkFor = new Map([
      ...managerIds.map((id) => [id, instance.id] as const),
      ...(kind === 'problem' ? [] : group.map(({ memberId, id }) => [memberId, id] as const)),
    ]);
    const words = { ...instance, note: action.note, value: action.value, name: member.displayName };
    const drafts = unique(memberIds).flatMap((memberId): MessageDraft[] => {
      const link = linkFor.get(memberId);
      if (!link || memberId === member.id) return [];
      return [
        { memberId, kind, instanceIds: [link], write: (t) => wordsText(t, kind, workspace, words) },
      ];
    });
    await sendMessages(services, caller, drafts);
  };

  if (step === 'send-back') {
    const asksAgain = canBeRedone(group, { at: caller.now, day: caller.today });
    await tell(asksAgain ? 'sentBack' : 'markedMissed', [...holders(group), ...answerers(group)]);
  }
  if (step === 'reply') await tell('reply', await whoHearsReply(db, caller, instance, group));
  if (!reportsProblem(instance, action)) return;
  const managerIds = await activeManagerIds(db, workspace.id);
  const editsStandingProblem =
    step === 'note' && (instance.state === 'unable' || instance.outOfRange);
  if (!locked.hadProblem) await tell('problem', managerIds);
  else if (!editsStandingProblem) await putBackOnHome(db, managerIds, instance.id);
}
