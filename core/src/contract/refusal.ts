import { z } from 'zod';
import type { refusals } from '../text/catalogue';
import type { TextValues, Translate } from '../text/translate';

export type RefusalCode = keyof typeof refusals;

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

export interface RefusalDetails {
  /** Fill the places in the message. */
  values?: TextValues;
  /** The input that caused it, so that a form can show the message there. */
  field?: string;
  /** Words it for a coach's workspace, where the caller was not let into one. */
  forClients?: boolean;
}

/** A "no" that the user can understand, as opposed to a fault of ours. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, details: RefusalDetails = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }

  toReply(t: Translate): ErrorReply {
    const { values, field } = this.details;
    const message = t(`refusals.${this.code}`, values);
    return { code: this.code, message, fields: field ? { [field]: message } : undefined };
  }
}

/** For `.catch`: a refusal becomes the result, and a fault is thrown on. */
export function keepRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}
