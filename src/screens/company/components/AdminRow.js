import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Avatar, Badge, IconButton, ListRow } from '../../../components';
import { useRemoveCompanyAdmin, useTransferOwnership } from '../../../queries/companyQueries';
import { confirmAction } from '../../../store/overlayStore';
import { getAdminName } from '../getAdminName';

/** `company.role` is the viewer's; an owner gets a menu on each other admin. */
export function AdminRow({ admin, company, isViewer }) {
  const { t } = useTranslation('company');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = getAdminName(admin.user, t);
  const names = { name, companyName: company.name };
  const transfer = useTransferOwnership(company.id, {
    successMessage: t('transfer.success', names),
  });
  const removal = useRemoveCompanyAdmin(company.id, {
    successMessage: t('removeAdmin.success', names),
  });

  const createConfirmedAction = (textKey, mutation) => async () => {
    const isConfirmed = await confirmAction({
      title: t(`${textKey}.title`, names),
      message: t(`${textKey}.message`, names),
      confirmLabel: t(`${textKey}.label`),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(admin.userId);
  };

  const isOwner = admin.role === 'owner';
  const hasMenu = company.role === 'owner' && !isOwner;
  const actions = [
    {
      icon: 'key-outline',
      label: t('transfer.label'),
      onPress: createConfirmedAction('transfer', transfer),
    },
    {
      icon: 'person-remove-outline',
      label: t('removeAdmin.label'),
      isDestructive: true,
      onPress: createConfirmedAction('removeAdmin', removal),
    },
  ];

  return (
    <>
      <ListRow
        leading={<Avatar user={admin.user} />}
        title={isViewer ? t('admins.you', { name }) : name}
        subtitle={isOwner ? undefined : t('admins.role.admin')}
        badge={isOwner ? <Badge tone="accent" icon="key" label={t('admins.role.owner')} /> : null}
        action={
          hasMenu ? (
            <IconButton
              icon="ellipsis-horizontal"
              color="secondary"
              label={t('admins.manage', { name })}
              isDisabled={transfer.isPending || removal.isPending}
              onPress={() => setIsMenuOpen(true)}
            />
          ) : null
        }
      />
      {isMenuOpen ? (
        <ActionSheet title={name} actions={actions} onClose={() => setIsMenuOpen(false)} />
      ) : null}
    </>
  );
}
