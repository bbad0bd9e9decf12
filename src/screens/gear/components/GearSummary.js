import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Card,
  Column,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Text,
} from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useGearText } from '../hooks/useGearText';
import { GearStatusBadge } from './GearStatusBadge';
import { GearTile } from './GearTile';

const CONDITION_TONES = { good: 'neutral', worn: 'warning', damaged: 'danger' };

export function GearSummary({ item }) {
  const { t } = useTranslation('gear');
  const navigation = useNavigation();
  const { describeDueDate } = useGearText();
  const { name, serial, condition, status, holder } = item;

  return (
    <>
      <Card>
        <Row gap="md">
          <GearTile condition={condition} size={56} />
          <Column gap="none" fill>
            <Text variant="heading">{name}</Text>
            {serial ? (
              <Text variant="secondary" selectable>
                {t('serial', { serial })}
              </Text>
            ) : null}
          </Column>
        </Row>
        <Row wrap>
          <GearStatusBadge status={status} />
          <Badge label={t(`conditions.${condition}`)} tone={CONDITION_TONES[condition]} />
        </Row>
      </Card>
      {holder ? (
        <RowGroup>
          <ListRow
            leading={<Avatar user={holder} />}
            title={holder.displayName}
            subtitle={describeDueDate(item) ?? t('noDueDate')}
            subtitleColor={status === 'overdue' ? 'danger' : 'secondary'}
            onPress={() => navigation.navigate(SCREENS.PROFILE, { userId: holder.id })}
          />
        </RowGroup>
      ) : null}
      {status === 'unreturned' ? <Notice tone="warning" message={t('item.unreturned')} /> : null}
    </>
  );
}
