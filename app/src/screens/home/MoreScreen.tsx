import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { AccountSection } from '../../components/accounts/AccountSection';
import { LanguageRow } from '../../components/accounts/LanguageRow';
import { Card } from '../../components/common/Card';
import { MenuGroup } from '../../components/common/MenuGroup';
import { MenuRow } from '../../components/common/MenuRow';
import { Section } from '../../components/common/Section';
import { Screen } from '../../components/frames/Screen';
import { workPages } from '../../components/home/workPages';
import { MemberCaption } from '../../components/members/MemberCaption';
import { AlertsOffBanner } from '../../components/reminders/AlertsOffBanner';
import { TelegramRow } from '../../components/reminders/TelegramRow';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';

export function MoreScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const open = useWorkspace();
  const { member, isManager } = open;
  return (
    <Screen>
      <Card>
        <MemberCaption member={member} />
      </Card>
      <AlertsOffBanner />
      <Section title={t('home.work')}>
        <MenuGroup>
          {workPages(open).map(({ route, icon, tone, title, help }) => (
            <MenuRow
              key={route}
              icon={icon}
              tone={tone}
              title={t(title)}
              help={t(help)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </MenuGroup>
      </Section>
      <Section title={t('home.settings')}>
        <MenuGroup>
          <MenuRow
            icon={Bell}
            title={t('reminders.reminders')}
            help={t('reminders.settingsHelp')}
            onPress={() => navigation.navigate('ReminderSettings')}
          />
          <TelegramRow />
          <LanguageRow />
          {isManager && (
            <MenuRow
              icon={Settings}
              title={t('accounts.workspaceSettings')}
              help={t('accounts.workspaceSettingsHelp')}
              onPress={() => navigation.navigate('WorkspaceSettings')}
            />
          )}
        </MenuGroup>
      </Section>
      <AccountSection>
        {member.username !== null && (
          <MenuRow
            icon={KeyRound}
            title={t('accounts.changePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
      </AccountSection>
    </Screen>
  );
}
