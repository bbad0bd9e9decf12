import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

const AVAILABILITY_BADGES = {
  available: { tone: 'success', icon: 'checkmark' },
  partly_available: { tone: 'success', icon: 'contrast-outline' },
  tentative: { tone: 'warning', icon: 'help' },
  unavailable: { tone: 'danger', icon: 'close' },
  assigned: { tone: 'accent', icon: 'flame' },
  committed_elsewhere: { tone: 'neutral', icon: 'lock-closed-outline' },
};

const STATUS_BADGES = {
  active: { tone: 'success', icon: 'checkmark' },
  invited: { tone: 'info', icon: 'mail-outline' },
  requested: { tone: 'warning', icon: 'hand-left-outline' },
  declined: { tone: 'neutral', icon: 'close' },
  removed: { tone: 'neutral', icon: 'remove' },
};

export function StatusBadge({ status }) {
  const { t } = useTranslation('rosters');
  return <Badge label={t(`status.${status}`)} {...STATUS_BADGES[status]} />;
}

/** An active member's availability, or the status of a member who is not active or marked none. */
export function MemberBadge({ member: { availability, status } }) {
  const { t } = useTranslation('rosters');
  if (availability === 'unmarked') return <Badge label={t('status.active')} />;
  if (!availability) return <StatusBadge status={status} />;
  return <Badge label={t(`availability.${availability}`)} {...AVAILABILITY_BADGES[availability]} />;
}
