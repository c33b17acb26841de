import type { DayRange } from '@tikir/core/calendar/days';
import { dayRangeSchema } from '@tikir/core/contract/common';
import { quickRanges } from '@tikir/core/reports/quickRanges';
import { useState } from 'react';
import { useWorkspace } from '../contexts/workspace';

/** The days that a timesheet shows. Until some are chosen, it follows the current month. */
export function useDayRange(asked?: Partial<DayRange>): [DayRange, (range: DayRange) => void] {
  const { today } = useWorkspace();
  const [chosen, setChosen] = useState(() => dayRangeSchema.safeParse(asked).data);
  return [chosen ?? quickRanges(today).thisMonth, setChosen];
}
