import { listOf } from '@tikir/core/contract/common';
import {
  addTemplateSchema,
  templateParamsSchema,
  templateSchema,
  templatesQuerySchema,
} from '@tikir/core/contract/library';
import { taskSchema } from '@tikir/core/contract/tasks';
import type { Services } from '../../context/services';
import { wholeList } from '../../db/pages';
import { createOnce } from '../../http/actionKey';
import type { Api } from '../../http/api';
import { addTemplate } from './addTemplate';
import { listTemplates } from './listTemplates';

export function libraryRoutes(api: Api, { db }: Services): void {
  api.get('/templates', {
    config: { access: 'manager' },
    schema: { querystring: templatesQuerySchema, response: { 200: listOf(templateSchema) } },
    handler: async ({ caller, query }) => wholeList(await listTemplates(db, caller, query.locale)),
  });

  api.post('/templates/:id/add', {
    config: { access: 'manager' },
    schema: {
      params: templateParamsSchema,
      body: addTemplateSchema,
      response: { 200: listOf(taskSchema) },
    },
    handler: async (request) => {
      const { caller, params, body } = request;
      return wholeList(
        await createOnce(db, request, (trx) => addTemplate(trx, caller, params.id, body)),
      );
    },
  });
}
