import formBody from '@fastify/formbody';
import { appleReturnPath, RETURN_ADDRESSES } from '@tikir/core/contract/webSignIn';
import { LIMITS } from '@tikir/core/limits';
import { z } from 'zod';
import type { Api } from '../../http/api';

const answerSchema = z.object({
  state: z.string().max(200),
  id_token: z.string().max(8192).default(''),
  code: z.string().max(1000).default(''),
  error: z.string().max(200).default(''),
  /** JSON with the person's name, sent at their first sign-in only. */
  user: z.string().default(''),
});

function nameIn(user: string): string {
  try {
    const { firstName, lastName } = JSON.parse(user).name;
    return [firstName, lastName].join(' ').trim().slice(0, LIMITS.nameLength);
  } catch {
    return '';
  }
}

/** Passes Apple's answer on to the app, which checks it. Nothing in a request can change where. */
export async function appleReturnRoutes(api: Api): Promise<void> {
  await api.register(formBody);

  for (const platform of ['web', 'android'] as const) {
    api.post(appleReturnPath(platform), {
      config: { access: 'public' },
      schema: { body: answerSchema, hide: true },
      handler: ({ body: { user, ...answer } }, reply) => {
        // A fragment is never sent back to a server, so the token reaches no log.
        const fragment = new URLSearchParams({ ...answer, name: nameIn(user) });
        return reply.redirect(`${RETURN_ADDRESSES[platform]}#${fragment}`, 303);
      },
    });
  }
}
