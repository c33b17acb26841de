import { z } from 'zod';
import type { Client } from '../client/client';
import type { BusyWorkspace } from './busyWorkspace';
import type { Call } from './exampleCalls';
import { testServer } from './testServer';

const PARTS = ['params', 'querystring', 'body'];

/** Where a value stands in a call, such as `['body', 'assigneeIds', 0]`. */
type Path = (string | number)[];

export interface Field {
  path: Path;
  /** Its JSON Schema. */
  rules: z.core.JSONSchema.BaseSchema;
}

function fieldsIn(rules: Field['rules'], path: Path): Field[] {
  // The other choice is null.
  if (rules.anyOf) return fieldsIn(rules.anyOf[0], path);
  const inner = rules.items ? [[0, rules.items]] : Object.entries(rules.properties ?? {});
  return [{ path, rules }, ...inner.flatMap(([key, value]) => fieldsIn(value, [...path, key]))];
}

/** Every route of the real server, with every field of its schemas. */
export const ROUTES = testServer.api.routeTable
  .filter(({ method, url }) => method !== 'HEAD' && !/^\/dev\b/.test(url))
  .map(({ method, url, config, schema }) => ({
    name: `${method} ${url}`,
    method,
    url,
    access: config.access,
    hidden: Boolean(schema?.hide),
    fields: PARTS.filter((part) => schema?.[part]).flatMap((part) =>
      fieldsIn(z.toJSONSchema(schema[part], { io: 'input' }), [part]),
    ),
  }));

export type Route = (typeof ROUTES)[number];

/** For `test.each`: the name and the route, for each that is wanted. */
export const routesWhere = (wanted: (route: Route) => unknown) =>
  ROUTES.filter(wanted).map((route) => [route.name, route] as const);

/** Those in the workspace who may call the route. */
export const allowedCallers = ({ access, name }: Route, { owner, employee }: BusyWorkspace) =>
  access === 'manager' || name === 'POST /workspaces' ? [owner] : [employee, owner];

export const valueAt = (call: Call, path: Path) => path.reduce((value, key) => value?.[key], call);

export function withValueAt(holder, [key, ...rest]: Path, value: unknown) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(holder ?? [])] : { ...holder };
  return Object.assign(copy, { [key]: withValueAt(holder?.[key], rest, value) });
}

const inAddress = (value: unknown) => encodeURIComponent(String(value).toWellFormed());

/** Calls a route. A refusal is returned like any other reply. */
export async function send(caller: Client, { method, url }: Route, call: Call) {
  const path = url.replace(/:(\w+)/g, (_match, name) => inAddress(call.params?.[name]));
  const pairs = Object.entries(call.querystring ?? {}).flatMap(([name, value]) =>
    [value ?? []].flat().map((one) => `${name}=${inAddress(one)}`),
  );
  const reply = await fetch(`${caller.url}${path}?${pairs.join('&')}`, {
    method,
    headers: { ...caller.headers, 'content-type': 'application/json', ...call.headers },
    body: JSON.stringify(call.body),
    redirect: 'manual',
  });
  const text = await reply.text();
  return { status: reply.status, text, code: reply.status >= 400 ? JSON.parse(text).code : null };
}
