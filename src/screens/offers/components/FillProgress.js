import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, ProgressBar, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { selectIsOffline, useConnectionStore } from '../../../store/connectionStore';
import { hasEnded } from '../offerTime';

const STATE_BADGES = {
  open: { tone: 'success', icon: 'radio-outline' },
  filled: { tone: 'success', icon: 'checkmark-circle' },
  offline: { tone: 'warning', icon: 'pause' },
};

function StateBadge({ opportunity }) {
  const { t } = useTranslation('offers');
  const isOffline = useConnectionStore(selectIsOffline);
  const status = hasEnded(opportunity) ? 'ended' : opportunity.status;
  const state = status === 'open' && isOffline ? 'offline' : status;
  return <Badge {...STATE_BADGES[state]} label={t(`live.states.${state}`)} />;
}

function PositionProgress({ opening, title }) {
  const { t } = useTranslation('offers');
  const { formatCertification } = useFormat();
  const { positionCode, acceptedCount, neededCount, sentCount, openCount } = opening;
  const name = positionCode ? formatCertification(positionCode) : title;

  return (
    <Column gap="xs">
      {positionCode ? (
        <Row aria-hidden>
          <Text variant="secondary" color="text" style={styles.positionName}>
            {name}
          </Text>
          <Text variant="label">{`${acceptedCount} / ${neededCount}`}</Text>
        </Row>
      ) : null}
      <ProgressBar
        label={t('live.positionProgress', { name, acceptedCount, neededCount })}
        segments={[
          { value: acceptedCount, color: 'success' },
          { value: Math.min(sentCount, openCount), color: 'pending' },
        ]}
        total={neededCount}
      />
    </Column>
  );
}

export function FillProgress({ opportunity, openings }) {
  const { t } = useTranslation('offers');
  const acceptedCount = openings.reduce((total, opening) => total + opening.acceptedCount, 0);

  return (
    <Card>
      <Row>
        <Column gap="none" fill>
          <Text role="heading" variant="label" color="secondary">
            {opportunity.title}
          </Text>
          <Text variant="display" aria-live="polite">
            {acceptedCount}
            <Text color="secondary" style={styles.total}>
              {` ${t('live.confirmed', { count: opportunity.positionsNeeded })}`}
            </Text>
          </Text>
        </Column>
        <StateBadge opportunity={opportunity} />
      </Row>
      {openings.map((opening) => (
        <PositionProgress key={opening.positionCode} opening={opening} title={opportunity.title} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  positionName: { flex: 1 },
  // Nested text inherits the count's weight and spacing, and its line height applies to the line.
  total: { fontWeight: '400', letterSpacing: 0, lineHeight: undefined },
});
