import { useNavigation } from '@react-navigation/native';
import { groupBy } from '@tikir/core/collections';
import type { ReactNode } from 'react';
import { Loaded } from '../../components/common/Loaded';
import { MenuGroup } from '../../components/common/MenuGroup';
import { MenuRow } from '../../components/common/MenuRow';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/frames/Screen';
import { pictureOf } from '../../components/library/pictures';
import { useAppSelector, useT } from '../../hooks/useStore';
import { useTemplatesQuery } from '../../store/api/library';
import { selectLanguage } from '../../store/state/selectors';

export function LibraryScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Loaded query={useTemplatesQuery(useAppSelector(selectLanguage))}>
      {({ items }) => (
        <Screen>
          <Text variant="quiet">{t('library.help')}</Text>
          <MenuGroup>
            {[...groupBy(items, (template) => template.businessType)].map(
              ([businessType, lists]) => (
                <MenuRow
                  key={businessType}
                  {...pictureOf(businessType)}
                  title={lists[0].businessTypeName}
                  help={lists.map(({ name }) => name).join(' · ')}
                  onPress={() => navigation.navigate('Templates', { businessType })}
                />
              ),
            )}
          </MenuGroup>
        </Screen>
      )}
    </Loaded>
  );
}
