import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '../../../components';

export function BackfillSwitch({ isCompact, ...switchProps }) {
  const { t } = useTranslation('offers');
  return (
    <RowGroup>
      <SwitchRow
        title={t('backfill.title')}
        subtitle={isCompact ? undefined : t('backfill.message')}
        {...switchProps}
      />
    </RowGroup>
  );
}
