import { z } from 'zod';

/** All that an open app asks for. A stamp that differs from the last one means "read that again". */
export const newsSchema = z.object({
  day: z.string(),
  /** What the person's phone keeps. */
  agenda: z.number(),
  /** Their messages and announcements. */
  inbox: z.number(),
  /** Anything in the workspace. Always 0 for an employee. */
  team: z.number(),
});
export type News = z.infer<typeof newsSchema>;

export const agendaStampSchema = z.object({ workspaceId: z.string(), stamp: z.number() });
export type AgendaStamp = z.infer<typeof agendaStampSchema>;
