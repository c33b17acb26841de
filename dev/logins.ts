/** The identity tokens that the stand-in accepts, and whose they are. */
export const OWNERS = new Map([
  ['dev-owner-1', 'Ayşe Yılmaz'],
  ['dev-owner-2', 'Burak Demir'],
  ['dev-owner-3', 'Selin Aydın'],
]);

/** Who the dev app's buttons sign in as: the demo café's owner, and a new owner with nothing yet. */
export const PROVIDER_TOKENS = { google: 'dev-owner-1', apple: 'dev-owner-2' };

export const STAFF_PASSWORD = 'tikir-tikir';

export const STAFF = {
  deniz: { displayName: 'Deniz Kaya', username: 'deniz.k' },
  ece: { displayName: 'Ece Şahin', username: 'ece.s' },
  mert: { displayName: 'Mert Işık', username: 'mert.i' },
  zeynep: { displayName: 'Zeynep Öztürk', username: 'zeynep.o' },
};
