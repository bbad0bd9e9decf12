import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Badge,
  EmptyState,
  Icon,
  ListRow,
  QueryList,
  SearchField,
  Sheet,
} from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { useAddCompanyAdmin } from '../../../queries/companyQueries';
import { useUserSearch } from '../../../queries/userQueries';
import { confirmAction } from '../../../store/overlayStore';
import { getAdminName } from '../getAdminName';

function AccountSearch({ company, adminIds, onAdded }) {
  const { t } = useTranslation('company');
  const [text, setText] = useState('');
  const searchQuery = useUserSearch(text);
  const addition = useAddCompanyAdmin(company.id, {
    successMessage: ({ user }) => t('admins.added', { name: getAdminName(user, t) }),
    onSuccess: onAdded,
  });

  async function confirmAddition(user) {
    const isConfirmed = await confirmAction({
      title: t('admins.addTitle', { name: getAdminName(user, t) }),
      message: t('admins.addMessage', { companyName: company.name }),
      confirmLabel: t('admins.addConfirm'),
    });
    if (isConfirmed) addition.mutate(user.id);
  }

  function renderUser(user) {
    const rowProps = adminIds.includes(user.id)
      ? { badge: <Badge label={t('admins.role.admin')} /> }
      : {
          trailing: <Icon name="add-circle-outline" size={24} color="accent" />,
          onPress: () => confirmAddition(user),
        };
    return (
      <ListRow
        leading={<Avatar user={user} />}
        title={getAdminName(user, t)}
        subtitle={user.homeBaseLabel}
        {...rowProps}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t('admins.search')} value={text} onChange={setText} />
      </View>
      {searchQuery.isEnabled ? (
        <QueryList
          query={searchQuery}
          renderItem={renderUser}
          empty={
            <EmptyState
              isCompact
              icon="search"
              title={t('admins.noMatchTitle')}
              message={t('admins.noMatchMessage')}
            />
          }
        />
      ) : (
        <EmptyState
          isCompact
          icon="person-add"
          title={t('admins.searchTitle')}
          message={t('admins.searchMessage')}
        />
      )}
    </>
  );
}

export function AddAdminSheet({ company, adminIds, onClose }) {
  const { t } = useTranslation('company');
  return (
    <Sheet title={t('admins.add')} isTall isScrollable={false} onClose={onClose}>
      <AccountSearch company={company} adminIds={adminIds} onAdded={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
