import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { workPages } from './workPages';

const NARROWEST = 124;

export function Shortcuts(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const pages = workPages(useWorkspace());
  const { fontScale } = useWindowDimensions();
  return (
    <Section title={t('home.shortcuts')}>
      <Row wrap style={styles.grid}>
        {pages.map(({ route, icon, tone, title }) => (
          <Card
            key={route}
            tone={tone}
            onPress={() => navigation.navigate(route)}
            style={[styles.shortcut, { minWidth: NARROWEST * fontScale }]}
          >
            <Icon of={icon} tone={tone} size={24} />
            <Text variant="label">{t(title)}</Text>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  shortcut: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: 12 },
});
