import staticFiles from '@fastify/static';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Api } from './api';

function sendPage(_request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return reply.sendFile('index.html', { maxAge: 0 });
}

/** Serves the web bundle. Its screens live under `/app`, and its files are named by content. */
export async function serveWebApp(api: Api, folder: string): Promise<void> {
  await api.register(staticFiles, {
    root: folder,
    wildcard: false,
    index: false,
    maxAge: '30d',
    globIgnore: ['index.html'],
  });
  api.get('/', (_request, reply) => reply.redirect('/app'));
  api.get('/app', sendPage);
  api.get('/app/*', sendPage);
}
