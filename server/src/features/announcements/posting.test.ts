import { openCafe, openRival, pushesTo, TelegramChat } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const NEWS = 'We open at 10:00 on Sunday.';
const announce = (person, body = NEWS, headers?) =>
  person.post('/announcements', { body }, headers);

test('everyone but the author is told once', async () => {
  const { owner, deniz, ece, clock } = await openCafe({ withPush: true });

  await announce(owner);
  await clock.runDueWork();

  const told = [{ title: 'Kadıköy Branch: announcement from Ayşe Yılmaz', body: NEWS }];
  expect(await deniz.inbox('announcement')).toMatchObject(told);
  expect(await pushesTo(ece)).toMatchObject(told);
  expect(await owner.inbox()).toEqual([]);
});

test('a Turkish workspace is told in Turkish', async () => {
  const { owner, deniz } = await openCafe({ language: 'tr' });

  await announce(owner);

  expect(await deniz.inbox()).toMatchObject([
    { title: 'Kadıköy Branch: Ayşe Yılmaz bir duyuru paylaştı' },
  ]);
});

test('the longest announcement reaches Telegram whole and as typed', async () => {
  const { owner, deniz, clock } = await openCafe();
  const chat = await TelegramChat.linkedTo(deniz);
  const body = '<b>Dikkat</b> *%{name}* & İıŞş\n\n'.padEnd(2000, 'ğ');

  await announce(owner, body);
  await clock.runDueWork();

  expect((await chat.lastMessage()).text).toContain(body);
});

test.each([
  ['blank', ' \n ', 'Fill this in.'],
  ['too long', 'a'.repeat(2001), 'Use at most 2000 characters.'],
])('text that is %s is refused by its field', async (_name, body, message) => {
  const { owner } = await openCafe();

  await expect(announce(owner, body)).rejects.toMatchObject({
    status: 400,
    fields: { body: message },
  });
});

test('sending again after a lost reply announces it once', async () => {
  const { owner, deniz } = await openCafe();
  const send = () => announce(owner, NEWS, { 'idempotency-key': 'sunday' });

  const [first, second] = await Promise.all([send(), send()]);

  expect(second).toEqual(first);
  expect(await deniz.inbox()).toHaveLength(1);
});

test('an owner with no staff yet can announce', async () => {
  await openCafe();

  expect(await announce(await openRival())).toMatchObject({ readCount: 0, audienceCount: 0 });
});

test('an employee cannot announce', async () => {
  const { deniz } = await openCafe();

  await expect(announce(deniz)).rejects.toMatchObject({ status: 403 });
});

test('the list comes in pages, newest first', async () => {
  const { owner, deniz } = await openCafe();
  const bodies = Array.from({ length: 23 }, (_, index) => `News ${index}`);
  for (const body of bodies) await announce(owner, body);

  expect((await deniz.get('/announcements')).items).toHaveLength(20);
  expect((await deniz.list('/announcements')).map(({ body }) => body)).toEqual(bodies.reverse());
});

test('another business can neither see nor mark an announcement', async () => {
  const { owner } = await openCafe();
  const { id } = await announce(owner);
  const rival = await openRival();

  expect(await rival.list('/announcements')).toEqual([]);
  await expect(rival.get(`/announcements/${id}`)).rejects.toMatchObject({ status: 404 });
  await expect(rival.post(`/announcements/${id}/read`)).rejects.toMatchObject({ status: 404 });
});

test('another workspace’s announcement means nothing as a cursor', async () => {
  const { owner } = await openCafe();
  await owner.post('/announcements', { body: 'Ours' });
  const theirs = await (await openRival()).post('/announcements', { body: 'Theirs' });

  const page = await owner.get(`/announcements?cursor=${theirs.id}`);

  expect(page.items).toEqual([]);
});
