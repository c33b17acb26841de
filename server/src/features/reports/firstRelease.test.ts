import { Client, Person } from '@tikir/dev/testing/cafe';
import { upgradeServer } from '@tikir/dev/testing/releases';
import { expect, test } from 'vitest';

test('the log shows a note that lost to another tick under 1.0.0', async () => {
  const { url } = await upgradeServer('1.0.0-clients');
  const { token } = await new Client(url).post('/auth/google', { identityToken: 'dev-owner-2' });
  const [practice] = await new Client(url, { authorization: `Bearer ${token}` }).list(
    '/workspaces',
  );
  const coach = await Person.in(url, token, practice);

  const lines = await coach.list('/reports/tasks/log?from=2027-03-08&to=2027-03-31');

  const beaten = lines.flatMap(({ asides }) => asides).filter(({ kind }) => kind === 'beaten');
  expect(beaten.map(({ note }) => note).sort()).toEqual(['61 kg', 'Only one glass']);
});
