import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useDeleteOpportunity, useSaveOpportunity } from '../../../queries/opportunityQueries';
import { confirmAction } from '../../../store/overlayStore';

/** Duplicate, close and delete. It stays mounted while closed, because its writes outlast the sheet. */
export function AdminMenu({ opportunity, isOpen, onClose }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const { id, companyId, status, title } = opportunity;
  const closing = useSaveOpportunity(id, { successMessage: t('detail.closed') });
  const deletion = useDeleteOpportunity(id, {
    successMessage: t('detail.deleted'),
    onSuccess: () => navigation.goBack(),
  });
  if (!isOpen) return null;

  async function confirmClosing() {
    const isConfirmed = await confirmAction({
      title: t('detail.closeTitle'),
      message: t('detail.closeMessage'),
      confirmLabel: t('detail.close'),
      isDestructive: true,
    });
    if (isConfirmed) closing.mutate({ status: 'closed' });
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('detail.deleteTitle'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const actions = [
    {
      icon: 'copy-outline',
      label: t('detail.duplicate'),
      onPress: () =>
        navigation.navigate(SCREENS.OPPORTUNITY_EDIT, { companyId, duplicateOfId: id }),
    },
    ['open', 'filled'].includes(status) && {
      icon: 'lock-closed-outline',
      label: t('detail.close'),
      isDestructive: true,
      onPress: confirmClosing,
    },
    status === 'draft' && {
      icon: 'trash-outline',
      label: t('detail.deleteDraft'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
