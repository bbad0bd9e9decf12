import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, ListRow } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { describeReasons } from '../../offers/components/describeReasons';

export const CrewMemberRow = memo(function CrewMemberRow({ member }) {
  const { t } = useTranslation('offers');
  const format = useFormat();
  const navigation = useNavigation();
  const { userId, user, eligible, reasons, availability, isResting, positionCode } = member;

  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.displayName}
      subtitle={
        eligible
          ? joinDetails(t(`selection.${availability}`), isResting && t('selection.resting'))
          : describeReasons(reasons, format)
      }
      subtitleColor={eligible ? undefined : 'danger'}
      trailing={positionCode ? <Badge label={positionCode} /> : undefined}
      onPress={() => navigation.navigate(SCREENS.PROFILE, { userId })}
    />
  );
});
