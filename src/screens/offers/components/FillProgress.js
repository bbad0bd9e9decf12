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
          <Text variant="secondary" color="text" style={styles.fill}>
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
      <Column gap="none">
        <Row>
          <Text role="heading" variant="label" color="secondary" style={styles.fill}>
            {opportunity.title}
          </Text>
          <StateBadge opportunity={opportunity} />
        </Row>
        <Row accessible aria-live="polite" gap="none" align="baseline" wrap>
          <Text variant="display">{acceptedCount}</Text>
          <Text color="secondary">
            {` ${t('live.confirmed', { count: opportunity.positionsNeeded })}`}
          </Text>
        </Row>
      </Column>
      {openings.map((opening) => (
        <PositionProgress key={opening.positionCode} opening={opening} title={opportunity.title} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
