import { isTelegramLinkOf } from '@tikir/core/contract/telegram';
import { CameraView, useCameraPermissions } from 'expo-camera';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useRef, useState, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useT } from '../../hooks/useStore';
import { RADIUS } from '../../theme/themes';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface Props {
  botUsername: string;
}

function Scanner({ botUsername, onClose }: Props & { onClose: () => void }): ReactNode {
  const t = useT();
  const [permission, askPermission] = useCameraPermissions({ request: true });
  const [sawForeignCode, setSawForeignCode] = useState(false);
  // The camera reports the same code many times a second.
  const hasOpened = useRef(false);

  const read = ({ data }: { data: string }): void => {
    if (!isTelegramLinkOf(botUsername, data)) return setSawForeignCode(true);
    if (hasOpened.current) return;
    hasOpened.current = true;
    onClose();
    void Linking.openURL(data);
  };

  if (permission?.granted) {
    return (
      <>
        <CameraView
          aria-label={t('telegram.camera')}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={read}
          style={styles.camera}
        />
        {sawForeignCode ? (
          <Banner text={t('telegram.notOurCode')} />
        ) : (
          <Text centred>{t('telegram.scanHelp')}</Text>
        )}
      </>
    );
  }
  return (
    <>
      <Text>{t('telegram.cameraNeeded')}</Text>
      {permission?.canAskAgain === false ? (
        <Button
          label={t('reminders.openSettings')}
          onPress={() => Linking.openSettings().then(onClose)}
        />
      ) : (
        <Button label={t('telegram.allowCamera')} onPress={askPermission} />
      )}
    </>
  );
}

/** Reads a link that Tıkır shows on another screen. It opens our bot's links and no others. */
export function ScanButton({ botUsername }: Props): ReactNode {
  const t = useT();
  const [isScanning, setIsScanning] = useState(false);
  const close = (): void => setIsScanning(false);
  return (
    <>
      <Button
        label={t('telegram.scan')}
        icon={ScanLine}
        look="soft"
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <Sheet title={t('telegram.scan')} onClose={close}>
          <Scanner botUsername={botUsername} onClose={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  camera: { aspectRatio: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
