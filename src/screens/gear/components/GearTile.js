import { IconTile } from '../../../components';

const CONDITION_STYLES = {
  good: { icon: 'cube-outline', tone: 'accent' },
  worn: { icon: 'cube-outline', tone: 'neutral' },
  damaged: { icon: 'construct-outline', tone: 'danger' },
};

export function GearTile({ condition, size }) {
  return <IconTile {...CONDITION_STYLES[condition]} size={size} />;
}
