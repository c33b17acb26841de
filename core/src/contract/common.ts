import { z } from 'zod';
import { daysBetween } from '../calendar/days';
import { toInstant } from '../calendar/instants';
import { LANGUAGES } from '../languages';
import { LIMITS } from '../limits';
import { tidyLine, tidyText } from '../text/tidy';
import { explain } from './fieldErrors';

// Input schemas check and tidy what people send. Reply schemas only name the fields that may leave
// the server, so they use plain strings.

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const storableText = z
  .string()
  .refine((value) => !UNSTORABLE.test(value), explain('fields.brokenText'));

type OptionalText = z.ZodOptional<z.ZodType<string | null, string | null>>;

const text = storableText.overwrite(tidyText);
const line = storableText.overwrite(tidyLine);

/** Blank text becomes null. Text that was left out stays undefined, so that an edit can skip it. */
function optional(schema: z.ZodString): OptionalText {
  return schema
    .nullable()
    .transform((value) => value || null)
    .optional();
}

export function requiredText(limit: number): z.ZodString {
  return text.min(1).max(limit);
}

export function optionalText(limit: number): OptionalText {
  return optional(text.max(limit));
}

/** A title or a name. */
export function requiredLine(limit: number): z.ZodString {
  return line.min(1).max(limit);
}

export function optionalLine(limit: number): OptionalText {
  return optional(line.max(limit));
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const pageQuerySchema = z.object({ cursor: idSchema.optional() });
export const languageSchema = z.enum(LANGUAGES);

const isoDate = z.iso.date();
const isoInstant = z.iso.datetime({ offset: true });

export const daySchema = z
  .string()
  .trim()
  .refine((day) => day.startsWith('20') && isoDate.safeParse(day).success, explain('fields.day'))
  .meta({ format: 'date' });

export const timeSchema = z
  .string()
  .trim()
  .refine((time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time), explain('fields.time'))
  .meta({ description: 'HH:mm' });

// A phone whose battery ran flat may believe that it is 1970.
export const instantSchema = z
  .string()
  .refine(
    (instant) => /^(19|20)/.test(instant) && isoInstant.safeParse(instant).success,
    explain('fields.instant'),
  )
  .meta({ format: 'date-time' })
  .transform((instant) => toInstant(Date.parse(instant)));

/** What every queued action may carry. */
export const deviceTimesSchema = z.object({
  deviceTime: instantSchema.optional(),
  sentAt: instantSchema.optional(),
});

/** Add fields with `.safeExtend`, which keeps these checks. */
export const dayRangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => to >= from, explain('fields.endBeforeStart', 'to'))
  .refine(
    ({ from, to }) => daysBetween(from, to) < LIMITS.rangeDays,
    explain('fields.rangeTooLong', 'to'),
  );

export const emptyReplySchema = z.object({});

export interface List<Item> {
  items: Item[];
  /** Pass it back as `cursor` for the next page. Null on the last one. */
  next: string | null;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

/** Every reply of ours carries the server's time here. A Wi-Fi login page does not. */
export const SERVER_TIME_HEADER = 'x-server-time';
