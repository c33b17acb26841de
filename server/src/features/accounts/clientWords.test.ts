import { signInStaff } from '@tikir/dev/testing/accounts';
import { openCafe } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

test.each([
  ['at sign-in', () => signInStaff()],
  ['on reading their account', (client) => client.get('/me')],
  ['on reading their tasks', (client) => client.today()],
])('a deactivated client hears of their coach %s', async (_when, call) => {
  const { owner, deniz } = await openCafe({ forClients: true });
  await owner.patch(`/members/${deniz.id}`, { active: false });

  await expect(call(deniz)).rejects.toMatchObject({
    code: 'account_disabled',
    message: 'Account disabled by your coach.',
  });
});

test('a client is told in Turkish what only a coach can do', async () => {
  const { deniz } = await openCafe({ forClients: true });

  await expect(deniz.get('/members', { 'accept-language': 'tr' })).rejects.toMatchObject({
    message: 'Bunu yalnızca bir koç yapabilir.',
  });
});
