import { at, openCafe, STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const KEY = { 'idempotency-key': 'one form' };
const SHIFT = {
  clockIn: at('2027-03-04 09:00'),
  clockOut: at('2027-03-04 17:00'),
  reason: 'Forgot',
};
const FORMS = {
  '/tasks': ({ id }) => ({ title: 'Sweep', frequency: 'daily', assigneeIds: [id] }),
  '/workspaces': () => ({ name: 'Moda', timeZone: 'Europe/Istanbul', language: 'tr' }),
  '/members': () => ({ displayName: 'Mert', username: 'mert', password: STAFF_PASSWORD }),
  '/leave': () => ({ type: 'sick', from: '2027-03-09', to: '2027-03-09' }),
  '/announcements': () => ({ body: 'We open at ten' }),
  '/shifts': ({ id }) => ({ ...SHIFT, memberId: id }),
  '/templates/cafe-opening/add': () => ({}),
};

test.each(Object.keys(FORMS))('saving %s again answers with the first one', async (path) => {
  const { owner, deniz } = await openCafe();
  const first = await owner.post(path, FORMS[path](deniz), KEY);

  expect(await owner.post(path, FORMS[path](deniz), KEY)).toEqual(first);
});

test('two saves that arrive together make one task', async () => {
  const { owner, deniz } = await openCafe();
  const save = () => owner.post('/tasks', FORMS['/tasks'](deniz), KEY);

  await Promise.all([save(), save()]);

  expect(await owner.list('/tasks')).toHaveLength(1);
});

test('a new password that is saved again reads as a success', async () => {
  const { deniz } = await openCafe();
  const change = { currentPassword: STAFF_PASSWORD, newPassword: 'one of my own' };
  await deniz.post('/me/password', change, KEY);

  expect(await deniz.post('/me/password', change, KEY)).toEqual({});
});

test('a form that was changed after a lost reply is told that it had been saved', async () => {
  const { owner, deniz } = await openCafe();
  await owner.post('/tasks', FORMS['/tasks'](deniz), KEY);

  const saving = owner.post('/tasks', { ...FORMS['/tasks'](deniz), title: 'Mop' }, KEY);

  await expect(saving).rejects.toThrow('This was already saved');
});

test('a refused form can be mended and saved under the same id', async () => {
  const { owner } = await openCafe();
  const person = FORMS['/members']();
  await expect(owner.post('/members', { ...person, username: 'ece.s' }, KEY)).rejects.toThrow();

  expect(await owner.post('/members', person, KEY)).toMatchObject({ username: 'mert' });
});
