import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SCREENS } from '../../../constants/screens';

/** Returns the name under which `post` appears, and the action that opens its author's page. */
export function usePostAuthor({ author, company }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();

  return {
    name: company?.name ?? (author.displayName || t('unnamedAuthor')),
    openAuthor: () =>
      company
        ? navigation.navigate(SCREENS.COMPANY, { companyId: company.id })
        : navigation.navigate(SCREENS.PROFILE, { userId: author.id }),
  };
}
