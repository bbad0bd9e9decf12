import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { formatDistinctCode, getCertificationIcon } from '../certificationDisplay';
import { ExpiryBadge } from './ExpiryBadge';

/** A row of a RowGroup. `action` is a separate control at its end; `children` follow the text. */
export function CertificationRow({ certification, onPress, action, children }) {
  const { t } = useTranslation('profile');
  const format = useFormat();
  const { name, code, isTrainee, expiresOn, fileKey, verifications = [] } = certification;
  const title = code ? format.formatCertification(code) : name;
  const companyNames = verifications.map(({ company }) => company.name).join(', ');

  return (
    <ListRow
      leading={<IconTile icon={getCertificationIcon(code)} />}
      title={code && isTrainee ? t('certification.traineeTitle', { title }) : title}
      subtitle={joinDetails(
        code && formatDistinctCode(format, code),
        expiresOn ? format.formatDate(expiresOn) : t('expiry.none'),
        fileKey && t('certification.cardAttached'),
      )}
      badge={<ExpiryBadge expiresOn={expiresOn} />}
      action={action}
      onPress={onPress}
    >
      {companyNames ? (
        <Text variant="secondary" color="success">
          {t('certification.verifiedBy', { companyNames })}
        </Text>
      ) : null}
      {children}
    </ListRow>
  );
}
