import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/frames/Screen';
import { TelegramLinkCard } from '../../components/reminders/TelegramLinkCard';
import { useLive } from '../../hooks/useLive';
import { useAppSelector, useT } from '../../hooks/useStore';
import { showFailure } from '../../services/notices';
import {
  useCreateTelegramLinkMutation,
  useTelegramStatusQuery,
  useUnlinkTelegramMutation,
} from '../../store/api/telegram';

const WATCH_MS = 2000;
const TONES = {
  unavailable: 'neutral',
  unlinked: 'primary',
  linked: 'success',
  blocked: 'warning',
} as const;

export function TelegramScreen(): ReactNode {
  const t = useT();
  const now = useAppSelector(({ session }) => session.minute);
  const query = useTelegramStatusQuery(undefined, useLive(WATCH_MS));
  const [createLink, created] = useCreateTelegramLinkMutation();
  const [unlink, unlinking] = useUnlinkTelegramMutation();
  const link = created.data && created.data.expiresAt > now ? created.data : null;

  return (
    <Screen>
      <Loaded query={query}>
        {({ state, botUsername }) => {
          if (link && botUsername && state !== 'linked')
            return <TelegramLinkCard url={link.url} botUsername={botUsername} />;
          return (
            <EmptyState
              icon={state === 'linked' ? CircleCheck : Send}
              tone={TONES[state]}
              title={t(`telegram.${state}`)}
              help={t(`telegram.${state}Help`)}
            >
              {(state === 'unlinked' || state === 'blocked') && (
                <Button
                  label={t('telegram.add')}
                  busy={created.isLoading}
                  onPress={() => createLink().unwrap().catch(showFailure)}
                />
              )}
              {state === 'linked' && (
                <Button
                  label={t('telegram.unlink')}
                  look="soft"
                  tone="danger"
                  busy={unlinking.isLoading}
                  onPress={() => unlink().unwrap().then(created.reset, showFailure)}
                />
              )}
            </EmptyState>
          );
        }}
      </Loaded>
    </Screen>
  );
}
