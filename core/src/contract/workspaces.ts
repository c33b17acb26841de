import { z } from 'zod';
import { findTimeZone } from '../calendar/workingDay';
import { LIMITS } from '../limits';
import { foldCase } from '../text/letters';
import { languageSchema, requiredLine, timeSchema } from './common';
import { explain } from './fieldErrors';

const LATEST_DAY_START = '06:00';

export const WORKSPACE_DEFAULTS = {
  lateGraceMin: 5,
  summaryTime: '18:00',
  dayStartsAt: '00:00',
  forClients: false,
};

export const newWorkspaceSchema = z.object({
  name: requiredLine(LIMITS.nameLength),
  timeZone: z
    .string()
    .trim()
    .refine((name) => findTimeZone(name) !== null, explain('fields.timeZone'))
    .overwrite((name) => findTimeZone(name) ?? name),
  language: languageSchema,
  forClients: z.boolean().optional(),
  lateGraceMin: z.int().min(0).max(120).optional(),
  summaryTime: timeSchema.optional(),
  dayStartsAt: timeSchema
    .refine((time) => time <= LATEST_DAY_START, explain('fields.dayStart'))
    .optional(),
});
export type NewWorkspace = z.infer<typeof newWorkspaceSchema>;

export const workspaceChangesSchema = newWorkspaceSchema.partial();
export type WorkspaceChanges = z.infer<typeof workspaceChangesSchema>;

export const typedNameSchema = z.object({ name: z.string() });
export type WorkspaceDeletion = z.infer<typeof typedNameSchema>;

// A phone's keyboard changes capitals, spaces and apostrophes by itself.
function asAnyoneTypesIt(name: string): string {
  return foldCase(name).replace(/\s/g, '').replace(/[‘’]/g, "'");
}

/** Deleting a workspace is confirmed by typing its name. */
export function workspaceDeletionSchema(workspaceName: string): typeof typedNameSchema {
  return typedNameSchema.refine(
    ({ name }) => asAnyoneTypesIt(name) === asAnyoneTypesIt(workspaceName),
    explain('branches.otherName', 'name'),
  );
}

export const workspaceSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  timeZone: z.string(),
  language: languageSchema,
  /** A coach's workspace. The app leaves out the clock, the schedule and leave. */
  forClients: z.boolean(),
  lateGraceMin: z.number(),
  summaryTime: z.string(),
  dayStartsAt: z.string(),

  /** Its creator's user id. Null once they have deleted their account. */
  createdBy: z.string().nullable(),
  createdAt: z.string(),
});
export type Workspace = z.infer<typeof workspaceSchema>;

/** For a manager of the workspace. While its creator is in it, only they may delete it. */
export function mayDeleteWorkspace({ createdBy }: Workspace, userId: string): boolean {
  return createdBy === null || createdBy === userId;
}
