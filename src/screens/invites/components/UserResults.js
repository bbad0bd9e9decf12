import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, EmptyState, ListRow, QueryList } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useInviteWorker, useRoster } from '../../../queries/rosterQueries';
import { useUserSearch } from '../../../queries/userQueries';
import { joinDetails } from '../../../utils/text';
import { StatusBadge } from '../../rosters/components/MemberBadge';

function UserResult({ companyId, user, rosterStatus }) {
  const { t } = useTranslation('invites');
  const navigation = useNavigation();
  const name = user.displayName;
  const invite = useInviteWorker(companyId, {
    successMessage: (member) =>
      t(member.status === 'active' ? 'rosters:member.approved' : 'invite.sent', { name }),
  });
  const status = rosterStatus ?? invite.data?.status;

  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={name}
      subtitle={joinDetails(
        user.homeBaseLabel,
        user.yearsExperience > 0 && t('rosters:member.seasons', { count: user.yearsExperience }),
      )}
      badge={status ? <StatusBadge status={status} /> : null}
      button={
        status ? null : (
          <Button
            variant="secondary"
            isCompact
            label={t('invite.action')}
            aria-label={t('invite.actionName', { name })}
            isLoading={invite.isPending}
            onPress={() => invite.mutate({ userId: user.id })}
          />
        )
      }
      onPress={() => navigation.navigate(SCREENS.PROFILE, { userId: user.id })}
    />
  );
}

export function UserResults({ companyId, search }) {
  const { t } = useTranslation('invites');
  const query = useUserSearch(search);
  const roster = useRoster(companyId, { status: 'current', search: useDebouncedValue(search) });
  const findStatus = (user) => roster.data?.items.find(({ userId }) => userId === user.id)?.status;

  return (
    <QueryList
      query={query}
      renderItem={(user) => (
        <UserResult
          key={user.id}
          companyId={companyId}
          user={user}
          rosterStatus={findStatus(user)}
        />
      )}
      empty={
        <EmptyState
          isCompact
          icon="search"
          title={t('invite.noMatchesTitle')}
          message={t('invite.noMatchesMessage')}
        />
      }
    />
  );
}
