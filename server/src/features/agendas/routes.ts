import { agendaSchema } from '@tikir/core/contract/agenda';
import type { Services } from '../../context/services';
import type { Api } from '../../http/api';
import { readAgenda } from './readAgenda';

export function agendaRoutes(api: Api, { db }: Services): void {
  api.get('/agenda', {
    config: { access: 'member' },
    schema: { response: { 200: agendaSchema } },
    handler: ({ caller }) => readAgenda(db, caller),
  });
}
