import { expect, test } from 'vitest';
import { settingsForClosing } from './closingTime';

test.each([
  ['22:00', '00:00', '22:00'],
  ['00:00', '00:00', '23:59'],
  ['00:01', '01:01', '00:01'],
  ['01:00', '02:00', '01:00'],
  ['05:00', '06:00', '05:00'],
  ['05:01', '00:00', '05:01'],
])(
  'closing at %s starts the day at %s, with the summary at %s',
  (closesAt, dayStartsAt, summaryTime) => {
    expect(settingsForClosing(closesAt)).toEqual({ dayStartsAt, summaryTime });
  },
);
