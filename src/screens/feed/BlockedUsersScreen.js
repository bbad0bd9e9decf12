import { useTranslation } from 'react-i18next';
import { EmptyState, getVisibleData, IconText, QueryList, Screen } from '../../components';
import { useBlockedUsers } from '../../queries/postQueries';
import { BlockedUserRow } from './components/BlockedUserRow';

export function BlockedUsersScreen() {
  const { t } = useTranslation('feed');
  const query = useBlockedUsers();
  const hasUsers = getVisibleData(query)?.items.length > 0;

  return (
    <Screen title={t('block.listTitle')} query={query}>
      <QueryList
        query={query}
        renderItem={(user) => <BlockedUserRow key={user.id} user={user} />}
        footer={hasUsers ? <IconText icon="eye-off-outline">{t('block.listNote')}</IconText> : null}
        empty={
          <EmptyState icon="ban" title={t('block.emptyTitle')} message={t('block.emptyMessage')} />
        }
      />
    </Screen>
  );
}
