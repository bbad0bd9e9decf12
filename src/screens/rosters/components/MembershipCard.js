import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, IconButton, ListRow } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useEndMembership } from '../../../queries/membershipQueries';
import { confirmAction } from '../../../store/overlayStore';

export function MembershipCard({ membership }) {
  const { t } = useTranslation('rosters');
  const navigation = useNavigation();
  const positions = membership.positionsOfInterest.join(', ');
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<Avatar company={membership.company} />}
        title={membership.company.name}
        subtitle={positions ? t('interestedIn', { positions }) : t('worker.choosePositions')}
        onPress={() => navigation.navigate(SCREENS.MEMBERSHIP, { membershipId: membership.id })}
      />
    </Card>
  );
}

export function JoinRequestCard({ membership }) {
  const { t } = useTranslation('rosters');
  const withdrawal = useEndMembership(membership.id, { successMessage: t('worker.withdrawn') });

  async function confirmWithdrawal() {
    const isConfirmed = await confirmAction({
      title: t('worker.withdrawTitle', { companyName: membership.company.name }),
      confirmLabel: t('worker.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate();
  }

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<Avatar company={membership.company} />}
        title={membership.company.name}
        subtitle={t('worker.waitingForApproval')}
        subtitleColor="warning"
        action={
          <IconButton
            icon="close"
            color="secondary"
            label={t('worker.withdraw')}
            isDisabled={withdrawal.isPending}
            onPress={confirmWithdrawal}
          />
        }
      />
    </Card>
  );
}
