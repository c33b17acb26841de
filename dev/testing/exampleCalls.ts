import type { BusyWorkspace } from './busyWorkspace';
import { at, STAFF_PASSWORD } from './cafe';

type Fields = Record<string, unknown>;

export interface Call {
  params?: Fields;
  querystring?: Fields;
  body?: Fields;
  headers?: Record<string, string>;
}

const DEVICE_TIMES = { deviceTime: at('2027-03-08 09:00'), sentAt: at('2027-03-08 09:00') };
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

function accountCalls({ word, owner, employee, inBranch }: BusyWorkspace): Record<string, Call> {
  const { id: workspaceId, name } = owner.workspace;
  const member = { displayName: 'Mert', username: 'mert', password: STAFF_PASSWORD };
  return {
    'POST /auth/google': { body: { identityToken: 'dev-owner-3' } },
    'POST /auth/apple': { body: { identityToken: 'dev-owner-3' } },
    'POST /auth/apple/return/web': { body: { state: 'state' } },
    'POST /auth/apple/return/android': { body: { state: 'state' } },
    'POST /auth/staff': {
      body: { username: `${word}.deniz`, password: STAFF_PASSWORD, workspaceId },
    },
    'PATCH /me': { body: { language: 'tr' } },
    'POST /me/password': { body: { currentPassword: STAFF_PASSWORD, newPassword: 'a new one' } },
    'POST /workspaces': { body: { name: 'Moda', timeZone: 'Europe/Istanbul', language: 'tr' } },
    'PATCH /workspaces/:id': { params: { id: workspaceId }, body: { lateGraceMin: 10 } },
    'DELETE /workspaces/:id': { params: { id: workspaceId }, body: { name } },
    'POST /members': { body: member },
    'PATCH /members/:id': { params: { id: employee.id }, body: { displayName: 'Mert' } },
    'POST /branches/people': { body: { memberId: inBranch.id } },
  };
}

function taskCalls({ owner, employee, task, open, done }: BusyWorkspace): Record<string, Call> {
  const assigneeIds = [employee.id];
  const page = { memberId: employee.id, cursor: open.id };
  const actOn = ({ id, taskDefId, periodKey }: typeof open) => ({
    params: { id },
    body: { ...DEVICE_TIMES, note: 'A note', taskDefId, periodKey },
  });
  return {
    'POST /tasks': {
      body: { title: 'Sweep', frequency: 'once', dueDate: '2027-03-09', assigneeIds },
    },
    'POST /tasks/batch': { body: { tasks: [{ title: 'Sweep', frequency: 'daily', assigneeIds }] } },
    'POST /tasks/copy': { body: { taskIds: [task.id] } },
    'POST /tasks/outlook': { body: { id: task.id, assigneeIds } },
    'POST /members/:id/tasks': { params: { id: owner.id }, body: { fromMemberId: employee.id } },
    'PATCH /tasks': { body: { taskIds: [task.id], assigneeIds, reminderTime: '10:00' } },
    'PUT /tasks/order': { body: { taskIds: [done.taskDefId, task.id] } },
    'PATCH /tasks/:id': { params: { id: task.id }, body: { title: 'Sweep', assigneeIds } },
    'DELETE /tasks/:id': { params: { id: task.id } },
    'GET /tasks/today': { querystring: page },
    'GET /tasks/team': { querystring: { cursor: task.id } },
    'GET /instances': { querystring: { ...MARCH, ...page, taskDefId: task.id } },
    'GET /instances/:id': { params: { id: done.id } },
    'POST /instances/:id/complete': actOn(open),
    'POST /instances/:id/unable': actOn(open),
    'POST /instances/:id/note': actOn(done),
    'POST /instances/:id/undo': actOn(done),
    'POST /instances/:id/send-back': actOn(done),
    'POST /instances/:id/correct': {
      params: { id: done.id },
      body: { ...actOn(done).body, value: 3 },
    },
    'POST /instances/:id/reply': actOn(done),
    'POST /instances/:id/opened': { params: { id: done.id } },
    'GET /notes': { querystring: { memberId: employee.id } },
    'POST /notes/seen': { body: { upToSequence: 1 } },
    'GET /overview/clients': { querystring: { cursor: employee.id } },
    'POST /templates/:id/add': { params: { id: 'cafe-opening' } },
    'GET /reports/tasks': { querystring: { ...MARCH, memberId: employee.id, taskDefId: task.id } },
    'GET /reports/tasks/itemised': {
      querystring: { ...MARCH, memberId: employee.id, taskDefId: task.id },
    },
    'GET /reports/tasks/log': {
      querystring: { ...MARCH, memberId: employee.id, taskDefId: task.id },
    },
  };
}

function messageCalls(workspace: BusyWorkspace): Record<string, Call> {
  const { employee, open, message, logEntry, announcement } = workspace;
  return {
    'GET /inbox': { querystring: { cursor: message.id } },
    'POST /inbox/read': { body: { messageIds: [message.id] } },
    'POST /push/register': { body: { deviceToken: 'a phone' } },
    'PUT /push/setting': { body: { pushEnabled: false } },
    'POST /reminders/snooze': { body: { ...DEVICE_TIMES, instanceIds: [open.id] } },
    'POST /reminders/now': { body: { memberId: employee.id, instanceIds: [open.id] } },
    'PUT /reminders/phone-plan': {
      body: {
        revision: 1,
        coversUntil: at('2027-03-10 08:00'),
        alerts: [{ at: at('2027-03-08 17:00'), instanceIds: [open.id] }],
      },
    },
    'GET /reminders/log': { querystring: { memberId: employee.id, cursor: logEntry.id } },
    'POST /telegram/webhook': {
      headers: { 'x-telegram-bot-api-secret-token': 'dev-webhook-secret' },
      body: { update_id: 1, message: { chat: { id: 7001, type: 'private' }, text: 'Hello' } },
    },
    'GET /announcements': { querystring: { cursor: announcement.id } },
    'POST /announcements': { body: { body: 'We open at ten' } },
    'GET /announcements/:id': { params: { id: announcement.id } },
    'DELETE /announcements/:id': { params: { id: announcement.id } },
    'POST /announcements/:id/read': { params: { id: announcement.id } },
  };
}

function timeCalls({ employee, shift, leave, approved }: BusyWorkspace): Record<string, Call> {
  const memberId = employee.id;
  const cell = { memberId, date: '2027-03-09' };
  const correction = {
    clockIn: at('2027-03-04 09:00'),
    clockOut: at('2027-03-04 17:00'),
    breaks: [{ start: at('2027-03-04 12:00'), end: at('2027-03-04 12:30') }],
    reason: 'Forgot to tap',
  };
  return {
    'POST /shifts': { body: { ...correction, memberId } },
    'GET /shifts/:id': { params: { id: shift.id } },
    'PATCH /shifts/:id': { params: { id: shift.id }, body: correction },
    'POST /shifts/:id/confirm': { params: { id: shift.id } },
    'POST /shifts/:id/void': { params: { id: shift.id }, body: { reason: 'A stray tap' } },
    'GET /timesheet': { querystring: { ...MARCH, memberId } },
    'GET /reports/time': { querystring: { ...MARCH, memberId } },
    'GET /leave': { querystring: { memberId, cursor: leave.id } },
    'POST /leave': { body: { type: 'sick', from: '2027-04-01', to: '2027-04-02', memberId } },
    'POST /leave/:id/approve': { params: { id: leave.id } },
    'POST /leave/:id/decline': { params: { id: leave.id }, body: { reason: 'A busy week' } },
    'POST /leave/:id/take-back': { params: { id: approved.id }, body: { reason: 'A mistake' } },
    'POST /leave/:id/cancel': { params: { id: leave.id } },
    'GET /schedule': { querystring: { week: '2027-03-08' } },
    'PUT /schedule/:memberId/:date': { params: cell, body: { start: '10:00', end: '18:00' } },
    'DELETE /schedule/:memberId/:date': { params: cell },
    'POST /schedule/day-off': { body: { date: '2027-03-09' } },
    'POST /schedule/copy-last-week': { body: { week: '2027-03-15' } },
  };
}

/**
 * A well-formed call of a route, with every id that it takes pointing at the workspace's own rows.
 * A route that takes an id or requires input fails its tests until it has an example here.
 */
export function exampleCall(routeName: string, workspace: BusyWorkspace): Call {
  const areas = [accountCalls, taskCalls, messageCalls, timeCalls];
  return areas.map((callsOf) => callsOf(workspace)[routeName]).find(Boolean) ?? {};
}
