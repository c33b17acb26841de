import { cafeWithTask, openCafe } from '@tikir/dev/testing/cafe';
import { openApp, screen, tap, type } from '@tikir/dev/testing/phone';

const TUESDAY = '2027-03-09 08:00';

/** On Monday Ece did the shared till, and nobody did Deniz's mopping or Ece's bins. */
async function cafeOnTuesday() {
  const cafe = await cafeWithTask({ list: 'Closing' });
  await cafe.owner.addTask([cafe.deniz], { title: 'Mop the floor', list: 'Closing' });
  await cafe.owner.addTask([cafe.ece], { title: 'Take out the bins' });
  await cafe.ece.tick();
  await cafe.clock.moveTo(TUESDAY);
  return cafe;
}

describe('yesterday’s misses', () => {
  test('are named one tap from Home', async () => {
    await openApp({ as: (await cafeOnTuesday()).owner });

    await tap(/Yesterday/);

    expect(await screen.findByText('Missed: 2')).toBeVisible();
    expect(screen.getByRole('button', { name: /Mop the floor/ })).toHaveTextContent(
      /Missed · Deniz/,
    );
  });

  test('say so when nobody was on shift', async () => {
    const { owner, clock } = await openCafe();
    await owner.addTask([], { audience: 'onShift', reminderTime: '22:00' });
    await clock.moveTo(TUESDAY);
    await openApp({ as: owner });

    await tap(/Yesterday/);

    expect(await screen.findByText('Missed · due 22:00 · Nobody on shift')).toBeVisible();
  });

  test('each lead to the task’s page', async () => {
    await openApp({ as: (await cafeOnTuesday()).owner });
    await tap(/Yesterday/);
    await screen.findByText('Missed: 2');

    await tap(/Mop the floor/);

    expect(await screen.findByRole('checkbox', { name: /Mop the floor.*Missed/ })).toBeVisible();
  });
});

describe('in the task report', () => {
  test('a person’s figure opens their lines alone', async () => {
    await openApp({ as: (await cafeOnTuesday()).owner });
    await tap(/Reports/);

    await tap('Missed: 1, Ece');

    expect(await screen.findByText('Take out the bins')).toBeVisible();
    expect(screen.queryByText('Mop the floor')).toBeNull();
  });

  test('the total of “Couldn’t do it” opens each reason under its name', async () => {
    const { owner, deniz, ece } = await cafeWithTask();
    await ece.act('unable', { note: 'No key' });
    await deniz.act('unable', { note: 'Power cut' });
    await openApp({ as: owner });
    await tap(/Reports/);

    await tap("Couldn't do it: 1");

    expect(await screen.findByRole('button', { name: /Deniz couldn't do it/ })).toHaveTextContent(
      /Couldn't do it · 08:\d\d · Ece“No key”Deniz couldn't do it: “Power cut”/,
    );
  });

  test('a list reads as a log of its own tasks', async () => {
    await openApp({ as: (await cafeOnTuesday()).owner });
    await tap(/Reports/);

    await tap('Task or list: All tasks');
    await tap(/The whole list/, 'radio');

    expect(await screen.findByText(/^Done · 08:\d\d · Ece/)).toBeVisible();
    expect(screen.queryByText('Take out the bins')).toBeNull();
  });
});

describe('a person’s page', () => {
  async function openDeniz(owner) {
    await openApp({ as: owner });
    await tap(/^Team/);
    await tap(/deniz\.k/);
  }

  test('counts neither a colleague’s tick nor another shift’s task', async () => {
    const { owner, ece } = await cafeOnTuesday();
    await owner.put(`/schedule/${ece.id}/2027-03-09`, { start: '15:00', end: '23:00' });
    await owner.addTask([], { title: 'Lock up', audience: 'onShift', reminderTime: '22:00' });

    await openDeniz(owner);

    expect(await screen.findByRole('radio', { name: /8 March, 0 of 1 done/ })).toBeVisible();
    expect(screen.getByRole('radio', { name: /9 March, 0 of 2 done/ })).toBeVisible();
    expect(screen.queryByText('Lock up')).toBeNull();
  });

  test('lets a manager put a past day right', async () => {
    await openDeniz((await cafeOnTuesday()).owner);
    await tap(/8 March, 0 of 1 done/, 'radio');

    await tap(/Mop the floor/, 'checkbox');
    await type(/^That day has ended/, 'Saw it done');
    await tap('Done', 'button');

    expect(await screen.findByRole('radio', { name: /8 March, 1 of 1 done/ })).toBeVisible();
  });
});

test('on Monday, yesterday’s misses include a weekly task that was due on Wednesday', async () => {
  const { owner, clock } = await cafeWithTask({ frequency: 'weekly', weekday: 3 });
  await clock.moveTo('2027-03-15 08:00');
  await openApp({ as: owner });

  await tap('Yesterday: 1 missed');

  expect(await screen.findByText('Wednesday 10 March')).toBeOnTheScreen();
  expect(screen.getByText('Last day: Sunday 14 March')).toBeOnTheScreen();
});
