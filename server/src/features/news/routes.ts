import { listOf } from '@tikir/core/contract/common';
import { agendaStampSchema, newsSchema } from '@tikir/core/contract/news';
import type { Services } from '../../context/services';
import { wholeList } from '../../db/pages';
import type { Api } from '../../http/api';
import { listAgendaStamps, readNews, readNewsAtOnce } from './readNews';

export function newsRoutes(api: Api, { db }: Services): void {
  api.get('/news', {
    config: { access: 'member', shortcut: readNewsAtOnce },
    schema: { response: { 200: newsSchema } },
    // Its four fields leave nothing to trim or compress.
    serializerCompiler: () => JSON.stringify,
    compress: false,
    handler: ({ caller }) => readNews(db, caller),
  });

  api.get('/news/agendas', {
    config: { access: 'user' },
    schema: { response: { 200: listOf(agendaStampSchema) } },
    handler: async ({ session }) => wholeList(await listAgendaStamps(db, session.userId)),
  });
}
