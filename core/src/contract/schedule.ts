import { z } from 'zod';
import { daySchema, idSchema, timeSchema } from './common';
import { explain } from './fieldErrors';

export const cellParamsSchema = z.object({ memberId: idSchema, date: daySchema });
export type CellParams = z.infer<typeof cellParamsSchema>;

/** Hours, or a day off. Hours that end before they start run overnight. */
export const newSlotSchema = z
  .object({
    start: timeSchema.nullable().default(null),
    end: timeSchema.nullable().default(null),
    dayOff: z.boolean().default(false),
  })
  .refine(({ dayOff, start }) => dayOff || start, explain('fields.time', 'start'))
  .refine(({ dayOff, end }) => dayOff || end, explain('fields.time', 'end'))
  .refine(({ start, end }) => !start || start !== end, explain('schedule.sameTimes', 'end'))
  .refine(
    ({ dayOff, start, end }) => !dayOff || (!start && !end),
    explain('schedule.hoursOrDayOff', 'dayOff'),
  );
export type NewSlot = z.infer<typeof newSlotSchema>;

export const slotSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  date: z.string(),
  start: z.string().nullable(),
  end: z.string().nullable(),
  dayOff: z.boolean(),
});
export type Slot = z.infer<typeof slotSchema>;

/** Any day of a week names that week. */
export const weekSchema = z.object({ week: daySchema });
export type Week = z.infer<typeof weekSchema>;

/** One person's day as the schedule shows it. Approved leave covers whatever was planned. */
export const cellSchema = z.discriminatedUnion('kind', [
  z.object({ date: z.string(), kind: z.literal('hours'), start: z.string(), end: z.string() }),
  z.object({ date: z.string(), kind: z.enum(['empty', 'dayOff', 'onLeave']) }),
]);
export type Cell = z.infer<typeof cellSchema>;

const personWeekSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  /** Monday to Sunday. */
  cells: z.array(cellSchema),
});
export type PersonWeek = z.infer<typeof personWeekSchema>;

export const scheduleSchema = z.object({
  from: z.string(),
  to: z.string(),
  people: z.array(personWeekSchema),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const dayOffSchema = z.object({ date: daySchema });
export type DayOff = z.infer<typeof dayOffSchema>;

/** How many cells were written. */
export const filledSchema = z.object({ filled: z.number() });
export type Filled = z.infer<typeof filledSchema>;
