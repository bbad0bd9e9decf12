import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, IconTile, ListRow, QueryList } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { MemberRow } from './MemberRow';

const renderMember = (member) => <MemberRow member={member} />;

export function MemberList({
  companyId,
  query,
  header,
  isFiltered,
  onShowRequests,
  onClearFilters,
}) {
  const { t } = useTranslation('rosters');
  const navigation = useNavigation();
  const requestCount = isFiltered ? 0 : query.data?.joinRequestCount;

  const emptyProps = isFiltered
    ? {
        icon: 'search',
        title: t('company.noMatchesTitle'),
        message: t('company.noMatchesMessage'),
        actions: [
          { label: t('company.clearFilters'), variant: 'secondary', onPress: onClearFilters },
        ],
      }
    : {
        icon: 'people',
        title: t('company.emptyTitle'),
        message: t('company.emptyMessage'),
        actions: [
          {
            label: t('company.addPeople'),
            variant: 'secondary',
            onPress: () => navigation.navigate(SCREENS.INVITE, { companyId }),
          },
        ],
      };

  return (
    <QueryList
      query={query}
      renderItem={renderMember}
      empty={<EmptyState isCompact {...emptyProps} />}
      header={
        <>
          {header}
          {requestCount > 0 ? (
            <Card isPadded={false} isHighlighted>
              <ListRow
                leading={<IconTile icon="hand-left-outline" size={32} />}
                title={t('company.joinRequests', { count: requestCount })}
                onPress={onShowRequests}
              />
            </Card>
          ) : null}
        </>
      }
    />
  );
}
