import { expect, test } from 'vitest';
import { hashPassword, passwordMatches } from './passwords';

test('a release hashes a password with Argon2id, 19 MiB and two passes', async () => {
  const passwordHash = await hashPassword('tikir-tikir');

  expect(passwordHash).toContain('$argon2id$v=19$m=19456,t=2,');
  expect(await passwordMatches(passwordHash, 'tikir-tikir')).toBe(true);
});
