import { Client, serverUrl } from '@tikir/dev/testing/cafe';
import { routesWhere } from '@tikir/dev/testing/routes';
import { expect, test } from 'vitest';

const { paths } = await new Client(serverUrl()).get('/openapi.json');

const fieldsOf = (part) => Object.keys(part.content['application/json'].schema.properties);

test.each(routesWhere(({ hidden }) => !hidden))(
  '%s is published with its reply, and whether it needs a token',
  (_name, { method, url, access }) => {
    const operation = paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];

    expect(operation.responses[200].content['application/json'].schema.type).toBe('object');
    expect(operation.security).toHaveLength(access === 'public' ? 0 : 1);
  },
);

test('a route is published with the fields of its body and of a refusal', () => {
  const { requestBody, responses } = paths['/members'].post;

  expect(fieldsOf(requestBody)).toEqual(['displayName', 'username', 'password', 'role']);
  expect(fieldsOf(responses.default)).toEqual(['code', 'message', 'fields']);
});
