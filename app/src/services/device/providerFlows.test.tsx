import { createHash } from 'node:crypto';

const SERVER = 'https://tikir.example';
const SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: `${SERVER}/`,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'google-web',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'google-ios',
  EXPO_PUBLIC_APPLE_SERVICES_ID: 'app.tikir.web',
};
const BLANK_SETTINGS = Object.fromEntries(Object.keys(SETTINGS).map((name) => [name, '']));

const mockGoogle = {
  configure: jest.fn(),
  hasPlayServices: jest.fn(),
  signOut: jest.fn(),
  signIn: jest.fn(),
};
const mockApple = {
  AppleAuthenticationScope: { FULL_NAME: 0 },
  formatFullName: ({ givenName, familyName }) => `${givenName} ${familyName}`,
  signInAsync: jest.fn(),
};
const mockBrowser = { openAuthSessionAsync: jest.fn(), maybeCompleteAuthSession: jest.fn() };
const mockSha256 = (text) => createHash('sha256').update(text).digest('hex');

jest.mock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: mockGoogle }));
jest.mock('expo-apple-authentication', () => mockApple);
jest.mock('expo-web-browser', () => mockBrowser);
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (_algorithm, text) => mockSha256(text),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

/** The flows of a build for that platform, made with those settings. */
function flowsOn(platform, settings = SETTINGS) {
  jest.resetModules();
  Object.assign(process.env, settings);
  if (platform !== 'web') {
    jest.requireActual('react-native').Platform.OS = platform;
    return jest.requireActual('./providerFlows').providerFlows;
  }
  window.isSecureContext = true;
  return jest.requireActual('./providerFlows.web').providerFlows;
}

/** The provider's page answers with these fields, and with the `state` that it was given. */
function pageAnswers(fields) {
  mockBrowser.openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `${returnUrl}#${new URLSearchParams({ state, ...fields })}` };
  });
}

function lastVisit() {
  const [url, returnUrl] = mockBrowser.openAuthSessionAsync.mock.lastCall;
  return { page: url.split('?')[0], returnUrl, ...Object.fromEntries(new URL(url).searchParams) };
}

test.each([
  ['ios', ['apple']],
  ['android', []],
  ['web', []],
])('with no ids set, a build for %s offers %j', (platform, offered) => {
  const flows = flowsOn(platform, BLANK_SETTINGS);

  expect(Object.keys(flows).filter((provider) => flows[provider])).toEqual(offered);
});

describe.each(['ios', 'android'])('Google’s library on %s', (platform) => {
  test('gives its token, having first forgotten the last person', async () => {
    mockGoogle.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'a.b.c' } });

    expect(await flowsOn(platform).google()).toEqual({ identityToken: 'a.b.c' });
    expect(mockGoogle.signOut).toHaveBeenCalled();
  });

  test('gives nothing when the person backs out', async () => {
    mockGoogle.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await flowsOn(platform).google()).toBeNull();
  });
});

describe('Apple’s library on iOS', () => {
  test('gives its token and code, the name, and the nonce that it was asked with', async () => {
    const fullName = { givenName: 'Ayşe', familyName: 'Yılmaz' };
    mockApple.signInAsync.mockResolvedValue({
      identityToken: 'a.b.c',
      authorizationCode: 'single-use',
      fullName,
    });

    const proof = await flowsOn('ios').apple();

    expect(proof).toEqual({
      identityToken: 'a.b.c',
      authorizationCode: 'single-use',
      name: 'Ayşe Yılmaz',
      nonce: expect.any(String),
    });
    expect(mockApple.signInAsync.mock.lastCall[0].nonce).toBe(proof.nonce);
  });

  test('gives nothing when the person backs out', async () => {
    mockApple.signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    expect(await flowsOn('ios').apple()).toBeNull();
  });
});

test('in a browser, Google is asked to offer a choice of account and come back to the app', async () => {
  pageAnswers({ id_token: 'a.b.c' });

  await flowsOn('web').google();

  expect(lastVisit()).toMatchObject({
    page: 'https://accounts.google.com/o/oauth2/v2/auth',
    client_id: 'google-web',
    response_type: 'id_token',
    prompt: 'select_account',
    redirect_uri: `${SERVER}/app/welcome`,
    returnUrl: `${SERVER}/app/welcome`,
  });
});

test.each([
  ['web', `${SERVER}/app/welcome`],
  ['android', 'tikir://signed-in'],
])('on %s, Apple is asked to post its answer to our server', async (platform, returnUrl) => {
  pageAnswers({ id_token: 'a.b.c', name: 'Ayşe Yılmaz' });

  const proof = await flowsOn(platform).apple();

  expect(proof.name).toBe('Ayşe Yılmaz');
  expect(lastVisit()).toMatchObject({
    page: 'https://appleid.apple.com/auth/authorize',
    client_id: 'app.tikir.web',
    response_mode: 'form_post',
    redirect_uri: `${SERVER}/auth/apple/return/${platform}`,
    returnUrl,
  });
});

test('the code from Apple’s page comes with the address that it was sent to', async () => {
  pageAnswers({ id_token: 'a.b.c', code: 'single-use' });

  const proof = await flowsOn('android').apple();

  expect(proof).toMatchObject({
    authorizationCode: 'single-use',
    redirectUri: lastVisit().redirect_uri,
  });
});

describe.each([
  ['google', 'web'],
  ['apple', 'web'],
  ['apple', 'android'],
])('the page of %s on %s', (provider, platform) => {
  const signIn = () => flowsOn(platform)[provider]();

  test('is given only the hash of the secret that goes with its token', async () => {
    pageAnswers({ id_token: 'a.b.c' });

    const { identityToken, nonce } = await signIn();

    expect(identityToken).toBe('a.b.c');
    expect(lastVisit().nonce).toBe(`sha256.${mockSha256(nonce)}`);
  });

  test('gets a new state and nonce each time', async () => {
    pageAnswers({ id_token: 'a.b.c' });
    const flow = flowsOn(platform)[provider];
    await flow();
    const first = lastVisit();

    await flow();

    expect(lastVisit().state).not.toBe(first.state);
    expect(lastVisit().nonce).not.toBe(first.nonce);
  });

  test.each([
    ['another request’s state', { id_token: 'a.b.c', state: 'another' }, 'state_mismatch'],
    ['an error', { error: 'invalid_request' }, 'invalid_request'],
    ['no token', {}, 'no_token'],
  ])('fails when it answers with %s', async (_case, fields, code) => {
    pageAnswers(fields);

    await expect(signIn()).rejects.toMatchObject({ code });
  });

  test('gives nothing when the person declines there', async () => {
    pageAnswers({ error: provider === 'apple' ? 'user_cancelled_authorize' : 'access_denied' });

    expect(await signIn()).toBeNull();
  });

  test('gives nothing when the person closes it', async () => {
    mockBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });

    expect(await signIn()).toBeNull();
  });
});
