import { fieldErrors } from '@tikir/core/contract/fieldErrors';
import { Refusal } from '@tikir/core/contract/refusal';
import { LANGUAGES, type Language } from '@tikir/core/languages';
import { translator } from '@tikir/core/text/translate';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { ZodError } from 'zod';
import { isConnectionError, isMissingParent } from '../db/errors';
import type { Api } from './api';
import { STATUSES } from './statuses';

function readersLanguage(request: FastifyRequest): Language {
  const preferred = new Negotiator(request).language(['en', 'tr']);
  return LANGUAGES.find((language) => language === preferred) ?? 'en';
}

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode && error.statusCode < 500) return new Refusal('unreadable_request');
  if (isMissingParent(error)) return new Refusal('not_found');
  return new Refusal(isConnectionError(error) ? 'unavailable' : 'server_error');
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const details = error instanceof Refusal ? error.details : {};
  const forClients = details.forClients ?? request.caller?.workspace.forClients;
  const t = translator(readersLanguage(request), forClients);
  if (error instanceof ZodError) {
    const fields = fieldErrors(error, t);
    const message = [t('refusals.bad_input'), ...new Set(Object.values(fields))].join(' ');
    return reply.status(400).send({ code: 'bad_input', message, fields });
  }
  const refusal = asRefusal(error);
  const status = STATUSES[refusal.code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  return reply.status(status).send(refusal.toReply(t));
}

/** Makes every failure answer `{ code, message }` in the reader's language. */
export function answerErrors(api: Api): void {
  api.setErrorHandler(answerError);
  api.setNotFoundHandler((request, reply) => answerError(new Refusal('not_found'), request, reply));
}
