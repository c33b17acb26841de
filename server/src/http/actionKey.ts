import { Refusal } from '@tikir/core/contract/refusal';
import type { FastifyRequest } from 'fastify';
import type { ActionKey } from '../features/actions/runOnce';

const LONGEST_ID = 200;

/** The id under which a queued action may be repeated, or null when the request has none. */
export function actionKeyOf(request: FastifyRequest): ActionKey | null {
  const id = request.headers['idempotency-key'];
  if (!id) return null;
  if (typeof id !== 'string' || id.length > LONGEST_ID) throw new Refusal('action_id_too_long');
  return { id, path: request.url };
}
