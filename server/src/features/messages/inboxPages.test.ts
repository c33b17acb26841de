import { cafeWithTask } from '@tikir/dev/testing/cafe';
import { copyRow, query } from '@tikir/dev/testing/rows';
import { expect, test } from 'vitest';

test('an inbox page ends early when its messages list many tasks, and the next goes on from there', async () => {
  const { deniz, clock } = await cafeWithTask({ reminderTime: '17:00' });
  await clock.moveTo('2027-03-08 17:00');
  const [{ id }] = await deniz.inbox();
  await copyRow('instances', (await deniz.instance()).id, 149, "'period_key', n");
  await deniz.post('/reminders/test');
  await deniz.post('/reminders/test');
  await query(
    'update messages set instance_ids = array(select id from instances where member_id = $1)',
    [deniz.id],
  );

  const first = await deniz.get('/inbox');

  expect(first.items.map(({ instances }) => instances.length)).toEqual([150, 150]);
  expect(await deniz.get(`/inbox?cursor=${first.next}`)).toMatchObject({
    items: [{ id }],
    next: null,
  });
});
