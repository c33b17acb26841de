import fc from 'fast-check';
import type { Field } from './routes';

const WRONG_TYPES = [undefined, null, true, 7, 'text', [], [null], {}];
const TEXTS = ['', ' ', 'a\0b', 'a\ud800', '\udc00b', "'; --\\", '%{name} $& %', '__proto__'];

const BY_KIND = {
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', '\0'],
  date: ['2027-02-30', '2027-13-01', '9999-12-31', '0000-01-01', '2000-01-01', '2099-12-31', '\0'],
  'date-time': [
    '2027-02-30T09:00:00Z',
    '2027-03-08T24:00:60Z',
    '2027-03-08T09:00:00+99:99',
    '9999-12-31T23:59:59Z',
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00+23:59',
    '1970-01-01T00:00:00Z',
    '2099-12-31T23:59:59-23:59',
  ],
  string: [...TEXTS, 'İ'.repeat(2500), 'Mars/Olympus_Mons', '24:00', '2027-W99', '2027-02-30'],
  integer: [-1, 0, 0.5, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, -1e308],
};

/** Values of the wrong type, awkward ones of the right type, and a few seeded ones of any shape. */
export function badValuesFor({ rules }: Field, seed: number): unknown[] {
  const anything = fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' });
  return [
    ...WRONG_TYPES,
    ...(BY_KIND[rules.format] ?? BY_KIND[rules.type] ?? []),
    ...(rules.enum ?? []),
    ...fc.sample(anything, { seed, numRuns: 3 }),
  ];
}
