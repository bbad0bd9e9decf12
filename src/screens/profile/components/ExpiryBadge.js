import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { EXPIRY_WARNING_DAYS } from '../../../constants/generated/limits';
import { countDaysBetween, getToday } from '../../../utils/dates';

function describeExpiry(t, expiresOn) {
  const dayCount = expiresOn ? countDaysBetween(getToday(), expiresOn) : Infinity;
  if (dayCount < 0) return { tone: 'danger', icon: 'alert', label: t('expiry.expired') };
  if (dayCount > EXPIRY_WARNING_DAYS) {
    return { tone: 'success', icon: 'checkmark', label: t('expiry.valid') };
  }
  const label = dayCount === 0 ? t('expiry.today') : t('expiry.daysLeft', { count: dayCount });
  return { tone: 'warning', icon: 'time-outline', label };
}

/** Green while valid, amber within 30 days of `expiresOn` and red after it. */
export function ExpiryBadge({ expiresOn }) {
  const { t } = useTranslation('profile');
  const badge = describeExpiry(t, expiresOn);
  return <Badge testID={`expiry-badge-${badge.tone}`} {...badge} />;
}
