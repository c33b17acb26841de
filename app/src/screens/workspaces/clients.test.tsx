import { cafeWithTask, emptyServer } from '@tikir/dev/testing/cafe';
import { openApp, row, screen, tap, type } from '@tikir/dev/testing/phone';

const FOR_CLIENTS = { forClients: true };

test('whoever makes a workspace for clients is its coach', async () => {
  await emptyServer();
  await openApp();
  await tap('Continue with Google');
  await tap('New workspace');

  await type('Name', 'Diyetisyen Selin');
  await tap('Clients', 'radio');
  await tap('Create workspace');

  await tap(/^More/);
  expect(await screen.findByText('Coach')).toBeOnTheScreen();
});

test('a client has their tasks, and no clock or leave', async () => {
  const { deniz } = await cafeWithTask({}, FOR_CLIENTS);

  await openApp({ as: deniz });

  await row('Close the till');
  expect(screen.queryAllByText(/^(Start|Time|Leave)$/)).toEqual([]);
});

test('a coach’s Home leads to reports, and to nothing about hours', async () => {
  const { owner } = await cafeWithTask({}, FOR_CLIENTS);

  await openApp({ as: owner });

  await screen.findByText('Reports');
  expect(screen.queryAllByText(/^(Who is at work|Time|Schedule|Leave requests)$/)).toEqual([]);
});

test('a coach’s report has no figure for leave', async () => {
  await openApp({ as: (await cafeWithTask({}, FOR_CLIENTS)).owner });

  await tap('Reports');

  await screen.findByLabelText('Open: 2');
  expect(screen.queryAllByText('Excused')).toHaveLength(0);
});

test('a shift that ran when the workspace turned to clients leaves no clock on Home', async () => {
  const { owner, deniz, workspace } = await cafeWithTask();
  await deniz.post('/shifts/clock-in');
  await owner.patch(`/workspaces/${workspace.id}`, FOR_CLIENTS);

  await openApp({ as: deniz });

  await row('Close the till');
  expect(screen.queryByRole('button', { name: 'End' })).toBeNull();
});
