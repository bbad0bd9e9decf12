import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Column,
  Contours,
  Icon,
  IconTile,
  ListRow,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { SPACING } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { useAccount, useActiveCompany } from '../../../queries/accountQueries';
import { ContextSwitchSheet } from './ContextSwitchSheet';

/** The signed-in user, and the worker or company context that they act in. */
export function IdentityCard() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const account = useAccount();
  const company = useActiveCompany();
  const [isSwitchOpen, setIsSwitchOpen] = useState(false);

  return (
    <Card isPadded={false}>
      <Touchable
        accessibilityHint={t('me.viewProfile')}
        style={styles.identity}
        onPress={() => navigation.navigate(SCREENS.PROFILE, { userId: account.id })}
      >
        <Contours x={290} y={30} scale={0.7} />
        <Row gap="md">
          <Avatar user={account} size={60} />
          <Column gap="none" fill>
            <Text variant="cardTitle" color="onHeader">
              {account.displayName || t('profile:view.noName')}
            </Text>
            <Text variant="secondary" color="onHeaderSecondary" numberOfLines={1}>
              {account.email}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="onHeader" />
        </Row>
      </Touchable>
      <ListRow
        leading={
          company ? (
            <Avatar company={company} size={36} />
          ) : (
            <IconTile icon="person-outline" size={36} />
          )
        }
        title={company?.name ?? t('context.worker')}
        subtitle={company ? t(`context.${company.role}`) : t('context.workerDescription')}
        trailing={
          <Text variant="bodyStrong" color="accent">
            {t('context.switch')}
          </Text>
        }
        onPress={() => setIsSwitchOpen(true)}
      />
      {isSwitchOpen ? <ContextSwitchSheet onClose={() => setIsSwitchOpen(false)} /> : null}
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({ identity: { padding: SPACING.lg, backgroundColor: colors.header } });
