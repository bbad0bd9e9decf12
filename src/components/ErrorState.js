import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n/translateError';
import { isMissingError } from '../services/ApiError';
import { EmptyState } from './EmptyState';

/** Explains why `query` has nothing to show. */
export function ErrorState({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { error } = query;

  if (isMissingError(error)) {
    const goBack = { label: t('actions.goBack'), onPress: () => navigation.goBack() };
    return (
      <EmptyState
        icon="trail-sign"
        title={t('states.missingTitle')}
        message={t('states.missingMessage')}
        actions={navigation.canGoBack() ? [goBack] : []}
      />
    );
  }

  const isOffline = error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      title={t(isOffline ? 'states.offlineTitle' : 'states.errorTitle')}
      message={isOffline ? t('states.offlineMessage') : translateError(error)}
      actions={[{ label: t('actions.retry'), onPress: () => query.refetch() }]}
    />
  );
}
