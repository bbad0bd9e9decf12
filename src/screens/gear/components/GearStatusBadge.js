import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

const STATUS_STYLES = {
  in_stock: { tone: 'success', icon: 'checkmark' },
  issued: { tone: 'info', icon: 'person-outline' },
  overdue: { tone: 'danger', icon: 'time-outline' },
  unreturned: { tone: 'danger', icon: 'alert' },
  retired: { tone: 'neutral', icon: 'archive-outline' },
};

export function GearStatusBadge({ status }) {
  const { t } = useTranslation('gear');
  return <Badge label={t(`statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
