import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryPlaceholder, Screen, ScrollBody } from '../../components';
import { useCrew } from '../../queries/crewQueries';
import { CrewForm } from './components/CrewForm';

export function CrewEditScreen({ route }) {
  const { companyId, crewId } = route.params;
  const { t } = useTranslation('callouts');
  const query = useCrew(crewId);
  const crew = getVisibleData(query);

  if (crewId && !crew) {
    return (
      <Screen title={t('crews.edit')}>
        <ScrollBody>
          <QueryPlaceholder query={query} skeleton="detail" />
        </ScrollBody>
      </Screen>
    );
  }
  return <CrewForm companyId={companyId} crew={crew} />;
}
