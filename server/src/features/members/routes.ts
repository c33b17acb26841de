import { idParamsSchema, listOf } from '@tikir/core/contract/common';
import { memberChangesSchema, memberSchema, newMemberSchema } from '@tikir/core/contract/members';
import { pushSettingSchema } from '@tikir/core/contract/messages';
import type { Services } from '../../context/services';
import { wholeList } from '../../db/pages';
import { listMembers } from '../../db/queries/members';
import { createOnce } from '../../http/actionKey';
import type { Api } from '../../http/api';
import { addMember } from './addMember';
import { updateMember } from './updateMember';

export function memberRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get('/members', {
    config: { access: 'manager' },
    schema: { response: { 200: listOf(memberSchema) } },
    handler: async ({ caller }) => wholeList(await listMembers(db, caller.workspace.id)),
  });

  api.post('/members', {
    config: { access: 'manager' },
    schema: { body: newMemberSchema, response: { 200: memberSchema } },
    handler: async (request) => {
      const { caller, body } = request;
      const passwordHash = await services.hashPassword(body.password);
      return createOnce(db, request, (trx) =>
        addMember({ ...services, db: trx }, caller, body, passwordHash),
      );
    },
  });

  api.patch('/members/:id', {
    config: { access: 'manager' },
    schema: { params: idParamsSchema, body: memberChangesSchema, response: { 200: memberSchema } },
    handler: ({ caller, params, body }) => updateMember(services, caller, params.id, body),
  });

  api.put('/push/setting', {
    config: { access: 'member' },
    schema: { body: pushSettingSchema, response: { 200: memberSchema } },
    handler: async ({ caller, body }) => {
      await db.updateTable('members').set(body).where('id', '=', caller.member.id).execute();
      return { ...caller.member, ...body };
    },
  });
}
