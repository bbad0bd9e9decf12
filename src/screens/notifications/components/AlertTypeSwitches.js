import { useTranslation } from 'react-i18next';
import { IconText, IconTile, RowGroup, Section, SwitchRow } from '../../../components';
import { useAccount, useUpdateAccount } from '../../../queries/accountQueries';
import { confirmAction } from '../../../store/overlayStore';
import { NOTIFICATION_TYPES } from '../notificationTypes';

export function AlertTypeSwitches() {
  const { t } = useTranslation('notifications');
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const { mutedNotificationTypes } = updateAccount.isPending ? updateAccount.variables : account;
  const typeEntries = Object.entries(NOTIFICATION_TYPES).filter(
    ([, { isForAdmins }]) => !isForAdmins || account.companies.length > 0,
  );

  function confirmMutingOffers() {
    return confirmAction({
      title: t('settings.muteOffersTitle'),
      message: t('settings.muteOffersMessage'),
      confirmLabel: t('settings.muteOffers'),
      isDestructive: true,
    });
  }

  async function setTypeEnabled(type, isEnabled) {
    if (type === 'offer' && !isEnabled && !(await confirmMutingOffers())) return;

    const otherTypes = mutedNotificationTypes.filter((mutedType) => mutedType !== type);
    updateAccount.mutate({
      mutedNotificationTypes: isEnabled ? otherTypes : [...otherTypes, type],
    });
  }

  return (
    <Section icon="notifications-outline" title={t('settings.typesTitle')}>
      <RowGroup>
        {typeEntries.map(([type, { icon, tone }]) => (
          <SwitchRow
            key={type}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`types.${type}.title`)}
            subtitle={t(`types.${type}.description`)}
            value={!mutedNotificationTypes.includes(type)}
            onChange={(isEnabled) => setTypeEnabled(type, isEnabled)}
          />
        ))}
      </RowGroup>
      <IconText icon="file-tray-outline">{t('settings.typesNote')}</IconText>
    </Section>
  );
}
