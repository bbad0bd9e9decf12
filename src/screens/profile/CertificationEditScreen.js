import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, QueryView, Screen } from '../../components';
import { useAccount } from '../../queries/accountQueries';
import { useUserProfile } from '../../queries/userQueries';
import { CertificationForm } from './components/CertificationForm';

const MISSING_RECORD_QUERY = { error: { status: 404 } };

export function CertificationEditScreen({ route }) {
  const { t } = useTranslation('profile');
  const { certificationId, code } = route.params;
  const query = useUserProfile(useAccount().id);
  const certifications = query.data?.certifications ?? [];

  // Kept in state, so that the form stays on screen while it closes after a deletion.
  const [certification, setCertification] = useState();
  const cachedCertification = certifications.find(({ id }) => id === certificationId);
  if (cachedCertification && !certification) setCertification(cachedCertification);

  if (certificationId && !certification) {
    return (
      <Screen title={t('certification.editTitle')} query={query}>
        <QueryView query={query}>{() => <ErrorState query={MISSING_RECORD_QUERY} />}</QueryView>
      </Screen>
    );
  }
  return (
    <CertificationForm
      certification={certification}
      initialName={code}
      heldCertifications={certifications}
    />
  );
}
