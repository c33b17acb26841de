import { openCafe, TelegramChat } from '@tikir/dev/testing/cafe';
import { fireEvent, openApp, screen, tap } from '@tikir/dev/testing/phone';
import { Linking, Share } from 'react-native';

jest.mock('expo-camera', () => ({
  CameraView: jest.requireActual('react-native').View,
  useCameraPermissions: () => [{ granted: true }],
}));

async function addingTelegram() {
  const cafe = await openCafe();
  await openApp({ as: cafe.deniz });
  await tap('More');
  await tap('Telegram');
  await tap('Add Telegram account');
  await screen.findByLabelText('QR code of your Telegram link');
  return cafe;
}

async function scan(data) {
  await tap('Scan a QR code');
  fireEvent(screen.getByLabelText('Camera'), 'barcodeScanned', { data });
}

test('after Start is pressed in Telegram, the screen turns to "Linked" by itself', async () => {
  const { deniz } = await addingTelegram();
  await tap('Open Telegram on this phone');

  await new TelegramChat(deniz, 1).open(Linking.openURL.mock.lastCall[0]);

  expect(await screen.findByText('Linked')).toBeOnTheScreen();
});

test('the link can go through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await addingTelegram();

  await tap('Share the link');

  expect(share.mock.lastCall[0].message).toMatch(/^https:\/\/t\.me\/tikir_dev_bot\?start=/);
});

test('the scanner opens our bot’s link', async () => {
  await addingTelegram();

  await scan('https://t.me/tikir_dev_bot?start=abc');

  expect(Linking.openURL).toHaveBeenCalledWith('https://t.me/tikir_dev_bot?start=abc');
});

test('the scanner opens no other link', async () => {
  await addingTelegram();

  await scan('https://t.me/another_bot?start=abc');

  expect(screen.getByText("That isn't a Tıkır code.")).toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a linked account can be unlinked', async () => {
  const { deniz } = await openCafe();
  await TelegramChat.linkedTo(deniz);
  await openApp({ as: deniz });
  await tap('More');
  await tap('Telegram');

  await tap('Unlink');

  expect(await screen.findByText('Not linked')).toBeOnTheScreen();
});
