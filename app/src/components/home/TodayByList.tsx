import { useNavigation } from '@react-navigation/native';
import type { DayOverview, ListProgress } from '@tikir/core/contract/summary';
import type { Translate } from '@tikir/core/text/translate';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

function describeProgress(t: Translate, { done, total, late, nextTime }: ListProgress): string {
  if (late > 0) return t('home.lateCount', { count: late });
  return done === 0 && nextTime
    ? t('home.at', { time: nextTime })
    : t('home.doneOf', { done, total });
}

/** Each list's progress. It leads to the tasks themselves. */
export function TodayByList({
  overview: { lists, listCount },
}: {
  overview: DayOverview;
}): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  if (lists.length === 0) return null;

  return (
    <Section
      title={t('common.today')}
      link={{ label: t('home.summary'), onPress: () => navigation.navigate('Summary') }}
    >
      <Card onPress={() => navigation.navigate('Tabs', { screen: 'Tasks' })}>
        {lists.map((progress) => {
          const { list, done, total, late } = progress;
          const name = list ?? t(listCount > 1 ? 'instances.noList' : 'home.tasks');
          return (
            <Column key={name} gap={0}>
              <Row spread>
                <Text variant="label">{name}</Text>
                <Text variant="quiet" tone={late > 0 ? 'danger' : undefined}>
                  {describeProgress(t, progress)}
                </Text>
              </Row>
              <ProgressBar
                label={name}
                done={done}
                total={total}
                tone={done === total ? 'success' : 'primary'}
              />
            </Column>
          );
        })}
        {listCount > lists.length && (
          <Text variant="quiet">{t('messages.andMore', { count: listCount - lists.length })}</Text>
        )}
      </Card>
    </Section>
  );
}
