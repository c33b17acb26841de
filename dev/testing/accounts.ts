import { Client, openCafe, Person, serverUrl, STAFF_PASSWORD } from './cafe';

export const OWN_PASSWORD = 'known-to-me-alone';

/** Signs in, and resolves to a client that holds the token and no workspace. */
async function signIn(path: string, body: object, headers = {}) {
  const { token } = await new Client(serverUrl()).post(path, body, headers);
  return new Client(serverUrl(), { authorization: `Bearer ${token}` });
}

/** As Deniz with the temporary password, unless the details say otherwise. */
export const signInStaff = (details = {}, headers = {}) =>
  signIn('/auth/staff', { username: 'deniz.k', password: STAFF_PASSWORD, ...details }, headers);

export const signInOwner = (provider = 'google', details = {}) =>
  signIn(`/auth/${provider}`, { identityToken: 'dev-owner-1', ...details });

export const chooseOwnPassword = (person: Client) =>
  person.post('/me/password', { currentPassword: STAFF_PASSWORD, newPassword: OWN_PASSWORD });

/** The café, and "Moda Branch", in which the same owner is alone and is called `modaOwner`. */
export async function openTwoBranches(options = {}) {
  const cafe = await openCafe(options);
  return { ...cafe, modaOwner: await Person.newOwner(serverUrl(), { name: 'Moda Branch' }) };
}

/** The two branches, with Deniz working in both. */
export async function shareDeniz(options = {}) {
  const branches = await openTwoBranches(options);
  const { deniz, modaOwner } = branches;
  await chooseOwnPassword(deniz);
  await modaOwner.post('/branches/people', { memberId: deniz.id });
  return { ...branches, modaDeniz: await Person.in(serverUrl(), deniz.token, modaOwner.workspace) };
}

export const addManager = (owner: Person) =>
  owner.addStaff({ displayName: 'Mert', username: 'mert.i', role: 'manager' });
