import { z } from 'zod';
import { idSchema } from './common';
import { readingSchema } from './tasks';

/** An answer that came with a note, a reason or a problem. */
export const noteSchema = z.object({
  /** The instance's id. For an employee it is always their own copy's. */
  id: z.string(),
  /** Tells one note from another, in the order of their arrival. */
  sequence: z.number(),
  taskDefId: z.string(),
  title: z.string(),
  periodEnd: z.string(),
  /** Whose task it was. */
  memberId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  note: z.string().nullable(),
  value: z.number().nullable(),
  reading: readingSchema.nullable(),
  /** "Couldn't do it", or a reading out of range. */
  isProblem: z.boolean(),
  at: z.string(),
});
export type Note = z.infer<typeof noteSchema>;

export const listedNoteSchema = noteSchema.extend({
  /** Whether a manager has since sent its answer back. */
  wasSentBack: z.boolean(),
  /** Whether that was too late for it to be done again. */
  wasMarkedMissed: z.boolean(),
  /** The reading, where a manager has since corrected it. */
  correctedTo: z.number().nullable(),
  /** The newest reply written after the note. */
  lastReply: z.object({ authorName: z.string(), note: z.string().nullable() }).nullish(),
});
export type ListedNote = z.infer<typeof listedNoteSchema>;

export const notesQuerySchema = z.object({
  memberId: idSchema.optional(),
  cursor: z
    .string()
    .regex(/^\d{1,13}-\d{1,15}$/)
    .optional(),
});
export type NotesQuery = z.infer<typeof notesQuerySchema>;

/** Other people's notes that the caller has not seen: of 24 hours, or for a manager of 14 days. */
export const unseenNotesSchema = z.object({ count: z.number(), newest: noteSchema.nullable() });
export type UnseenNotes = z.infer<typeof unseenNotesSchema>;

export const seenNotesSchema = z.object({ upToSequence: z.int().min(0) });
export type SeenNotes = z.infer<typeof seenNotesSchema>;
