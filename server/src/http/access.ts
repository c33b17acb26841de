import { idSchema } from '@tikir/core/contract/common';
import { Refusal } from '@tikir/core/contract/refusal';
import type { FastifyRequest, RouteOptions } from 'fastify';
import { identify, type Caller, type Session } from '../features/accounts/identify';
import { withTodayOpen } from '../features/days/openDays';
import type { Stamps } from '../features/news/readNews';
import { inItsTurn } from '../features/workspaces/turns';
import type { Services } from '../services';
import type { Api } from './api';

/** Anyone; anyone signed in; an active member of the workspace; one of its managers. */
export type Access = 'public' | 'user' | 'member' | 'manager';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyInstance {
    routeTable: RouteOptions[];
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: Session;
    /** Set on member and manager routes. */
    caller: Caller;
    /** The caller's news, as it stood before the route read anything. */
    stamps: Stamps;
  }
}

/** How long a read waits for its workspace's new day to be made. */
const READ_PATIENCE_MS = 2000;

function isRead({ method }: FastifyRequest): boolean {
  return method === 'GET' || method === 'HEAD';
}

async function admit(
  { db, clock }: Services,
  request: FastifyRequest,
  access: Access,
): Promise<void> {
  const now = clock.now();
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('not_signed_in');
  const workspaceId = idSchema.safeParse(request.headers['x-workspace-id']).data ?? null;

  const { session, member, workspace, stamps } = await identify(db, token, workspaceId, now);
  request.session = session;
  if (access === 'user') return;

  if (!workspaceId) throw new Refusal('workspace_missing');
  if (!member || !workspace) throw new Refusal('workspace_not_found');
  const { forClients } = workspace;
  if (!member.active) throw new Refusal('account_disabled', { forClients });
  if (access === 'manager' && member.role !== 'manager')
    throw new Refusal('managers_only', { forClients });
  request.stamps = stamps;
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
  api.decorateRequest('stamps');

  api.addHook('onRoute', (route) => {
    if (!route.config?.access) {
      throw new Error(`${String(route.method)} ${route.url} does not say who may call it`);
    }
    if (['member', 'manager'].includes(route.config.access))
      route.handler = takingTurns(route.handler);
    api.routeTable.push(route);
  });
  api.addHook('onRequest', async (request) => {
    const { access = 'public' } = request.routeOptions.config;
    if (access !== 'public') await admit(services, request, access);
  });
}
