import {
  accountChangesSchema,
  accountSchema,
  passwordChangeSchema,
  PROVIDERS,
  providerSignInSchema,
  signInOptionsSchema,
  signInReplySchema,
  staffSignInSchema,
} from '@tikir/core/contract/accounts';
import { emptyReplySchema } from '@tikir/core/contract/common';
import { pushRegistrationSchema } from '@tikir/core/contract/messages';
import type { Services } from '../../context/services';
import { formKeyOf } from '../../http/actionKey';
import type { Api } from '../../http/api';
import { registerDevice } from '../messages/pushDevices';
import { appleReturnRoutes } from './appleReturn';
import { changePassword } from './changePassword';
import { deleteAccount } from './deleteAccount';
import { readAccount } from './readAccount';
import { endSessions } from './sessions';
import { signInOwner } from './signInOwner';
import { signInStaff } from './signInStaff';

export async function accountRoutes(api: Api, services: Services): Promise<void> {
  const { db, clock, identity } = services;

  api.get('/auth/options', {
    config: { access: 'public' },
    schema: { response: { 200: signInOptionsSchema } },
    handler: () => ({ providers: identity.providers }),
  });

  for (const provider of PROVIDERS) {
    api.post(`/auth/${provider}`, {
      config: { access: 'public' },
      schema: { body: providerSignInSchema, response: { 200: signInReplySchema } },
      handler: ({ body }) => signInOwner(services, provider, body),
    });
  }

  // In a scope of their own, so that no other route takes a form.
  await api.register(appleReturnRoutes);

  api.post('/auth/staff', {
    config: { access: 'public' },
    schema: { body: staffSignInSchema, response: { 200: signInReplySchema } },
    handler: ({ body, ip }) => signInStaff(services, body, ip, clock.now()),
  });

  api.post('/auth/sign-out', {
    config: { access: 'user' },
    schema: { response: { 200: emptyReplySchema } },
    handler: async ({ session }) => {
      await endSessions(services, (eb) => eb('tokenHash', '=', session.tokenHash));
      return {};
    },
  });

  api.get('/me', {
    config: { access: 'user' },
    schema: { response: { 200: accountSchema } },
    handler: ({ session }) => readAccount(services, session),
  });

  api.patch('/me', {
    config: { access: 'user' },
    schema: { body: accountChangesSchema, response: { 200: accountSchema } },
    handler: async ({ session, body }) => {
      await db.updateTable('users').set(body).where('id', '=', session.userId).execute();
      return readAccount(services, session);
    },
  });

  api.post('/me/password', {
    config: { access: 'user' },
    schema: { body: passwordChangeSchema, response: { 200: emptyReplySchema } },
    handler: async (request) => {
      await changePassword(services, request.session, request.body, formKeyOf(request));
      return {};
    },
  });

  api.delete('/me', {
    config: { access: 'user' },
    schema: { response: { 200: emptyReplySchema } },
    handler: async ({ session }) => {
      await deleteAccount(services, session.userId);
      return {};
    },
  });

  api.post('/push/register', {
    config: { access: 'user' },
    schema: { body: pushRegistrationSchema, response: { 200: accountSchema } },
    handler: async ({ session, body }) => {
      await registerDevice(services, session, body.deviceToken);
      return readAccount(services, session);
    },
  });
}
