import type { Day } from '@tikir/core/calendar/days';
import { addMinutes } from '@tikir/core/calendar/instants';
import type { Time } from '@tikir/core/calendar/workingDay';
import type { ClockTapKind } from '@tikir/core/contract/shifts';
import { at } from '../client/controls';
import type { DemoCafe, DemoEvent } from './events';
import type { StaffName } from './tasks';

const STARTS: [StaffName, Time][] = [
  ['deniz', '08:00'],
  ['ece', '08:00'],
  ['mert', '14:00'],
  ['zeynep', '14:00'],
];
const SHIFT_MIN = 8 * 60;
const BREAK_AFTER_MIN = 4 * 60;
const NEXT_MORNING_MIN = 18 * 60;

// Minutes off the schedule, taken in turn. A few are past the grace, so that flags show.
const ARRIVALS = [-4, 1, -2, 3, 12, -6, 0, -1, 2, -3, 18];
const DEPARTURES = [3, 0, 7, -2, 5, 1, 10, -25, 2, 4, 0, 6, -1];

function inTurn(minutes: number[], turn: number): number {
  return minutes[turn % minutes.length] ?? 0;
}

export function isAway(name: StaffName, dayNumber: number): boolean {
  return name === 'zeynep' && (dayNumber === 3 || dayNumber === 4);
}

/** Everyone's clock taps. Two days ago Mert forgot to tap End, so that shift needs review. */
export function shiftEvents({ staff }: DemoCafe, days: Day[]): DemoEvent[] {
  return days.flatMap((day, dayNumber) =>
    STARTS.flatMap(([name, start], personNumber) => {
      if (isAway(name, dayNumber)) return [];
      const turn = dayNumber * 3 + personNumber;
      const startsAt = at(`${day} ${start}`);
      const tap = (afterMin: number, kind: ClockTapKind, body?: object): DemoEvent => ({
        at: addMinutes(startsAt, afterMin),
        happen: () => staff[name].post(`/shifts/${kind}`, body),
      });
      const rest = [tap(BREAK_AFTER_MIN, 'break/start'), tap(BREAK_AFTER_MIN + 30, 'break/end')];
      const forgets = name === 'mert' && day === days.at(-3);
      return [
        tap(inTurn(ARRIVALS, turn), 'clock-in'),
        ...(turn % 2 === 0 ? rest : []),
        forgets
          ? tap(NEXT_MORNING_MIN, 'clock-out', { finishedAt: addMinutes(startsAt, SHIFT_MIN) })
          : tap(SHIFT_MIN + inTurn(DEPARTURES, turn), 'clock-out'),
      ];
    }),
  );
}
