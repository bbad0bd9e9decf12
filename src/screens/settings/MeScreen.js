import { useTranslation } from 'react-i18next';
import { RowGroup, Screen, ScrollBody, Section } from '../../components';
import { SCREENS } from '../../constants/screens';
import { useAccountQuery, useActiveCompany } from '../../queries/accountQueries';
import { confirmSignOut } from '../auth/confirmSignOut';
import { EnableAlertsNotice } from '../notifications/components/EnableAlertsNotice';
import { IdentityCard } from './components/IdentityCard';
import { MenuRow } from './components/MenuRow';
import { PreferenceSection } from './components/PreferenceSection';
import { WorkSection } from './components/WorkSection';

function CompanySection({ companyId }) {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('me.company')}>
      <RowGroup>
        <MenuRow
          icon="business-outline"
          title={t('me.companyPage')}
          screen={SCREENS.COMPANY}
          params={{ companyId }}
        />
        <MenuRow
          icon="people-outline"
          title={t('me.admins')}
          screen={SCREENS.COMPANY_ADMINS}
          params={{ companyId }}
        />
      </RowGroup>
    </Section>
  );
}

function AccountSection() {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('me.account')}>
      <RowGroup>
        <MenuRow
          icon="key-outline"
          title={t('changePassword.title')}
          screen={SCREENS.CHANGE_PASSWORD}
        />
        <MenuRow
          icon="ban-outline"
          title={t('feed:block.listTitle')}
          screen={SCREENS.BLOCKED_USERS}
        />
        <MenuRow
          icon="log-out-outline"
          title={t('me.signOut')}
          trailing={null}
          onPress={confirmSignOut}
        />
        <MenuRow
          icon="trash-outline"
          tone="danger"
          title={t('deleteAccount.title')}
          titleColor="danger"
          screen={SCREENS.DELETE_ACCOUNT}
        />
      </RowGroup>
    </Section>
  );
}

export function MeScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const accountQuery = useAccountQuery();
  const company = useActiveCompany();
  const editAction = {
    icon: 'create-outline',
    label: t('profile:edit.title'),
    onPress: () => navigation.navigate(SCREENS.PROFILE_EDIT),
  };

  return (
    <Screen title={t('tabs.Me')} isTab actions={[editAction]} query={accountQuery}>
      <ScrollBody query={accountQuery}>
        <IdentityCard />
        <EnableAlertsNotice />
        {company ? <CompanySection companyId={company.id} /> : <WorkSection />}
        <PreferenceSection />
        <AccountSection />
      </ScrollBody>
    </Screen>
  );
}
