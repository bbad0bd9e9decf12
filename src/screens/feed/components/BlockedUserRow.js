import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, ListRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useUnblockUser } from '../../../queries/postQueries';

export const BlockedUserRow = memo(function BlockedUserRow({ user }) {
  const { t } = useTranslation('feed');
  const { formatAge } = useFormat();
  const name = user.displayName || t('unnamedAuthor');
  const unblockUser = useUnblockUser({ successMessage: t('block.unblocked', { name }) });

  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={name}
      subtitle={t('block.blockedAge', { age: formatAge(user.blockedAt) })}
      badge={
        <Button
          variant="link"
          label={t('block.unblock')}
          aria-label={t('block.unblockUser', { name })}
          isLoading={unblockUser.isPending}
          onPress={() => unblockUser.mutate(user.id)}
        />
      }
    />
  );
});
