import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryList } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useCrews } from '../../../queries/crewQueries';
import { SegmentScreen } from '../../rosters/components/SegmentScreen';
import { CrewCard } from './CrewCard';
import { CrewDatesChip } from './CrewDatesChip';
import { NewCalloutButton } from './NewCalloutButton';

export function CrewsSegment(segmentProps) {
  const { t } = useTranslation('callouts');
  const navigation = useNavigation();
  const companyId = segmentProps.company.id;
  const [dates, setDates] = useState();
  const query = useCrews(companyId, dates);
  const isEmpty = query.data?.items.length === 0;
  const newCrewAction = {
    icon: 'add',
    label: t('crews.new'),
    onPress: () => navigation.navigate(SCREENS.CREW_EDIT, { companyId }),
  };

  return (
    <SegmentScreen
      {...segmentProps}
      query={query}
      action={!isEmpty && query.data && newCrewAction}
      footer={isEmpty ? <Button {...newCrewAction} /> : <NewCalloutButton companyId={companyId} />}
    >
      <QueryList
        query={query}
        layout="cards"
        header={isEmpty ? null : <CrewDatesChip value={dates} onChange={setDates} />}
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
          />
        }
      />
    </SegmentScreen>
  );
}
