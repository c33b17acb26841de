import { cafeWithTask } from '@tikir/dev/testing/cafe';
import { phoneOf, run } from '@tikir/dev/testing/headlessApp';
import { expect, test } from 'vitest';
import { sendQueue } from '../queue/sendQueue';

async function tickOffline({ phone, app }, instance) {
  phone.network.set('down');
  await app.act(instance, 'complete');
  await app.dispatch(sendQueue());
  phone.network.set('fine');
}

test('a phone lists its storage only at launch', async () => {
  const { deniz } = await cafeWithTask();
  const { phone, app } = await phoneOf(deniz);

  await app.dispatch(sendQueue());

  expect(phone.storage.timesListed).toBe(1);
});

test('a browser tab sends what another tab stored', async () => {
  const { deniz } = await cafeWithTask();
  const browser = await phoneOf(deniz, { isStorageShared: true });
  const otherTab = await run(browser.phone);
  await tickOffline(browser, await deniz.instance());

  await otherTab.dispatch(sendQueue());

  expect(await deniz.instance()).toMatchObject({ state: 'done' });
});

test('a tick that could not be read at launch is sent once it can be', async () => {
  const { deniz } = await cafeWithTask();
  const { phone, app } = await phoneOf(deniz);
  await tickOffline({ phone, app }, await deniz.instance());
  phone.kill();
  phone.storage.unreadable = new Set(phone.storage.items.keys());
  const nextRun = await run(phone);
  phone.storage.unreadable.clear();

  await nextRun.dispatch(sendQueue());

  expect(await deniz.instance()).toMatchObject({ state: 'done' });
});
