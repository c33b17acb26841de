import type { Provider, ProviderSignIn, SignInReply } from '@tikir/core/contract/accounts';
import { sql } from 'kysely';
import type { Services } from '../../context/services';
import { keepAppleToken } from './appleTokens';
import { startSession } from './sessions';

/** Signs an owner in with Google or Apple, and creates their account the first time. */
export async function signInOwner(
  services: Services,
  provider: Provider,
  input: ProviderSignIn,
): Promise<SignInReply> {
  const { db, clock, identity } = services;
  const now = clock.now();
  const { subject, name, clientId } = await identity.verify(provider, input, now);
  const user = await db
    .insertInto('users')
    .values({ provider, subject, name: input.name ?? name })
    // Apple gives the name only once, so a later sign-in must not clear it.
    .onConflict((conflict) =>
      conflict
        .columns(['provider', 'subject'])
        .doUpdateSet({ name: sql`coalesce(excluded.name, users.name)` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  if (provider === 'apple') await keepAppleToken(services, { userId: user.id, clientId }, input);
  return startSession(db, user.id, now);
}
