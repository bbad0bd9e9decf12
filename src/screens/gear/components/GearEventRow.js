import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { toDateString } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const EVENT_STYLES = {
  added: { icon: 'add', tone: 'neutral' },
  issued: { icon: 'arrow-redo-outline', tone: 'info' },
  returned: { icon: 'arrow-undo-outline', tone: 'success' },
  condition_changed: { icon: 'construct-outline', tone: 'warning' },
  unreturned: { icon: 'alert', tone: 'danger' },
  retired: { icon: 'archive-outline', tone: 'neutral' },
  restored: { icon: 'refresh', tone: 'success' },
};

export function GearEventRow({ event }) {
  const { t } = useTranslation('gear');
  const { formatDate } = useFormat();
  const { type, holder, admin, condition, createdAt } = event;
  return (
    <ListRow
      leading={<IconTile {...EVENT_STYLES[type]} size={36} />}
      title={t(`events.${type}`, { holder: holder?.displayName ?? t('events.formerMember') })}
      subtitle={joinDetails(
        formatDate(toDateString(createdAt)),
        t(`conditions.${condition}`),
        admin?.displayName,
      )}
    />
  );
}
