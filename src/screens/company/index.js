import { SCREENS } from '../../constants/screens';
import { CompanyAdminsScreen } from './CompanyAdminsScreen';
import { CompanyCreateScreen } from './CompanyCreateScreen';
import { CompanyEditScreen } from './CompanyEditScreen';
import { CompanyScreen } from './CompanyScreen';

export const companyScreens = {
  [SCREENS.COMPANY]: CompanyScreen,
  [SCREENS.COMPANY_CREATE]: CompanyCreateScreen,
  [SCREENS.COMPANY_EDIT]: CompanyEditScreen,
  [SCREENS.COMPANY_ADMINS]: CompanyAdminsScreen,
};
