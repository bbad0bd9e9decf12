import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconText } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useDeleteVerification, useVerifyCertification } from '../../../queries/readinessQueries';
import { toDateString } from '../../../utils/dates';
import { useFileActions } from '../../media/hooks/useFileActions';
import { CertificationRow } from '../../profile/components/CertificationRow';

function VerificationLine({ verification: { verifiedBy, verifiedAt } }) {
  const { t } = useTranslation('readiness');
  const { formatDate } = useFormat();
  const name = verifiedBy?.displayName;
  return (
    <IconText icon="checkmark-circle" color="success">
      {t(name ? 'verification.verifiedBy' : 'verification.verifiedOn', {
        name,
        date: formatDate(toDateString(verifiedAt)),
      })}
    </IconText>
  );
}

/** A member's certification. One with a card can be verified only after the card was opened. */
export function MemberCertification({ companyId, certification }) {
  const { t } = useTranslation('readiness');
  const { formatCertification } = useFormat();
  const { openFile } = useFileActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [openedFileKey, setOpenedFileKey] = useState(null);
  const verify = useVerifyCertification(companyId, { successMessage: t('verification.saved') });
  const removal = useDeleteVerification(companyId, { successMessage: t('verification.removed') });

  const { id, code, name, fileKey, mimeType } = certification;
  const title = formatCertification(code ?? name);
  const verification = certification.verifications.find((entry) => entry.companyId === companyId);
  const canVerify = !verification && (!fileKey || fileKey === openedFileKey);

  async function openCard() {
    const isShown = await openFile({ fileKey, mimeType, fileName: title });
    if (isShown) setOpenedFileKey(fileKey);
  }

  const actions = [
    fileKey && {
      icon: 'document-text-outline',
      label: t('verification.openCard'),
      description: verification || canVerify ? undefined : t('verification.openCardHint'),
      onPress: openCard,
    },
    canVerify && {
      icon: 'checkmark-circle-outline',
      label: t('verification.markVerified'),
      description: fileKey ? undefined : t('verification.noCardHint'),
      onPress: () => verify.mutate(id),
    },
    verification && {
      icon: 'close-circle-outline',
      label: t('verification.remove'),
      isDestructive: true,
      onPress: () => removal.mutate(id),
    },
  ];

  return (
    <>
      {/* The line below names the admin, which replaces the row's own line with the company. */}
      <CertificationRow
        certification={{ ...certification, verifications: [] }}
        onPress={() => setIsSheetOpen(true)}
      >
        {verification ? <VerificationLine verification={verification} /> : null}
        {canVerify && fileKey ? (
          <IconText icon="checkmark-circle-outline" color="accent" variant="label">
            {t('verification.tapToVerify')}
          </IconText>
        ) : null}
      </CertificationRow>
      {isSheetOpen ? (
        <ActionSheet title={title} actions={actions} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </>
  );
}
