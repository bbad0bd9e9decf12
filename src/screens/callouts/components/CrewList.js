import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryList, Row } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useCrews } from '../../../queries/crewQueries';
import { CrewCard } from './CrewCard';
import { CrewDatesChip } from './CrewDatesChip';

/** The company's named crews, below the Rosters tab's `header`. */
export function CrewList({ companyId, header }) {
  const { t } = useTranslation('callouts');
  const navigation = useNavigation();
  const [dates, setDates] = useState();
  const query = useCrews(companyId, dates);
  const newCrewAction = {
    icon: 'add',
    label: t('crews.new'),
    onPress: () => navigation.navigate(SCREENS.CREW_EDIT, { companyId }),
  };

  return (
    <QueryList
      query={query}
      layout="cards"
      header={
        <>
          {header}
          {query.data?.items.length === 0 ? null : (
            <Row justify="space-between" wrap>
              <CrewDatesChip value={dates} onChange={setDates} />
              <Button
                variant="link"
                {...newCrewAction}
                label={t('actions.add')}
                aria-label={t('crews.new')}
              />
            </Row>
          )}
        </>
      }
      renderItem={(crew) => (
        <CrewCard
          crew={crew}
          onPress={() => navigation.navigate(SCREENS.CREW, { crewId: crew.id, dates })}
        />
      )}
      empty={
        <EmptyState
          isCompact
          icon="people"
          title={t('crews.emptyTitle')}
          message={t('crews.emptyMessage')}
          actions={[{ ...newCrewAction, variant: 'secondary' }]}
        />
      }
    />
  );
}
