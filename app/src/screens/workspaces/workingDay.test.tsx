import { translator } from '@tikir/core/text/translate';
import { emptyServer, openCafe } from '@tikir/dev/testing/cafe';
import { openApp, pick, screen, tap, type } from '@tikir/dev/testing/phone';

test('a new workspace that closes at 01:00 starts its day at 02:00', async () => {
  const { anyone } = await emptyServer();
  await openApp();
  await tap(/Google/);
  await tap(/workspace/i);
  await type(/name/i, 'Moda');
  await pick('When do you close\\? \\(optional\\)', '01:00');

  await tap(/^Create/);

  await screen.findByText('Add your first task.');
  const { token } = await anyone.post('/auth/google', { identityToken: 'dev-owner-1' });
  expect(await anyone.get('/workspaces', { authorization: `Bearer ${token}` })).toMatchObject({
    items: [{ dayStartsAt: '02:00', summaryTime: '01:00' }],
  });
});

test('settings ask before a change that moves today’s date', async () => {
  const { owner } = await openCafe({ now: '2027-03-09 01:00' });
  await openApp({ as: owner });
  await tap(/^More/);
  await tap('Workspace settings');
  await pick(translator('en')('accounts.dayStartsAt'), '04:00');

  await tap('Save');

  expect(await screen.findByText(/it is still Monday 8 March/)).toBeOnTheScreen();
  expect(await owner.list('/workspaces')).toMatchObject([{ dayStartsAt: '00:00' }]);
});
