import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { usePositionRequest } from '../../location/hooks/usePositionRequest';

/** Explains that the board has no distance filter, and offers both ways to get one. */
export function OriginNotice() {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const { requestPosition, isPending } = usePositionRequest();
  return (
    <Notice
      icon="navigate-outline"
      title={t('board.noOriginTitle')}
      message={t('board.noOriginMessage')}
      actions={[
        { label: t('location:useCurrent'), isLoading: isPending, onPress: requestPosition },
        { label: t('board.setHomeBase'), onPress: () => navigation.navigate(SCREENS.PROFILE_EDIT) },
      ]}
    />
  );
}
