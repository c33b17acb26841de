import { z } from 'zod';
import { daySchema, languageSchema } from './common';
import { explain } from './fieldErrors';
import { completionSchema, frequencySchema, type Frequency } from './tasks';

export const templateParamsSchema = z.object({ id: z.string() });

/** With no `locale`, the workspace's language is used. */
export const templatesQuerySchema = z.object({ locale: languageSchema.optional() });

export const addTemplateSchema = templatesQuerySchema.extend({ dueDate: daySchema.nullish() });
export type AddTemplate = z.infer<typeof addTemplateSchema>;

export const addOneOffTemplateSchema = addTemplateSchema.refine(
  ({ dueDate }) => dueDate,
  explain('fields.dueDate', 'dueDate'),
);

export function needsDate({ items }: { items: { frequency: Frequency }[] }): boolean {
  return items.some(({ frequency }) => frequency === 'once');
}

const templateItemSchema = z.object({
  title: z.string(),
  frequency: frequencySchema,
  weekday: z.number().optional(),
  monthDay: z.number().optional(),
  noteRequired: z.boolean().optional(),
  /** Whether the workspace has it as a task now. */
  added: z.boolean(),
});
export type TemplateItem = z.infer<typeof templateItemSchema>;

export const templateSchema = z.object({
  id: z.string(),
  businessType: z.string(),
  businessTypeName: z.string(),
  locale: languageSchema,
  name: z.string(),
  completion: completionSchema,
  items: z.array(templateItemSchema),
  /** The workspace's tasks from this list that nobody has been given. */
  unassignedTaskIds: z.array(z.string()),
});
export type Template = z.infer<typeof templateSchema>;
