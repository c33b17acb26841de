import { emptyServer, openCafe } from '@tikir/dev/testing/cafe';
import { openApp, screen, tap, within } from '@tikir/dev/testing/phone';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { Linking, Platform } from 'react-native';
import { Path } from 'react-native-svg';

test.each(['', 'tikir.example'])(
  'a build whose server is "%s" names the cause',
  async (serverUrl) => {
    await openApp({ serverUrl });

    expect(await screen.findByText('This app has no server address')).toBeOnTheScreen();
  },
);

async function buttonOf(provider) {
  await emptyServer();
  await openApp();
  return within(await screen.findByLabelText(`Continue with ${provider}`));
}

test('Google’s button has the G in its four colours', async () => {
  const button = await buttonOf('Google');

  expect(new Set(button.UNSAFE_getAllByType(Path).map(({ props }) => props.fill)).size).toBe(4);
});

test('Apple’s button is the system’s own on iOS, and has Apple’s logo on Android', async () => {
  const button = await buttonOf('Apple');

  const artwork = Platform.OS === 'ios' ? AppleAuthenticationButton : Path;
  expect(button.UNSAFE_getAllByType(artwork)).toHaveLength(1);
});

const privacyPolicyUrl = 'https://tikir.example/privacy';
beforeEach(() => Linking.openURL.mockResolvedValue(true));

test('Welcome links to the privacy policy', async () => {
  await openApp({ privacyPolicyUrl });

  await tap('Privacy policy');

  expect(Linking.openURL).toHaveBeenCalledWith(privacyPolicyUrl);
});

test('More links to the privacy policy', async () => {
  const { deniz } = await openCafe();
  await openApp({ as: deniz, privacyPolicyUrl });
  await tap('More');

  await tap('Privacy policy');

  expect(Linking.openURL).toHaveBeenCalledWith(privacyPolicyUrl);
});
