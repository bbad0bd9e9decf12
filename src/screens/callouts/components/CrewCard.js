import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, ProgressBar, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { formatPositions, listShortages } from '../positions';

function PositionCoverage({ position: { code, count, coveredCount } }) {
  const { formatCertification } = useFormat();
  const color = coveredCount < count ? 'warning' : undefined;
  return (
    <Column gap="xs">
      <Row>
        <Column fill>
          <Text variant="secondary" color={color}>
            {formatCertification(code)}
          </Text>
        </Column>
        <Text variant="label" color={color}>
          {coveredCount} / {count}
        </Text>
      </Row>
      <ProgressBar
        label={formatCertification(code)}
        segments={[{ value: coveredCount, color: color ? 'pending' : 'success' }]}
        total={count}
      />
    </Column>
  );
}

/** A crew's name, whether it can go, and the coverage of each position. */
export function CrewCard({ crew, onPress }) {
  const { t } = useTranslation('callouts');
  const shortages = formatPositions(listShortages(crew.positions));

  return (
    <Card onPress={onPress}>
      <Row justify="space-between" align="flex-start" wrap>
        <Column gap="none" style={styles.name}>
          <Text variant="cardTitle">{crew.name}</Text>
          <Text variant="secondary">{t('memberCount', { count: crew.memberIds.length })}</Text>
        </Column>
        {crew.canGo ? (
          <Badge tone="success" icon="checkmark" label={t('crews.canGo')} />
        ) : (
          <Badge tone="warning" icon="alert" label={t('crews.short', { positions: shortages })} />
        )}
      </Row>
      {crew.positions.map((position) => (
        <PositionCoverage key={position.code} position={position} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
