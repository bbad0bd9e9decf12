import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup } from '../../../components';
import { TABS } from '../../../constants/screens';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useDeleteCompany, useStepDown } from '../../../queries/companyQueries';
import { confirmAction } from '../../../store/overlayStore';

/** Deletes the company for its owner, and steps down for another admin. */
export function LeaveCompanyRow({ company }) {
  const { t } = useTranslation('company');
  const openTab = useOpenTab();
  const isOwner = company.role === 'owner';
  const textKey = isOwner ? 'delete' : 'stepDown';
  const getText = (key) => t(`${textKey}.${key}`, { companyName: company.name });

  const options = { successMessage: getText('success'), onSuccess: () => openTab(TABS.ME) };
  const deletion = useDeleteCompany(company.id, options);
  const stepDown = useStepDown(company.id, options);
  const mutation = isOwner ? deletion : stepDown;

  async function confirmLeaving() {
    const isConfirmed = await confirmAction({
      title: getText('title'),
      message: getText('message'),
      confirmLabel: getText('confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={isOwner ? 'trash-outline' : 'exit-outline'} tone="danger" />}
        title={getText('label')}
        titleColor="danger"
        subtitle={getText(mutation.isPending ? 'pending' : 'hint')}
        disabled={mutation.isPending}
        trailing={null}
        onPress={confirmLeaving}
      />
    </RowGroup>
  );
}
