const FIXED = ['id', 'workspaceId', 'memberId', 'timeZone', 'dayStartsAt', 'lateGraceMin'] as const;
export const RECORDED = ['clockIn', 'clockOut', 'breaks', 'date', 'slotStart', 'slotEnd'] as const;
export const MARKS = ['unconfirmed', 'endUnknown', 'corrected', 'sentLater'] as const;
export const DERIVED = [
  'inTime',
  'outTime',
  'workedMin',
  'breakMin',
  'overlapsSlot',
  'lateMin',
  'earlyMin',
] as const;
export const CHANGING = [...RECORDED, ...MARKS, ...DERIVED, 'version'] as const;

export const SHIFT_COLUMNS = [...FIXED, ...CHANGING] as const;
