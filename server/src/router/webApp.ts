import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

function sendPage(_request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return reply.sendFile('index.html', { maxAge: 0 });
}

/** Serves the web bundle. Its screens live under `/app`, and its files are named by content. */
export async function serveWebApp(
  api: FastifyInstance,
  { folder }: { folder: string },
): Promise<void> {
  // Only here, because these headers guard pages, and the API answers with JSON alone.
  await api.register(helmet, {
    // The providers' sign-in windows must be able to answer the page that opened them.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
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
