import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, Column, Row, Text, Touchable } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useFormat } from '../../../hooks/useFormat';
import { usePlatform } from '../../../hooks/usePlatform';
import { useAcceptInvite, useDeclineInvite } from '../../../queries/membershipQueries';
import { confirmAction } from '../../../store/overlayStore';
import { joinDetails } from '../../../utils/text';
import { PhoneSharingField } from '../../profile/components/PhoneSharingField';
import { usePhoneSharing } from '../../profile/hooks/usePhoneSharing';

export function InviteCard({ membership: { id, company, invitedAt } }) {
  const { t } = useTranslation('rosters');
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const { formatRegion, formatAge } = useFormat();
  const companyName = company.name;
  const phoneSharing = usePhoneSharing();
  const acceptance = useAcceptInvite(id, {
    successMessage: t('invite.accepted', { companyName }),
    onSuccess: () => haptics.notifySuccess(),
  });
  const refusal = useDeclineInvite(id, { successMessage: t('invite.declined') });

  async function confirmRefusal() {
    const isConfirmed = await confirmAction({
      title: t('invite.declineTitle'),
      message: t('invite.declineMessage', { companyName }),
      confirmLabel: t('invite.decline'),
      isDestructive: true,
    });
    if (isConfirmed) refusal.mutate();
  }

  return (
    <Card isHighlighted>
      <Touchable onPress={() => navigation.navigate(SCREENS.COMPANY, { companyId: company.id })}>
        <Row gap="md">
          <Avatar company={company} />
          <Column gap="none" fill>
            <Text variant="bodyStrong">{t('invite.title', { companyName })}</Text>
            <Text variant="secondary">
              {joinDetails(formatRegion(company.region), formatAge(invitedAt))}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <PhoneSharingField companyName={companyName} {...phoneSharing.fieldProps} />
      <Row gap="md" align="stretch">
        <Button
          variant="secondary"
          isCompact
          flex={1}
          label={t('invite.decline')}
          isLoading={refusal.isPending}
          onPress={confirmRefusal}
        />
        <Button
          isCompact
          flex={1}
          label={t('invite.accept')}
          isLoading={phoneSharing.isPending || acceptance.isPending}
          onPress={() => phoneSharing.submit(acceptance.mutate)}
        />
      </Row>
    </Card>
  );
}
