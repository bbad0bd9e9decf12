import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, Section } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { countPeople, PositionsField } from '../../opportunities/components/PositionsField';
import { formatPositions } from '../positions';
import { ResourceChips } from './ResourceChips';

/** Chooses a crew or a template, and edits its counts. */
export function ResourceSection({ resources, resource, onChange }) {
  const { t } = useTranslation('callouts');
  const [isEditing, setIsEditing] = useState(false);
  const { positions } = resource;
  const isEmpty = positions.length === 0;
  const editAction = {
    label: isEditing ? t('actions.done') : t('resource.editCounts'),
    onPress: () => setIsEditing(!isEditing),
  };

  return (
    <Section
      icon="people-outline"
      title={t('resource.title')}
      action={isEmpty ? undefined : editAction}
    >
      <ResourceChips resources={resources} selectedId={resource.id} onSelect={onChange} />
      {isEditing ? (
        <PositionsField
          label={t('resource.positions')}
          hasPay
          value={positions}
          error={isEmpty ? t('resource.required') : undefined}
          onChange={(newPositions) => onChange({ ...resource, positions: newPositions })}
        />
      ) : (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="people" tone="brand" />}
            title={joinDetails(resource.name, t('people', { count: countPeople(positions) }))}
            subtitle={formatPositions(positions)}
          />
        </RowGroup>
      )}
    </Section>
  );
}
