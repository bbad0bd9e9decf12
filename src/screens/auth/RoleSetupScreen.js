import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Icon, IconTile, Row, Text } from '../../components';
import { SCREENS } from '../../constants/screens';
import { useAccount } from '../../queries/accountQueries';
import { BrandedLayout } from './components/BrandedLayout';
import { confirmSignOut } from './confirmSignOut';

function RoleCard({ icon, title, description, onPress }) {
  return (
    <Card aria-label={title} accessibilityHint={description} onPress={onPress}>
      <Row gap="md">
        <IconTile icon={icon} size={48} />
        <Column gap="none" fill>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="secondary">{description}</Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}

export function RoleSetupScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { email } = useAccount();

  return (
    <BrandedLayout heading={t('role.title')}>
      <Text color="secondary">{t('role.message')}</Text>
      <RoleCard
        icon="flame-outline"
        title={t('role.worker')}
        description={t('role.workerDescription')}
        onPress={() => navigation.navigate(SCREENS.PROFILE_EDIT, { addsWorkerRole: true })}
      />
      <RoleCard
        icon="business-outline"
        title={t('role.company')}
        description={t('role.companyDescription')}
        onPress={() => navigation.navigate(SCREENS.COMPANY_CREATE)}
      />
      <Column gap="none">
        <Text variant="secondary" align="center">
          {t('role.signedInAs', { email })}
        </Text>
        <Row gap="xl" justify="center" wrap>
          <Button variant="link" label={t('settings:me.signOut')} onPress={confirmSignOut} />
          <Button
            variant="link"
            label={t('settings:deleteAccount.title')}
            onPress={() => navigation.navigate(SCREENS.DELETE_ACCOUNT)}
          />
        </Row>
      </Column>
    </BrandedLayout>
  );
}
