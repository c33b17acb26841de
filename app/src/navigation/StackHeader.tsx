import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { Text } from '../components/common/Text';
import { useT } from '../hooks/useStore';
import { LARGEST_HEADER_TEXT } from '../theme/themes';
import { HeaderBar } from './HeaderBar';

export function StackHeader({
  back,
  navigation,
  options,
  route,
}: NativeStackHeaderProps): ReactNode {
  const t = useT();
  const [firstScreen = 'Tabs'] = navigation.getState().routeNames;
  // A screen that was opened by its address may have none under it.
  const goBack = back ? navigation.goBack : () => navigation.replace(firstScreen);

  return (
    <HeaderBar>
      {route.name !== firstScreen && (
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />
      )}
      <Text
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={LARGEST_HEADER_TEXT}
        style={[styles.title, !back && styles.alone]}
      >
        {options.title}
      </Text>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ title: { fontSize: 20 }, alone: { marginLeft: 12 } });
