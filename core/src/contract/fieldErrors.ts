import type { z } from 'zod';
import type { TextKey, Translate } from '../text/translate';

/** Names the phrase that explains a failed `.refine`, and the field that it stands by. */
export function explain(text: TextKey, field?: string): z.core.$ZodCustomParams {
  return { params: { text }, path: field ? [field] : [], abort: !field };
}

function describe(issue: z.core.$ZodIssue, t: Translate): string {
  switch (issue.code) {
    case 'custom':
      return t(issue.params?.text as TextKey);
    case 'too_big': {
      const limit = Number(issue.maximum);
      return t(issue.origin === 'string' ? 'fields.tooLong' : 'fields.tooBig', { limit });
    }
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin !== 'string') return t('fields.tooSmall', { limit });
      return limit === 1 ? t('fields.required') : t('fields.tooShort', { limit });
    }
    case 'invalid_value':
      return t('fields.oneOf', { options: issue.values.join(', ') });
    default:
      return t('fields.invalid');
  }
}

/** The first thing wrong with each field, in words. Forms and routes both show these. */
export function fieldErrors(error: z.ZodError, t: Translate): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const issue of error.issues) {
    fields[String(issue.path[0] ?? 'body')] ??= describe(issue, t);
  }
  return fields;
}
