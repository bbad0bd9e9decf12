import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useAccount } from '../../../queries/accountQueries';
import { useUserProfile } from '../../../queries/userQueries';
import { joinDetails } from '../../../utils/text';
import { MenuRow } from './MenuRow';

export function WorkSection() {
  const { t } = useTranslation('settings');
  const { id: userId, emergencyContact } = useAccount();
  const { data: profile } = useUserProfile(userId);
  const recordSummary = profile
    ? joinDetails(
        t('me.certificationCount', { count: profile.certifications.length }),
        t('me.evaluationCount', { count: profile.evaluations.length }),
      )
    : t('me.qualificationsDescription');

  return (
    <Section title={t('me.work')}>
      <RowGroup>
        <MenuRow
          icon="ribbon-outline"
          title={t('me.qualifications')}
          subtitle={recordSummary}
          screen={SCREENS.PROFILE}
          params={{ userId }}
        />
        <MenuRow
          icon="paper-plane-outline"
          title={t('me.applications')}
          screen={SCREENS.MY_APPLICATIONS}
        />
        <MenuRow
          icon="flame-outline"
          title={t('me.workHistory')}
          screen={SCREENS.WORK_HISTORY}
          params={{ userId }}
        />
        <MenuRow icon="construct-outline" title={t('me.gear')} screen={SCREENS.MY_GEAR} />
        <MenuRow
          icon="medkit-outline"
          title={t('me.emergencyContact')}
          subtitle={emergencyContact?.name ?? t('me.notSet')}
          screen={SCREENS.EMERGENCY_CONTACT}
        />
      </RowGroup>
    </Section>
  );
}
