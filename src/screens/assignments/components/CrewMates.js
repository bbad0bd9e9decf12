import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { CollapsibleSection } from './CollapsibleSection';

export function CrewMates({ crewMates }) {
  const { t } = useTranslation('assignments');
  const { formatCertification } = useFormat();

  const renderCrewMate = ({ user, positionCode }) => (
    <ListRow
      key={user.id}
      leading={<Avatar user={user} size={40} />}
      title={user.displayName || t('unnamed')}
      subtitle={positionCode && formatCertification(positionCode)}
    />
  );

  return (
    <CollapsibleSection
      icon="people-outline"
      title={t('assignment.crewMates', { count: crewMates.length })}
      items={crewMates}
      renderItem={renderCrewMate}
      collapsedCount={4}
    />
  );
}
