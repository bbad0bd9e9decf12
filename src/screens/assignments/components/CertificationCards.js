import { useTranslation } from 'react-i18next';
import { IconText } from '../../../components';
import { useFileActions } from '../../media/hooks/useFileActions';
import { sortCertifications } from '../../profile/certificationDisplay';
import { CertificationRow } from '../../profile/components/CertificationRow';
import { getCardFile } from '../getCardFile';
import { CollapsibleSection } from './CollapsibleSection';

const compareByAttachedCard = (first, second) => Number(!first.fileKey) - Number(!second.fileKey);

export function CertificationCards({ certifications }) {
  const { t } = useTranslation('assignments');
  const { openFile } = useFileActions();

  function renderCertification(certification) {
    const { id, fileKey } = certification;
    const openCard = () => openFile(getCardFile(certification));
    return (
      <CertificationRow
        key={id}
        certification={certification}
        onPress={fileKey ? openCard : undefined}
      />
    );
  }

  return (
    <CollapsibleSection
      icon="ribbon-outline"
      title={t('assignment.cards')}
      items={sortCertifications(certifications).sort(compareByAttachedCard)}
      renderItem={renderCertification}
      collapsedCount={3}
      footer={
        <IconText icon="cloud-offline-outline" color="muted">
          {t('assignment.cardsNote')}
        </IconText>
      }
    />
  );
}
