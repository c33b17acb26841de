import { startBackgroundJobs } from '@tikir/dev/testing/backgroundJobs';
import { cafeWithTask, openRival, TelegramChat } from '@tikir/dev/testing/cafe';
import { holdLock } from '@tikir/dev/testing/holdLock';
import { copyRow, query } from '@tikir/dev/testing/rows';
import { databaseUrl, testServer } from '@tikir/dev/testing/testServer';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../db/database';
import { sweep } from './sweep';

const AT_FIVE = { reminderTime: '17:00' };

beforeEach(async () => {
  await query('select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))');
});

async function cafeAndRival() {
  const cafe = await cafeWithTask(AT_FIVE);
  const rival = await openRival();
  await rival.addTask([rival], AT_FIVE);
  return { ...cafe, rival };
}

test.each([10, 1000])(
  'a quiet minute costs one query and no job for %i branches',
  async (count) => {
    const { workspace, clock } = await cafeWithTask(AT_FIVE);
    await clock.runDueWork();
    await copyRow('workspaces', workspace.id, count - 1, "'code', n");
    const transformResult = vi.fn(async ({ result }) => result);
    const counter = { transformQuery: ({ node }) => node, transformResult };

    await sweep({ ...testServer.services, db: testServer.services.db.withPlugin(counter) });

    expect(transformResult).toHaveBeenCalledOnce();
    expect(await query('select from graphile_worker.jobs')).toEqual([]);
  },
);

test('left to itself, the sweep rings a reminder when its minute comes', async () => {
  const { deniz } = await cafeWithTask(AT_FIVE);

  startBackgroundJobs('2027-03-08T13:59:59Z');

  await expect.poll(() => deniz.inbox('reminder')).toHaveLength(1);
  expect(await deniz.inbox()).toMatchObject([{ createdAt: expect.stringContaining('T14:00') }]);
});

test('a workspace whose job fails delays no other, and is reminded once mended', async () => {
  const { workspace, deniz, rival } = await cafeAndRival();
  await query(`alter table messages add constraint broken check (member_id <> '${deniz.id}')`);

  const jobs = startBackgroundJobs('2027-03-08 17:00');

  await expect.poll(() => rival.inbox('reminder')).toHaveLength(1);
  await expect.poll(() => jobs.logged('job failed')).toMatchObject([{ workspaceId: workspace.id }]);
  await query('alter table messages drop constraint broken');
  jobs.moveTo('2027-03-08 17:01');
  await expect.poll(() => deniz.inbox('reminder')).toHaveLength(1);
});

test('a workspace that stays locked delays no other, and keeps no worker', async () => {
  const { workspace, rival } = await cafeAndRival();
  await holdLock(databaseUrl, 'select from workspaces where id = $1 for update', [workspace.id]);
  const db = openDatabase(databaseUrl, testServer.services.log, { timeouts: { lockMs: 500 } });
  onTestFinished(() => db.destroy());

  const jobs = startBackgroundJobs('2027-03-08 17:00', { db });

  await expect.poll(() => rival.inbox('reminder')).toHaveLength(1);
  await expect.poll(() => jobs.logged('job failed')).toMatchObject([{ workspaceId: workspace.id }]);
});

test('a push gateway that hangs does not hold up Telegram', async () => {
  const { deniz } = await cafeWithTask(AT_FIVE);
  const chat = await TelegramChat.linkedTo(deniz);
  const unanswered = [];
  const send = () => new Promise((answer) => unanswered.push(answer));

  const jobs = startBackgroundJobs('2027-03-08 17:00', { push: { ...testServer.push, send } });

  await expect.poll(() => unanswered).toHaveLength(2);
  await expect.poll(async () => (await chat.lastMessage()).text).toContain('Close the till');
  expect(jobs.logged('push failed')).toEqual([]);
  unanswered.forEach((answer) => answer());
});

test('a webhook that could not be registered is tried again the next minute', async () => {
  const registerWebhook = vi.fn().mockRejectedValueOnce(new Error('Telegram is down'));
  const telegram = { ...testServer.services.telegram, registerWebhook };
  const jobs = startBackgroundJobs('2027-03-08 08:00', { telegram });
  await expect.poll(() => jobs.logged('timed work failed')).toHaveLength(1);

  jobs.moveTo('2027-03-08 08:01');

  await expect.poll(() => registerWebhook).toHaveBeenCalledTimes(2);
});
