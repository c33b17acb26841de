import { z } from 'zod';
import { isUsername, tidyUsername } from '../accounts/usernames';
import { LIMITS } from '../limits';
import { tidyText } from '../text/tidy';
import { requiredLine, storableText } from './common';
import { explain } from './fieldErrors';

export const ROLES = ['employee', 'manager'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

const usernameSchema = z
  .string()
  .overwrite(tidyUsername)
  .refine(isUsername, explain('fields.username'));

export const PASSWORD_MAX_LENGTH = 200;
export const passwordSchema = storableText.overwrite(tidyText).min(8).max(PASSWORD_MAX_LENGTH);

export const newMemberSchema = z.object({
  displayName: requiredLine(LIMITS.nameLength),
  username: usernameSchema,
  password: passwordSchema,
  role: roleSchema.optional(),
});
export type NewMember = z.infer<typeof newMemberSchema>;

export const passwordResetSchema = newMemberSchema.pick({ password: true });

export const memberChangesSchema = newMemberSchema.extend({ active: z.boolean() }).partial();
export type MemberChanges = z.infer<typeof memberChangesSchema>;

export const memberSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  userId: z.string(),
  displayName: z.string(),
  username: z.string().nullable(),
  role: roleSchema,
  active: z.boolean(),
  telegramChatId: z.string().nullable(),
  pushEnabled: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;
