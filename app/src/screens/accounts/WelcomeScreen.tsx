import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { LanguageChips } from '../../components/accounts/LanguageChips';
import { OwnerSignIn } from '../../components/accounts/OwnerSignIn';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { Mark } from '../../components/common/Mark';
import { Text } from '../../components/common/Text';
import { useOpenPrivacyPolicy } from '../../hooks/useOpenPrivacyPolicy';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { useWordsFor } from '../../hooks/useWordsFor';
import { languageChosen } from '../../store/state/phone';
import { selectLanguage } from '../../store/state/selectors';
import { GUTTER } from '../../theme/themes';

export function WelcomeScreen(): ReactNode {
  const t = useT();
  const forClients = useWordsFor({ forClients: true });
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const endedBecause = useAppSelector(({ session }) => session.endedBecause);
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return (
    <SafeAreaView style={styles.fill}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column style={styles.language}>
          <LanguageChips value={language} onChange={(chosen) => dispatch(languageChosen(chosen))} />
        </Column>
        <Column style={styles.name}>
          <Mark size={88} />
          <Text variant="title" style={styles.title}>
            {t('common.appName')}
          </Text>
          <Text tone="neutral" centred>
            {t('accounts.tagline')}
          </Text>
        </Column>
        <Banner tone="warning" text={endedBecause} />
        <Column>
          <Text variant="quiet" centred>
            {t('accounts.forStaff')}
          </Text>
          <Button
            label={t('accounts.staffSignIn')}
            icon={UserRound}
            onPress={() => navigation.navigate('StaffSignIn')}
          />
          <Button
            label={forClients('accounts.staffSignIn')}
            icon={HeartHandshake}
            look="soft"
            onPress={() => navigation.navigate('StaffSignIn', { for: 'clients' })}
          />
        </Column>
        <OwnerSignIn />
        {openPrivacyPolicy && (
          <Button look="plain" label={t('device.privacyPolicy')} onPress={openPrivacyPolicy} />
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: 24,
    padding: GUTTER,
    paddingBottom: 32,
  },
  language: { alignItems: 'flex-end' },
  name: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  title: { fontSize: 32 },
});
