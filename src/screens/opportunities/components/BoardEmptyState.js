import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useFormat } from '../../../hooks/useFormat';
import { useAccount } from '../../../queries/accountQueries';
import { UNLIMITED_RADIUS_KM } from '../boardFilters';

/** Tells "no matches", "nothing nearby" and "nothing yet" apart by the request's `params`. */
export function BoardEmptyState({ params, hasOrigin, onClearFilters, onRemoveRadius }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const { formatDistance } = useFormat();
  const { isWorker } = useAccount();
  const { search, kind, region, radiusKm } = params;
  const hasRadius = hasOrigin && radiusKm !== UNLIMITED_RADIUS_KM;
  const radiusActions = hasRadius
    ? [{ label: t('board.searchEverywhere'), onPress: onRemoveRadius }]
    : [];

  if (search || kind || region) {
    return (
      <EmptyState
        icon="search"
        title={t('board.noMatchesTitle')}
        message={t('board.noMatchesMessage')}
        actions={[{ label: t('board.clearFilters'), onPress: onClearFilters }, ...radiusActions]}
      />
    );
  }
  if (hasRadius) {
    return (
      <EmptyState
        icon="compass"
        title={t('board.emptyNearbyTitle')}
        message={t('board.emptyNearbyMessage', { distance: formatDistance(radiusKm) })}
        actions={radiusActions}
      />
    );
  }
  const certificationAction = {
    label: t('board.addCertifications'),
    onPress: () => navigation.navigate(SCREENS.CERTIFICATION_EDIT, {}),
  };
  return (
    <EmptyState
      icon="compass"
      title={t('board.emptyTitle')}
      message={t('board.emptyMessage')}
      actions={isWorker ? [certificationAction] : []}
    />
  );
}
