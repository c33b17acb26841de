import { serverUrl } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const postForm = (path, fields) =>
  fetch(serverUrl() + path, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });

async function returnFromApple(platform, fields) {
  const reply = await postForm(`/auth/apple/return/${platform}`, { state: 'abc', ...fields });
  const [address, fragment] = reply.headers.get('location').split('#');
  const answer = Object.fromEntries(new URLSearchParams(fragment));
  return { status: reply.status, address, answer };
}

test.each([
  ['web', '/app/welcome'],
  ['android', 'tikir://signed-in'],
])('Apple’s answer for %s is passed on to %s, in the fragment', async (platform, address) => {
  const passed = await returnFromApple(platform, { id_token: 'a.b.c' });

  expect(passed).toMatchObject({
    status: 303,
    address,
    answer: { state: 'abc', id_token: 'a.b.c' },
  });
});

test('the code and the person’s name are passed on, and their e-mail address is not', async () => {
  const user = { name: { firstName: 'Ayşe', lastName: 'Yılmaz' }, email: 'ayse@example.com' };
  const fields = { id_token: 'a.b.c', code: 'single-use', user: JSON.stringify(user) };

  const { answer } = await returnFromApple('web', fields);

  expect(answer).toEqual({
    state: 'abc',
    id_token: 'a.b.c',
    code: 'single-use',
    name: 'Ayşe Yılmaz',
    error: '',
  });
});

test('a name that can’t be read does not stop the sign-in', async () => {
  const { answer } = await returnFromApple('web', { id_token: 'a.b.c', user: '{"name":' });

  expect(answer).toMatchObject({ id_token: 'a.b.c', name: '' });
});

test('backing out at Apple is passed on too', async () => {
  const { answer } = await returnFromApple('web', { error: 'user_cancelled_authorize' });

  expect(answer).toMatchObject({ state: 'abc', error: 'user_cancelled_authorize' });
});

test('nothing in the form changes where the answer goes', async () => {
  const state = '//example.com/#\r\nLocation: https://example.com';

  const passed = await returnFromApple('web', { state, redirect_uri: 'https://example.com' });

  expect(passed).toMatchObject({ address: '/app/welcome', answer: { state } });
});

test('an answer with no state is refused', async () => {
  const reply = await postForm('/auth/apple/return/web', { id_token: 'a.b.c' });

  expect(reply.status).toBe(400);
});

test('no other route takes a form', async () => {
  const reply = await postForm('/auth/google', { identityToken: 'dev-owner-1' });

  expect(await reply.json()).toMatchObject({ code: 'unreadable_request' });
});
