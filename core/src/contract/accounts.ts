import { z } from 'zod';
import { tidyUsername } from '../accounts/usernames';
import { LIMITS } from '../limits';
import { tidyText } from '../text/tidy';
import {
  idSchema,
  languageSchema,
  optionalLine,
  optionalText,
  requiredLine,
  requiredText,
  storableText,
} from './common';
import { explain } from './fieldErrors';
import { memberSchema, PASSWORD_MAX_LENGTH, passwordSchema } from './members';
import { workspaceSchema } from './workspaces';

export const PROVIDERS = ['google', 'apple'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const providerSignInSchema = z.object({
  identityToken: requiredText(8192),
  name: optionalLine(LIMITS.nameLength),
  nonce: optionalText(200),
  /** Apple's. The server trades it for the token that deleting the account revokes. */
  authorizationCode: optionalText(1000),
  /** The address to which Apple's web page sent that code. */
  redirectUri: optionalText(1000),
});
export type ProviderSignIn = z.infer<typeof providerSignInSchema>;

export const staffSignInSchema = z.object({
  username: requiredLine(LIMITS.nameLength).overwrite(tidyUsername),
  // Left as typed, because the first release stored passwords untidied.
  password: storableText.min(1).max(PASSWORD_MAX_LENGTH),
  workspaceId: idSchema.nullish(),
  workspaceCode: storableText
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .max(20)
    .nullish(),
});
export type StaffSignIn = z.infer<typeof staffSignInSchema>;

export const signInReplySchema = z.object({ token: z.string() });
export type SignInReply = z.infer<typeof signInReplySchema>;

export const signInOptionsSchema = z.object({ providers: z.array(z.enum(PROVIDERS)) });
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

export const membershipSchema = z.object({ workspace: workspaceSchema, member: memberSchema });
export type Membership = z.infer<typeof membershipSchema>;

const formerWorkspaceSchema = workspaceSchema.pick({ id: true, name: true, forClients: true });
export type FormerWorkspace = z.infer<typeof formerWorkspaceSchema>;

export const accountSchema = z.object({
  userId: z.string(),
  name: z.string().nullable(),
  /** Null for staff, who sign in with a password. */
  provider: z.enum(PROVIDERS).nullable(),
  language: languageSchema.nullable(),
  passwordIsTemporary: z.boolean(),
  memberships: z.array(membershipSchema),
  deactivatedIn: z.array(formerWorkspaceSchema),
  /** For a manager with a staff login: who would own a workspace that they made, if not they. */
  ownerName: z.string().nullable(),
  /** Whether this server has a push gateway, and whether this sign-in's phone is registered. */
  push: z.enum(['unavailable', 'available', 'registered']),
});
export type Account = z.infer<typeof accountSchema>;

export function mayCreateWorkspace({ provider, memberships }: Account): boolean {
  return provider !== null || memberships.some(({ member }) => member.role === 'manager');
}

export const accountChangesSchema = z.object({ language: languageSchema });
export type AccountChanges = z.infer<typeof accountChangesSchema>;

export const passwordChangeSchema = z
  .object({ currentPassword: staffSignInSchema.shape.password, newPassword: passwordSchema })
  .refine(
    ({ currentPassword, newPassword }) => newPassword !== tidyText(currentPassword),
    explain('accounts.samePassword', 'newPassword'),
  );
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
