import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useCalloutSetup } from '../hooks/useCalloutSetup';

export function NewCalloutButton({ companyId }) {
  const { t } = useTranslation('callouts');
  const navigation = useNavigation();
  // Loaded here so that the form opens without waiting for the network.
  useCalloutSetup(companyId);

  return (
    <Button
      icon="flash"
      label={t('title')}
      onPress={() => navigation.navigate(SCREENS.NEW_CALLOUT, { companyId })}
    />
  );
}
