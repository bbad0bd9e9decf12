import { useTranslation } from 'react-i18next';
import {
  Card,
  getVisibleData,
  IconText,
  QueryPlaceholder,
  RowGroup,
  Section,
  Text,
} from '../../../components';
import { useUserProfile } from '../../../queries/userQueries';
import { MemberCertification } from './MemberCertification';

function CertificationList({ companyId, certifications }) {
  const { t } = useTranslation('readiness');
  if (certifications.length === 0) {
    return (
      <Card>
        <Text color="secondary">{t('verification.empty')}</Text>
      </Card>
    );
  }
  return (
    <>
      <RowGroup>
        {certifications.map((certification) => (
          <MemberCertification
            key={certification.id}
            companyId={companyId}
            certification={certification}
          />
        ))}
      </RowGroup>
      <IconText icon="information-circle-outline">{t('verification.hint')}</IconText>
    </>
  );
}

/** An active member's certifications, where an admin opens and verifies them. */
export function MemberCertifications({ companyId, userId }) {
  const { t } = useTranslation('readiness');
  const query = useUserProfile(userId);
  const profile = getVisibleData(query);

  return (
    <Section icon="ribbon-outline" title={t('verification.section')}>
      {profile ? (
        <CertificationList companyId={companyId} certifications={profile.certifications} />
      ) : (
        <QueryPlaceholder query={query} skeleton="rows" />
      )}
    </Section>
  );
}
