import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, getVisibleData, QueryList, Screen } from '../../components';
import { SCREENS } from '../../constants/screens';
import { useCachedCrewSummary, useCrew } from '../../queries/crewQueries';
import { buildSection } from '../../utils/buildSection';
import { CrewCard } from './components/CrewCard';
import { CrewDatesChip } from './components/CrewDatesChip';
import { CrewMemberRow } from './components/CrewMemberRow';

/** Those who cannot go come first, because they explain a shortage. */
function groupMembers({ members, positions }, t) {
  const buildGroup = (id, icon, rows) =>
    buildSection(id, { icon, title: t(`crews.${id}`, { count: rows.length }) }, rows);
  const goingMembers = positions.flatMap(({ code }) =>
    members.filter(({ positionCode }) => positionCode === code),
  );
  const spareMembers = members.filter(({ eligible, positionCode }) => eligible && !positionCode);
  const ineligibleMembers = members.filter(({ eligible }) => !eligible);

  return [
    ...buildGroup('cannotGo', 'remove-circle-outline', ineligibleMembers),
    ...buildGroup('going', 'checkmark-done', goingMembers),
    ...buildGroup('spare', 'people-outline', spareMembers),
  ];
}

export function CrewScreen({ navigation, route }) {
  const { crewId } = route.params;
  const { t } = useTranslation('callouts');
  const [dates, setDates] = useState(route.params.dates);
  const query = useCrew(crewId, dates);
  const cachedSummary = useCachedCrewSummary(crewId, dates);
  const crew = getVisibleData({ error: query.error, data: query.data ?? cachedSummary });
  const openScreen = (name) => navigation.navigate(name, { companyId: crew.companyId, crewId });
  const editCrew = () => openScreen(SCREENS.CREW_EDIT);

  return (
    <Screen
      title={t('crews.title')}
      query={query}
      actions={[crew && { icon: 'create-outline', label: t('crews.edit'), onPress: editCrew }]}
      footer={
        crew ? (
          <Button
            icon="flash"
            label={t('crews.callOut', { name: crew.name })}
            onPress={() => openScreen(SCREENS.NEW_CALLOUT)}
          />
        ) : null
      }
    >
      <QueryList
        query={query}
        items={query.data && groupMembers(query.data, t)}
        keyExtractor={({ userId }) => userId}
        renderItem={(member) => <CrewMemberRow member={member} />}
        header={
          <>
            {crew || dates ? <CrewDatesChip value={dates} onChange={setDates} /> : null}
            {crew ? <CrewCard crew={crew} /> : null}
          </>
        }
        empty={
          <EmptyState
            isCompact
            icon="person-add"
            title={t('crews.noMembersTitle')}
            message={t('crews.noMembersMessage')}
            actions={[{ label: t('crews.addMembers'), variant: 'secondary', onPress: editCrew }]}
          />
        }
      />
    </Screen>
  );
}
