export const LIMITS = {
  requestBytes: 256 * 1024,
  nameLength: 80,
  titleLength: 120,
  noteLength: 1000,
  members: 1000,
  tasks: 2000,
  /** Pairs of task and person in a workspace. */
  assignments: 100_000,
  historySteps: 200,
  testRemindersPerDay: 20,
  unitLength: 12,
  reading: 1_000_000_000,
  rangeDays: 366,
  pdfLines: 10_000,
  reportShifts: 100_000,
  leaveRequestsPerDay: 20,
  failedSignIns: 10,
  failedSignInWindowMin: 15,
  /** How long after it was made a queued task action is still judged by that time. */
  lateActionDays: 7,
  /** How long after its period a manager can still put a task right. */
  correctionDays: 7,
  /** How long an unanswered one-off stays on the list after its day. */
  overdueDays: 30,
  replyDays: 30,
  /** How many past days generation makes up for after an outage. */
  backfillDays: 7,
} as const;
