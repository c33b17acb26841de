import type { Instant } from '@tikir/core/calendar/instants';
import { idSchema } from '@tikir/core/contract/common';
import { Refusal } from '@tikir/core/contract/refusal';
import type { FastifyRequest, RouteOptions } from 'fastify';
import type { Caller, Credentials, Session } from '../context/caller';
import type { Services } from '../context/services';
import type { Database } from '../db/database';
import { identify } from '../features/accounts/identify';
import { withTodayOpen } from '../features/days/openDays';
import type { Api } from '../http/api';
import { hashToken } from '../http/tokens';
import { inItsTurn } from '../locking/turns';

/** Anyone; anyone signed in; an active member of the workspace; one of its managers. */
export type Access = 'public' | 'user' | 'member' | 'manager';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** Checks the caller and answers in one step. When it returns null, the guard and the route run as usual. */
    shortcut?: (db: Database, credentials: Credentials, now: Instant) => Promise<object | null>;
  }
  interface FastifyInstance {
    routeTable: RouteOptions[];
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: Session;
    /** Set on member and manager routes. */
    caller: Caller;
  }
}

/** How long a read waits for its workspace's new day to be made. */
const READ_PATIENCE_MS = 2000;

function isRead({ method }: FastifyRequest): boolean {
  return method === 'GET' || method === 'HEAD';
}

function credentialsOf({ headers }: FastifyRequest): Credentials {
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('not_signed_in');
  const workspaceId = idSchema.safeParse(headers['x-workspace-id']).data ?? null;
  return { tokenHash: hashToken(token), workspaceId };
}

async function admit(
  { db, clock }: Services,
  request: FastifyRequest,
  access: Access,
): Promise<void> {
  const now = clock.now();
  const credentials = credentialsOf(request);
  const { session, member, workspace } = await identify(db, credentials, now);
  request.session = session;
  if (access === 'user') return;

  if (!credentials.workspaceId) throw new Refusal('workspace_missing');
  if (!member || !workspace) throw new Refusal('workspace_not_found');
  const { forClients } = workspace;
  if (!member.active) throw new Refusal('account_disabled', { forClients });
  if (access === 'manager' && member.role !== 'manager')
    throw new Refusal('managers_only', { forClients });

  const patienceMs = isRead(request) ? READ_PATIENCE_MS : Infinity;
  request.caller = { member, ...(await withTodayOpen(db, workspace, now, patienceMs)) };
}

function takingTurns(handler: RouteOptions['handler']): RouteOptions['handler'] {
  return (request, reply) =>
    inItsTurn(request.caller.workspace.id, isRead(request) ? 'read' : 'write', async () =>
      handler.call(request.server, request, reply),
    );
}

/** From here on, a route must say who may call it, and is guarded accordingly. */
export function guardRoutes(api: Api, services: Services): void {
  api.decorate('routeTable', []);
  api.decorateRequest('session');
  api.decorateRequest('caller');

  api.addHook('onRoute', (route) => {
    if (!route.config?.access) {
      throw new Error(`${String(route.method)} ${route.url} does not say who may call it`);
    }
    if (['member', 'manager'].includes(route.config.access))
      route.handler = takingTurns(route.handler);
    api.routeTable.push(route);
  });
  api.addHook('onRequest', async (request, reply) => {
    const { access = 'public', shortcut } = request.routeOptions.config;
    const answer = await shortcut?.(services.db, credentialsOf(request), services.clock.now());
    if (answer) return reply.send(answer);
    if (access !== 'public') await admit(services, request, access);
  });
}
