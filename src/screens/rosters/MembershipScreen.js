import { useTranslation } from 'react-i18next';
import { ErrorState, QueryView, Screen, ScrollBody } from '../../components';
import { useMemberships } from '../../queries/membershipQueries';
import { MembershipForm } from './components/MembershipForm';

const MISSING_RECORD_QUERY = { error: { status: 404 } };

export function MembershipScreen({ route }) {
  const { t } = useTranslation('rosters');
  const query = useMemberships();
  const membership = query.data?.items.find(
    ({ id, status }) => id === route.params.membershipId && status === 'active',
  );
  if (membership)
    return <MembershipForm key={membership.id} membership={membership} query={query} />;

  return (
    <Screen title={t('membership.title')} query={query}>
      <QueryView query={query}>
        {() => (
          <ScrollBody>
            <ErrorState query={MISSING_RECORD_QUERY} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
