import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { Text } from '../components/common/Text';
import { useT } from '../hooks/useStore';
import { LARGEST_HEADER_TEXT } from '../theme/themes';
import { HeaderBar } from './HeaderBar';

export function StackHeader({ back, navigation, options }: NativeStackHeaderProps): ReactNode {
  const t = useT();
  return (
    <HeaderBar>
      {back && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigation.goBack} />}
      <Text
        variant="title"
        maxFontSizeMultiplier={LARGEST_HEADER_TEXT}
        style={[styles.title, !back && styles.alone]}
      >
        {options.title}
      </Text>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ title: { fontSize: 20 }, alone: { marginLeft: 12 } });
