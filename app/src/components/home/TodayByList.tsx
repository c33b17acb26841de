import { useNavigation } from '@react-navigation/native';
import type { DayOverview, ListProgress } from '@tikir/core/contract/summary';
import type { Translate } from '@tikir/core/text/translate';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../hooks/useStore';
import { TOUCH_SIZE } from '../../theme/themes';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function describeProgress(t: Translate, { done, total, late, nextTime }: ListProgress): string {
  if (late > 0) return t('home.lateCount', { count: late });
  return done === 0 && nextTime
    ? t('home.at', { time: nextTime })
    : t('home.doneOf', { done, total });
}

/** Each list's progress, which leads to its tasks. */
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
      <Card style={styles.card}>
        {lists.map((progress) => {
          const { list, done, total, late } = progress;
          const name = list ?? t(listCount > 1 ? 'instances.noList' : 'home.tasks');
          const params = listCount > 1 ? { list: list ?? '' } : {};
          return (
            <Touchable
              key={name}
              style={styles.list}
              onPress={() => navigation.navigate('Tabs', { screen: 'Tasks', params })}
            >
              <Row spread>
                <Text variant="label">{name}</Text>
                <Text variant="quiet" tone={late > 0 ? 'danger' : undefined} style={styles.figure}>
                  {describeProgress(t, progress)}
                </Text>
              </Row>
              <ProgressBar
                label={name}
                done={done}
                total={total}
                tone={done === total ? 'success' : 'primary'}
              />
            </Touchable>
          );
        })}
        {listCount > lists.length && (
          <Text variant="quiet">{t('messages.andMore', { count: listCount - lists.length })}</Text>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 8 },
  figure: { flexShrink: 0 },
  list: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
