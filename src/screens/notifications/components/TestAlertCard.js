import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconText, IconTile, Row, Text } from '../../../components';
import { useAccount } from '../../../queries/accountQueries';
import { useSendTestAlert } from '../../../queries/notificationQueries';

export function TestAlertCard() {
  const { t } = useTranslation('notifications');
  const areOffersMuted = useAccount().mutedNotificationTypes.includes('offer');
  const sendTestAlert = useSendTestAlert({ successMessage: t('settings.testSent') });

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="checkmark-circle-outline" tone="success" />
        <Column gap="none" fill>
          <Text variant="bodyStrong">{t('permission.enabledTitle')}</Text>
          <Text variant="secondary">{t('permission.enabledMessage')}</Text>
        </Column>
      </Row>
      <Button
        variant="secondary"
        icon="volume-high-outline"
        label={t('settings.sendTest')}
        isCompact
        isDisabled={areOffersMuted}
        isLoading={sendTestAlert.isPending}
        onPress={sendTestAlert.mutate}
      />
      {areOffersMuted ? (
        <IconText icon="information-circle-outline">{t('settings.testMuted')}</IconText>
      ) : null}
    </Card>
  );
}
