import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SCREENS } from '../../../constants/screens';
import { useCompanyChecklist } from '../../../queries/readinessQueries';
import { Checklist } from './Checklist';

export function CompanyChecklist({ companyId }) {
  const { t } = useTranslation('readiness');
  const navigation = useNavigation();
  const { data } = useCompanyChecklist(companyId);

  const createAction = (icon, screenName) => ({
    icon,
    onPress: () => navigation.navigate(screenName, { companyId }),
  });
  const actions = {
    members: createAction('person-add-outline', SCREENS.INVITE),
    crew: createAction('people-outline', SCREENS.CREW_EDIT),
    opportunity: createAction('megaphone-outline', SCREENS.OPPORTUNITY_EDIT),
    page: createAction('images-outline', SCREENS.COMPANY),
  };
  return (
    <Checklist
      ownerId={companyId}
      title={t('checklist.companyTitle')}
      steps={data?.steps}
      actions={actions}
    />
  );
}
