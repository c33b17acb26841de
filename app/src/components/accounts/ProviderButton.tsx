import appleLogo from '@iconify/icons-logos/apple';
import googleLogo from '@iconify/icons-logos/google-icon';
import type { Provider } from '@tikir/core/contract/accounts';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useT } from '../../hooks/useStore';
import { RADIUS } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const HEIGHT = 52;
const LOGO_SIZE = 20;

// Each provider prescribes its button's colours, so they are not the theme's.
const LOOKS = {
  google: {
    logo: googleLogo,
    light: { backgroundColor: '#FFFFFF', borderColor: '#747775', color: '#1F1F1F' },
    dark: { backgroundColor: '#131314', borderColor: '#8E918F', color: '#E3E3E3' },
  },
  apple: {
    logo: appleLogo,
    light: { backgroundColor: '#FFFFFF', borderColor: '#000000', color: '#000000' },
    dark: { backgroundColor: '#FFFFFF', borderColor: '#FFFFFF', color: '#000000' },
  },
};

function DrawnFace({ provider }: { provider: Provider }): ReactNode {
  const t = useT();
  const { logo, light, dark } = LOOKS[provider];
  const { color, ...box } = useTheme().dark ? dark : light;
  const xml = `<svg viewBox="0 0 ${logo.width} ${logo.height}">${logo.body}</svg>`;
  return (
    <Row style={[styles.drawn, box]}>
      <SvgXml xml={xml} width={LOGO_SIZE} height={LOGO_SIZE} />
      <Text variant="row" style={{ color }}>
        {t(`accounts.${provider}`)}
      </Text>
    </Row>
  );
}

function SystemAppleFace(): ReactNode {
  const { WHITE, WHITE_OUTLINE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useTheme().dark ? WHITE : WHITE_OUTLINE}
      cornerRadius={RADIUS.card}
      // The `Touchable` around it takes the tap.
      onPress={() => {}}
      style={styles.system}
    />
  );
}

interface Props {
  provider: Provider;
  disabled: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, ...press }: Props): ReactNode {
  const t = useT();
  const isSystemButton = provider === 'apple' && Platform.OS === 'ios';
  return (
    <Touchable aria-label={t(`accounts.${provider}`)} {...press}>
      <View style={styles.face}>
        {isSystemButton ? <SystemAppleFace /> : <DrawnFace provider={provider} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: { pointerEvents: 'none' },
  system: { height: HEIGHT },
  drawn: {
    justifyContent: 'center',
    minHeight: HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
