import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Row, Text } from '../../../components';

const APPEARANCES = {
  accepted: { icon: 'checkmark-circle', tone: 'success' },
  finished: { icon: 'flag', tone: 'neutral' },
  declined: { icon: 'close-circle', tone: 'neutral' },
  expired: { icon: 'hourglass', tone: 'warning' },
  position_filled: { icon: 'people', tone: 'warning' },
  committed_elsewhere: { icon: 'swap-horizontal', tone: 'neutral' },
  withdrawn: { icon: 'arrow-undo', tone: 'neutral' },
  left_roster: { icon: 'person-remove', tone: 'neutral' },
  cancelled: { icon: 'ban', tone: 'danger' },
};

function getOutcome({ cancelReason, endsAt }, status, now) {
  if (status === 'accepted' && new Date(endsAt) <= now) return 'finished';
  if (['member_removed', 'member_left'].includes(cancelReason)) return 'left_roster';
  return cancelReason in APPEARANCES ? cancelReason : status;
}

/** Explains an offer that no longer waits for an answer. */
export function OfferOutcome({ offer, status, now }) {
  const { t } = useTranslation('offers');
  const outcome = getOutcome(offer, status, now);

  return (
    <Card role="status" aria-live="polite">
      <Row gap="md">
        <IconTile {...APPEARANCES[outcome]} size={48} />
        <Column gap="none" fill>
          <Text role="heading" variant="cardTitle">
            {t(`outcomes.${outcome}.title`)}
          </Text>
          <Text variant="secondary">
            {t(`outcomes.${outcome}.message`, { companyName: offer.company.name })}
          </Text>
          {offer.recorder && status !== 'cancelled' ? (
            <Text variant="secondary">
              {t('outcomes.recordedBy', { name: offer.recorder.displayName })}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}
