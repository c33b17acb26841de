import { addManager, chooseOwnPassword, openTwoBranches } from '@tikir/dev/testing/accounts';
import { openCafe, Person, serverUrl } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const NEWS = { body: 'We are closed on Sunday' };

const announce = (manager) => manager.post('/announcements', NEWS);
const setActive = (manager, person, active) => manager.patch(`/members/${person.id}`, { active });

test('someone who joins within 7 days gets it as unread, and counts as not having read it', async () => {
  const { owner, clock } = await openCafe({ now: '2027-03-08 08:00' });
  const { id } = await announce(owner);
  await clock.moveTo('2027-03-15 07:58');

  const mert = await addManager(owner);

  expect(await mert.get('/announcements/unread')).toMatchObject({ count: 1, newest: [NEWS] });
  expect(await mert.inbox()).toMatchObject([{ ...NEWS, announcementId: id }]);
  expect(await owner.get(`/announcements/${id}`)).toMatchObject({ readCount: 0, audienceCount: 3 });
});

test('someone who joins later than that does not', async () => {
  const { owner, clock } = await openCafe({ now: '2027-03-08 08:00' });
  await announce(owner);
  await clock.moveTo('2027-03-15 08:02');

  const mert = await addManager(owner);

  expect(await mert.get('/announcements/unread')).toMatchObject({ count: 0 });
});

test('someone who is added from another branch gets it', async () => {
  const { deniz, modaOwner } = await openTwoBranches();
  await announce(modaOwner);
  await chooseOwnPassword(deniz);

  await modaOwner.post('/branches/people', { memberId: deniz.id });

  const modaDeniz = await Person.in(serverUrl(), deniz.token, modaOwner.workspace);
  expect(await modaDeniz.inbox()).toMatchObject([NEWS]);
});

test('someone who is reactivated gets what they missed, and nothing twice', async () => {
  const { owner, deniz } = await openCafe();
  await owner.post('/announcements', { body: 'New aprons' });
  await setActive(owner, deniz, false);
  await announce(owner);

  await setActive(owner, deniz, true);

  expect(await deniz.inbox()).toMatchObject([NEWS, { body: 'New aprons' }]);
});

test('a reactivated author does not get their own', async () => {
  const { owner } = await openCafe();
  const mert = await addManager(owner);
  await announce(mert);
  await setActive(owner, mert, false);

  await setActive(owner, mert, true);

  expect(await mert.inbox()).toEqual([]);
});

test('someone who joins while announcements are being sent gets each once', async () => {
  const { owner } = await openCafe();

  const [mert] = await Promise.all([addManager(owner), announce(owner), announce(owner)]);

  expect(await mert.inbox()).toMatchObject([NEWS, NEWS]);
});
