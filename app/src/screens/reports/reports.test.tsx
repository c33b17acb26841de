import { at, cafeWithTask, openCafe } from '@tikir/dev/testing/cafe';
import { openApp, pick, screen, tap, waitFor } from '@tikir/dev/testing/phone';
import { work } from '@tikir/dev/testing/shifts';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// The stand-in's "PDF" is the HTML itself, so that a test can read the file that is shared.
beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    await file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

async function openReports(owner) {
  const phone = await openApp({ as: owner });
  await tap(/Reports/);
  return phone;
}

/** Taps Share PDF, and reads the words in the file that reaches the share sheet. */
async function sharedText() {
  jest.mocked(shareAsync).mockClear();
  await tap('Share PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const html = await new File(jest.mocked(shareAsync).mock.lastCall[0]).text();
  return html.replace(/(<[^>]*>|\s)+/g, ' ');
}

/** It is Sunday. Deniz ticked on Monday, and nobody has since. */
async function cafeAfterAWeek() {
  const cafe = await cafeWithTask();
  await cafe.deniz.tick('Close the till', '20 ₺ short');
  await cafe.clock.moveTo('2027-03-14 08:00');
  return cafe;
}

/** Deniz was due at 09:00, and worked from 09:12 to 17:00. */
async function cafeWithLateStart() {
  const cafe = await openCafe({ lateGraceMin: 5 });
  await cafe.owner.put(`/schedule/${cafe.deniz.id}/2027-03-08`, { start: '09:00', end: '17:00' });
  await cafe.clock.moveTo('2027-03-08 09:12');
  await cafe.deniz.post('/shifts/clock-in');
  await cafe.clock.moveTo('2027-03-08 17:00');
  return { ...cafe, shift: await cafe.deniz.post('/shifts/clock-out') };
}

describe('the task report', () => {
  test('opens on this week, with the totals and each person’s figures', async () => {
    await openReports((await cafeAfterAWeek()).owner);

    expect(await screen.findByLabelText('Missed: 5')).toBeVisible();
    expect(screen.getByText('8–14 March 2027')).toBeVisible();
    expect(screen.getByLabelText('Done: 1, Deniz')).toBeVisible();
    expect(screen.getByLabelText('Done: 0, Ece')).toBeVisible();
  });

  test('shows a person’s tasks and notes exactly as they were written', async () => {
    const { owner, deniz } = await cafeWithTask({ title: 'Dolap_2 <4°C & süt*' });
    await deniz.tick('Dolap_2 <4°C & süt*', '<b>3°C</b>');
    await openReports(owner);
    await screen.findByText('People');

    await tap('Deniz');

    expect(await screen.findByText('“<b>3°C</b>”')).toBeVisible();
    expect(screen.getByText('Dolap_2 <4°C & süt*')).toBeVisible();
  });

  test('leads from a past day’s line to that task’s history', async () => {
    await openReports((await cafeAfterAWeek()).owner);
    await screen.findByText('People');
    await tap('Deniz');

    await tap(/20 ₺ short/);

    expect(await screen.findByText('Deniz ticked it')).toBeVisible();
  });

  test('of a week is shared as a PDF of each person’s done and missed tasks', async () => {
    await openReports((await cafeAfterAWeek()).owner);

    const text = await sharedText();

    expect(text).toMatch(
      /Deniz Day Time Task State Note Mon 8 March 08:\d\d Close the till Done 20 ₺ short Tue 9/,
    );
    expect(text).toContain('Ece Day Time Task State Note Tue 9 March Close the till Missed');
  });

  test('of one task is shared as a log, with its readings and its problem', async () => {
    const { owner, deniz, ece } = await cafeWithTask();
    await owner.addTask([deniz, ece], { title: 'Fridge', reading: { unit: '°C', min: 0, max: 5 } });
    await ece.act('complete', { value: 14, note: 'Door was open' }, 'Fridge');
    await openReports(owner);
    await tap('Task or list: All tasks');
    await tap('Fridge', 'radio');

    const text = await sharedText();

    expect(text).toMatch(
      /Fridge Day Time Who State Reading Note Mon 8 March 08:\d\d Ece Out of range 14 °C \(0 to 5\) Door was open $/,
    );
  });
});

describe('the time report', () => {
  test('flags a start at 09:12 as 12 minutes late, on the screen and in the PDF', async () => {
    await openReports((await cafeWithLateStart()).owner);

    await tap('Time report');
    await tap('Person: Everyone');
    await tap('Deniz', 'radio');

    expect(await screen.findByText('12 min late')).toBeVisible();
    expect(await sharedText()).toContain('Mon 8 March 09:12–17:00 7 h 48 min 0 min 12 min late');
  });

  test('drops the flag from both once the start is corrected to 09:05', async () => {
    const { owner, shift } = await cafeWithLateStart();
    await owner.patch(`/shifts/${shift.id}`, {
      clockIn: at('2027-03-08 09:05'),
      reason: 'Phone was off',
    });
    await openReports(owner);

    await tap('Time report');

    expect(await screen.findByLabelText('Late starts: 0')).toBeVisible();
    expect(await sharedText()).toContain('Mon 8 March 09:05–17:00 7 h 55 min 0 min Corrected');
  });
});

describe('the dates', () => {
  async function openDates() {
    await openReports((await cafeAfterAWeek()).owner);
    await tap('Dates: This week');
  }

  test('can be a quick range, and an empty one offers no PDF', async () => {
    await openDates();

    await tap('Last week');

    expect(await screen.findByText('No tasks were due on these days')).toBeVisible();
    expect(screen.queryByText('Share PDF')).toBeNull();
  });

  test('can be any two days', async () => {
    await openDates();

    await pick('Last day', '2027-03-10');
    await tap('Show these days');

    expect(await screen.findByLabelText('Missed: 2')).toBeVisible();
  });

  test('are refused past 366 days', async () => {
    await openDates();

    await pick('First day', '2026-03-13');
    await tap('Show these days');

    expect(await screen.findByText('Choose at most 366 days.')).toBeOnTheScreen();
  });
});

describe('Share PDF', () => {
  test('hands over an A4 file named after the report, the workspace and the days', async () => {
    await openReports((await cafeWithTask()).owner);

    await sharedText();

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ width: 595, height: 842 }),
    );
    const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
    expect(decodeURI(uri)).toMatch(/\/Task-report-Kadıköy-Branch-2027-03-08-2027-03-14\.pdf$/);
    expect(options.mimeType).toBe('application/pdf');
  });

  test('its text keeps its size, whatever the phone’s font size', async () => {
    const { owner } = await cafeWithTask();
    await openReports(owner);

    await sharedText();

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
  });

  test('a second time gives the newer figures, and the screen follows', async () => {
    const { owner, deniz } = await cafeWithTask();
    await openReports(owner);
    await sharedText();

    await deniz.tick();

    expect(await sharedText()).toContain('Everyone Done 1');
    expect(await screen.findByLabelText('Done: 1')).toBeVisible();
  });

  test('of the time report has the hours worked since the screen was opened', async () => {
    const cafe = await openCafe();
    await work(cafe, '09:00', '10:00');
    await openReports(cafe.owner);
    await tap('Time report');
    await screen.findByLabelText('Worked: 1 h');

    await work(cafe, '11:00', '13:00');

    expect(await sharedText()).toContain('Everyone Worked 3 h');
  });

  test('says that it is working, and takes no second tap meanwhile', async () => {
    jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}));
    await openReports((await cafeWithTask()).owner);

    await tap('Share PDF');

    await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
    expect(screen.getByRole('button', { name: 'Preparing the PDF…' })).toBeDisabled();
  });

  test('says so when the phone cannot make the file', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('ENOSPC'));
    await openReports((await cafeWithTask()).owner);

    await tap('Share PDF');

    expect(await screen.findByText(/^The PDF couldn't be made/)).toBeVisible();
  });

  test('asks for the internet when the signal is gone', async () => {
    const phone = await openReports((await cafeWithTask()).owner);
    await screen.findByText('Share PDF');
    phone.loseSignal();

    await tap('Share PDF');

    expect(await screen.findByText(/^This needs the internet/)).toBeVisible();
  });
});
