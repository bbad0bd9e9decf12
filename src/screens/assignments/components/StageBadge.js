import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

const STAGE_STYLES = {
  confirmed: { tone: 'neutral', icon: 'checkmark' },
  on_the_way: { tone: 'warning', icon: 'car-outline' },
  arrived: { tone: 'info', icon: 'location-outline' },
  checked_in: { tone: 'success', icon: 'checkmark-done' },
  released: { tone: 'neutral', icon: 'exit-outline' },
  completed: { tone: 'neutral', icon: 'flag-outline' },
  cancelled: { tone: 'danger', icon: 'close' },
};

export function StageBadge({ stage }) {
  const { t } = useTranslation('assignments');
  return <Badge label={t(`stages.${stage}`)} {...STAGE_STYLES[stage]} />;
}
