import fc from 'fast-check';

/** Every time at which something can ring. Steps happen ten minutes after each, or just after midnight. */
export const RING_TIMES = ['09:00', '09:30', '17:00', '17:30'];

const place = fc.nat(2);
const people = fc.subarray([0, 1, 2], { minLength: 1 });

const change = fc.oneof(
  fc.record({
    frequency: fc.constant('daily'),
    weekdays: fc.constantFrom(null, [1, 3, 5], [2, 4]),
  }),
  fc.record({ frequency: fc.constant('weekly'), weekday: fc.integer({ min: 1, max: 7 }) }),
  fc.record({ frequency: fc.constant('monthly'), monthDay: fc.constantFrom(1, 27, 29, 31) }),
  fc.record({ frequency: fc.constant('once'), inDays: fc.nat(2) }),
  fc.record({ audience: fc.constant('people'), people }),
  fc.record({ audience: fc.constantFrom('team', 'onShift') }),
  fc.record({ completion: fc.constantFrom('anyone', 'everyone') }),
  fc.record({
    reminderTime: fc.constantFrom('09:00', '17:00'),
    followUpMin: fc.constantFrom(null, 30),
  }),
  fc.record({ title: fc.constantFrom('Mop', 'Sweep'), noteRequired: fc.boolean() }),
);

const step = (weight: number, does: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({ does: fc.constant(does), ...fields }),
});

/** What three people and their manager might do to three tasks. */
export const randomSteps = fc.array(
  fc.oneof(
    step(16, 'edit', { task: place, change }),
    step(1, 'replace', { task: place }),
    step(16, 'act', {
      person: place,
      row: place,
      kind: fc.constantFrom(
        'complete',
        'complete',
        'complete',
        'unable',
        'note',
        'undo',
        'send-back',
        'reply',
      ),
      isOffline: fc.constantFrom(false, false, true),
    }),
    step(4, 'reconnect'),
    step(2, 'leave', { person: place, inDays: fc.nat(1) }),
    step(5, 'schedule', {
      person: place,
      inDays: fc.nat(1),
      cell: fc.constantFrom(
        { start: '08:00', end: '15:00' },
        { start: '15:00', end: '23:00' },
        { start: '22:00', end: '09:00' },
        { dayOff: true },
      ),
    }),
    step(4, 'tapClock', { person: place }),
    step(2, 'toggleActive', { person: place }),
    step(12, 'wait', { stops: fc.integer({ min: 1, max: 6 }) }),
  ),
  { minLength: 60, maxLength: 60 },
);
