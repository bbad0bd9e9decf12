import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconText, ListRow } from '../../../components';
import { joinDetails } from '../../../utils/text';

export const ManifestRow = memo(function ManifestRow({ row, onEditGuest }) {
  const { t } = useTranslation('assignments');
  const { name, positionCode, phone, emergencyContact, isGuest } = row;
  return (
    <ListRow
      title={name || t('unnamed')}
      badge={positionCode ? <Badge label={positionCode} tone="accent" /> : null}
      onPress={isGuest ? () => onEditGuest(row) : undefined}
    >
      <IconText icon="call-outline" color={phone ? 'secondary' : 'warning'}>
        {phone ?? t('manifest.noPhone')}
      </IconText>
      <IconText icon="medkit-outline" color={emergencyContact ? 'secondary' : 'warning'}>
        {emergencyContact
          ? joinDetails(emergencyContact.name, emergencyContact.phone)
          : t('manifest.noEmergencyContact')}
      </IconText>
      {isGuest ? (
        <IconText icon="create-outline" color="accent">
          {t('manifest.guest')}
        </IconText>
      ) : null}
    </ListRow>
  );
});
