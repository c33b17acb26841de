import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useT } from '../../hooks/useStore';
import { shareText } from '../../services/device/shareText';
import { showFailure } from '../../services/notices';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { ScanButton } from './ScanButton';

/** The three ways to open one link in Telegram. */
export function TelegramLinkCard({
  url,
  botUsername,
}: {
  url: string;
  botUsername: string;
}): ReactNode {
  const t = useT();
  return (
    <>
      <Card style={styles.card}>
        <View accessible role="img" aria-label={t('telegram.qrCode')}>
          <QRCode value={url} size={216} quietZone={12} />
        </View>
        <Text centred>{t('telegram.steps')}</Text>
      </Card>
      <Button label={t('telegram.thisPhone')} icon={Send} onPress={() => Linking.openURL(url)} />
      <Button
        label={t('telegram.shareLink')}
        icon={Share2}
        look="soft"
        onPress={() => shareText(t, url).catch(showFailure)}
      />
      <ScanButton botUsername={botUsername} />
    </>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
