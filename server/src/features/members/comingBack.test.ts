import { openCafe, Person, serverUrl, STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

test('someone whose password another branch has reset comes back only once they have replaced it', async () => {
  const { owner, deniz, ece } = await openCafe();
  await deniz.post('/me/password', {
    currentPassword: STAFF_PASSWORD,
    newPassword: 'one of my own',
  });
  const moda = await Person.newOwner(serverUrl(), { name: 'Moda' });
  const { id } = await moda.post('/branches/people', { memberId: deniz.id });
  await moda.patch(`/members/${id}`, { active: false });
  await owner.patch(`/members/${ece.id}`, { role: 'manager' });
  await ece.patch(`/members/${deniz.id}`, { password: 'known to Ece' });

  await expect(moda.patch(`/members/${id}`, { active: true })).rejects.toMatchObject({
    code: 'their_password_first',
  });
});
