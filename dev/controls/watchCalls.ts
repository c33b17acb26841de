import type { Api } from '@tikir/server/http/api';
import { Semaphore } from 'async-mutex';
import type { FastifyRequest } from 'fastify';

const EVERY_PLACE = Number.MAX_SAFE_INTEGER;

/** Returns a function that lets the API's calls under way finish, then works while new ones wait. */
export function watchCalls(api: Api): (work: () => Promise<void>) => Promise<void> {
  const places = new Semaphore(EVERY_PLACE);
  const releases = new WeakMap<FastifyRequest, () => void>();

  api.addHook('preHandler', async (request) => {
    if (request.url.startsWith('/dev/')) return;
    const [, release] = await places.acquire();
    releases.set(request, release);
  });
  api.addHook('onSend', (request, _reply, _payload, done) => {
    releases.get(request)?.();
    done();
  });
  return (work) => places.runExclusive(work, EVERY_PLACE);
}
