import { cafeWithTask } from '@tikir/dev/testing/cafe';
import { openApp, row, screen, tap, waitFor } from '@tikir/dev/testing/phone';
import { LineChart } from 'react-native-chart-kit';
import { ReadingsChart } from '../../components/notes/ReadingsChart';

const ON_MONDAYS = { frequency: 'weekly', weekday: 1, completion: 'everyone' };

async function openPageOfDeniz({ owner }) {
  await openApp({ as: owner });
  await tap(/^Team/);
  await tap('Deniz');
  await screen.findByText('Last 4 weeks');
}

test('a person’s page lists what is overdue from earlier days', async () => {
  const cafe = await cafeWithTask(ON_MONDAYS);
  await cafe.clock.moveTo('2027-03-10 09:00');

  await openPageOfDeniz(cafe);

  expect(await row(/^Close the till, Overdue/)).toBeOnTheScreen();
});

test('a coming day does not claim to have no tasks', async () => {
  await openPageOfDeniz(await cafeWithTask());

  await tap(/^Tuesday 9 March/, 'radio');

  expect(await screen.findByText(/^That day is still to come/)).toBeOnTheScreen();
});

test('the chart puts a late reading on the day it was taken', async () => {
  const cafe = await cafeWithTask({ ...ON_MONDAYS, reading: { unit: 'kg' } });
  for (const day of ['2027-03-14', '2027-03-15']) {
    await cafe.clock.moveTo(`${day} 09:00`);
    await cafe.deniz.act('complete', { value: 101 });
  }
  await openPageOfDeniz(cafe);

  const plot = screen.UNSAFE_getByType(ReadingsChart).find(({ props }) => props.onLayout);
  plot.props.onLayout({ nativeEvent: { layout: { width: 300 } } });

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(LineChart).props.data.labels).toEqual(['14 Mar', '15 Mar']),
  );
});
