import { Refusal } from '@tikir/core/contract/refusal';
import type { FastifyRequest } from 'fastify';
import type { Database, Transaction } from '../db/database';
import { runOnce, type ActionKey } from '../locking/runOnce';
import { hashToken } from './tokens';

const LONGEST_ID = 200;

/** The id under which an action may be repeated, or null when the request has none. */
export function actionKeyOf(request: FastifyRequest): ActionKey | null {
  const id = request.headers['idempotency-key'];
  if (!id) return null;
  if (typeof id !== 'string' || id.length > LONGEST_ID) throw new Refusal('action_id_too_long');
  return { id, path: request.url };
}

/**
 * The same for a form. Its key covers what was typed, so that changes made after a lost reply are
 * never answered as if they had been saved.
 */
export function formKeyOf(request: FastifyRequest): ActionKey | null {
  const key = actionKeyOf(request);
  // Mixed with the token, which is stored nowhere, so that no password can be guessed from it.
  const typed = hashToken(`${request.headers.authorization} ${JSON.stringify(request.body)}`);
  return key && { id: key.id, path: `${key.path} ${typed}` };
}

/** Creates something in the caller's workspace, once however often the request is repeated. */
export function createOnce<Result extends object>(
  db: Database,
  request: FastifyRequest,
  create: (trx: Transaction) => Promise<Result>,
): Promise<Result> {
  return runOnce(db, request.caller, formKeyOf(request), create);
}
