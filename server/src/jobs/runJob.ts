import type { Services } from '../context/services';
import type { JobName } from '../db/jobQueue';
import { revokeAppleTokens } from '../features/accounts/appleTokens';
import { withTodayOpen } from '../features/days/openDays';
import { sendPushes } from '../features/deliveries/sendPushes';
import { ringDueReminders } from '../features/reminders/ringDueReminders';
import { sendTelegramRound } from '../features/telegram/sendTelegramRound';
import { eraseHistory } from '../features/workspaces/eraseHistory';
import { cleanUp } from './cleanUp';
import type { DueWork } from './sweep';

async function runWorkspace(services: Services, workspaceId: string): Promise<void> {
  const now = services.clock.now();
  const workspace = await services.db
    .selectFrom('workspaces')
    .selectAll()
    .where('id', '=', workspaceId)
    .executeTakeFirst();
  if (!workspace) return;
  await withTodayOpen(services.db, workspace, now);
  await ringDueReminders(services, workspaceId, now);
}

const JOBS: Record<JobName, (services: Services, workspaceId: string) => Promise<void>> = {
  workspace: runWorkspace,
  push: sendPushes,
  telegram: sendTelegramRound,
  revokeApple: revokeAppleTokens,
  eraseHistory,
  cleanUp,
};

/** A failure is only logged: the work is still due, so the next sweep queues it again. */
export async function runJob(services: Services, { name, workspaceId }: DueWork): Promise<void> {
  services.log.debug({ job: name, workspaceId }, 'job started');
  try {
    await JOBS[name](services, workspaceId);
  } catch (error) {
    services.log.error({ err: error, job: name, workspaceId }, 'job failed');
  }
}
