import pTimeout from 'p-timeout';
import type { Services } from '../../context/services';
import { PUSH_TIMEOUT } from '../messages/pushDevices';
import { claimDeliveries, dueDeliveries, recordAttempts, type DeliveryAttempt } from './deliveries';
import { asksForTasks, prepareDeliveries, type Outgoing } from './prepareDeliveries';

const BATCH_SIZE = 200;
const MOST_ATTEMPTS = 2;
const RETRY_SECONDS = 20;

async function attemptPush({ push, log }: Services, message: Outgoing): Promise<DeliveryAttempt> {
  const { messageId, memberId, workspaceId, kind, title, body, day } = message;
  if (!push) return { messageId, state: 'skipped', reason: 'not_configured' };
  const instanceIds = asksForTasks(message)
    ? message.stillOpen.map(({ id }) => id)
    : message.instanceIds;
  const data = { kind, messageId, workspaceId, memberId, instanceIds, day };
  try {
    await pTimeout(push.send(memberId, title, body, data), PUSH_TIMEOUT);
    // The gateway is asked either way, but with no phone registered the log must not say "sent".
    if (!message.hasDevice) return { messageId, state: 'skipped', reason: 'no_device' };
    return { messageId, state: 'sent', reason: null };
  } catch (error) {
    log.warn({ err: error, messageId }, 'push failed');
    const state = message.attempts < MOST_ATTEMPTS ? 'waiting' : 'failed';
    return { messageId, state, reason: 'unreachable', retryInSeconds: RETRY_SECONDS };
  }
}

/** Hands one workspace's due messages to the push gateway. */
export async function sendPushes(services: Services, workspaceId: string): Promise<void> {
  const { db, clock } = services;
  let claimed: string[];
  do {
    const now = clock.now();
    const batch = dueDeliveries(db, 'push', now)
      .where('workspaceId', '=', workspaceId)
      .limit(BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked();
    claimed = await claimDeliveries(db, 'push', now, batch);
    const messages = await prepareDeliveries(services, 'push', claimed);
    const attempts = await Promise.all(messages.map((message) => attemptPush(services, message)));
    await recordAttempts(services, 'push', attempts);
  } while (claimed.length === BATCH_SIZE);
}
