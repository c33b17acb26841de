export const LIMITS = {
  requestBytes: 256 * 1024,
  nameLength: 80,
  titleLength: 120,
  noteLength: 1000,
  members: 1000,
  tasks: 2000,
  rangeDays: 366,
  pdfLines: 10_000,
  reportShifts: 100_000,
  leaveRequestsPerDay: 20,
  failedSignIns: 10,
  failedSignInWindowMin: 15,
  /** How long after it was made a queued task action is still judged by that time. */
  lateActionDays: 7,
  /** How many past days generation makes up for after an outage. */
  catchUpDays: 7,
} as const;
