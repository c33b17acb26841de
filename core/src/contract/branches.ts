import { z } from 'zod';
import { idSchema } from './common';
import { newMemberSchema } from './members';

/** Someone who works in another of the manager's workspaces, and not in this one. */
export const branchPersonSchema = z.object({
  /** Their id in that other workspace. */
  memberId: z.string(),
  displayName: z.string(),
  username: z.string().nullable(),
  workspaceName: z.string(),
  passwordIsTemporary: z.boolean(),
});
export type BranchPerson = z.infer<typeof branchPersonSchema>;

/** `username` is needed only where a colleague in this workspace already has theirs. */
export const branchAdditionSchema = newMemberSchema
  .pick({ username: true, role: true })
  .partial()
  .extend({ memberId: idSchema });
export type BranchAddition = z.infer<typeof branchAdditionSchema>;
