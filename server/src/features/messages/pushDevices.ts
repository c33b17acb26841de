import { Refusal } from '@tikir/core/contract/refusal';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import type { Session } from '../../context/caller';
import type { Services } from '../../context/services';

export const PUSH_TIMEOUT = { milliseconds: 10_000 };

/** For a query on `members`: whether the person has a phone registered for pushes. */
export const HAS_DEVICE = sql<boolean>`exists (
  select from sessions where sessions.user_id = members.user_id and device_token is not null)`;

async function tellGateway(
  { db, push }: Services,
  call: 'register' | 'unregister',
  userId: string,
  deviceToken: string,
): Promise<void> {
  const members = await db
    .selectFrom('members')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  await pTimeout(Promise.all(members.map(({ id }) => push?.[call](id, deviceToken))), PUSH_TIMEOUT);
}

/** A gateway that fails here must not keep anyone signed in, so its failure is only logged. */
export async function unregisterDevice(
  services: Services,
  userId: string,
  deviceToken: string,
): Promise<void> {
  await tellGateway(services, 'unregister', userId, deviceToken).catch((error: unknown) => {
    services.log.warn({ err: error, userId }, 'could not unregister a phone');
  });
}

/** Sends this person's pushes, from all of their workspaces, to the phone that is calling. */
export async function registerDevice(
  services: Services,
  session: Session,
  deviceToken: string,
): Promise<void> {
  const { db, push } = services;
  if (!push) throw new Refusal('push_unavailable');

  // On a shared phone, the last person may have signed out with no network.
  const before = await db
    .updateTable('sessions')
    .set({ deviceToken: null })
    .where('deviceToken', '=', deviceToken)
    .returning('userId')
    .executeTakeFirst();
  if (before && before.userId !== session.userId)
    await unregisterDevice(services, before.userId, deviceToken);

  await tellGateway(services, 'register', session.userId, deviceToken);
  await db
    .updateTable('sessions')
    .set({ deviceToken })
    .where('tokenHash', '=', session.tokenHash)
    .execute();
}
