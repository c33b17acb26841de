import { sql } from 'kysely';
import { z } from 'zod';
import type { Services } from '../../context/services';
import type { Api } from '../../http/api';

export function healthRoutes(api: Api, { db }: Services): void {
  api.get('/health', {
    config: { access: 'public' },
    schema: { response: { 200: z.object({ status: z.string() }) } },
    handler: async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  });
}
