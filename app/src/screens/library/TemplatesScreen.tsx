import { useState, type ReactNode } from 'react';
import { Gone } from '../../components/common/Gone';
import { IconTile } from '../../components/common/IconTile';
import { Row } from '../../components/common/Layout';
import { Loaded } from '../../components/common/Loaded';
import { Text } from '../../components/common/Text';
import { ChoiceChips } from '../../components/fields/ChoiceField';
import { Screen } from '../../components/frames/Screen';
import { pictureOf } from '../../components/library/pictures';
import { TemplateActions } from '../../components/library/TemplateActions';
import { TemplatePreview } from '../../components/library/TemplatePreview';
import { useAppSelector, useT } from '../../hooks/useStore';
import { useTemplatesQuery } from '../../store/api/library';
import { selectLanguage } from '../../store/state/selectors';

/** A business type's lists, previewed one at a time. */
export function TemplatesScreen({ businessType }: { businessType: string }): ReactNode {
  const t = useT();
  const [chosenId, setChosenId] = useState<string>();
  return (
    <Loaded query={useTemplatesQuery(useAppSelector(selectLanguage))}>
      {({ items }) => {
        const templates = items.filter((template) => template.businessType === businessType);
        const chosen = templates.find(({ id }) => id === chosenId) ?? templates[0];
        if (!chosen) return <Gone />;
        return (
          <Screen footer={<TemplateActions key={chosen.id} template={chosen} />}>
            <Row>
              <IconTile {...pictureOf(businessType)} />
              <Text variant="section">{chosen.businessTypeName}</Text>
            </Row>
            <ChoiceChips
              label={t('library.lists')}
              options={templates.map(({ id, name }) => ({ value: id, label: name }))}
              value={chosen.id}
              onChange={setChosenId}
            />
            <TemplatePreview template={chosen} />
          </Screen>
        );
      }}
    </Loaded>
  );
}
