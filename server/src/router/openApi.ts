import swagger from '@fastify/swagger';
import { errorReplySchema } from '@tikir/core/contract/refusal';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from '../http/api';
import type { Access } from './access';

const SECURITY: Record<Access, Record<string, string[]>[]> = {
  public: [],
  user: [{ token: [] }],
  member: [{ token: [], workspace: [] }],
  manager: [{ token: [], workspace: ['manager'] }],
};

export async function publishOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tıkır', version: '1' },
      components: {
        securitySchemes: {
          token: { type: 'http', scheme: 'bearer' },
          workspace: { type: 'apiKey', in: 'header', name: 'X-Workspace-Id' },
        },
      },
    },
    transform: (route) => {
      const security = SECURITY[route.route.config?.access ?? 'public'];
      const response = { ...(route.schema?.response as object), default: errorReplySchema };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, security, response } });
    },
  });
  api.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    api.swagger(),
  );
}
