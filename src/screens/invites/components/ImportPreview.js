import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Chip,
  ChipRow,
  Column,
  IconText,
  ListRow,
  QueryList,
  Text,
} from '../../../components';
import { joinDetails } from '../../../utils/text';

const ROW_BADGES = {
  invalid: { tone: 'danger', icon: 'alert' },
  duplicate: { tone: 'warning', icon: 'copy-outline' },
  existing: { tone: 'neutral', icon: 'people-outline' },
  new: { tone: 'success', icon: 'add' },
};
// Rows that need attention come first.
const ROW_STATUSES = Object.keys(ROW_BADGES);

function describeReason({ status, reason, firstRowNumber, membershipStatus }, t) {
  if (status === 'invalid') return t(`import.reasons.${reason}`);
  if (status === 'duplicate') return t('import.reasons.duplicate', { rowNumber: firstRowNumber });
  return membershipStatus && t(`import.reasons.${membershipStatus}`);
}

function ImportRow({ row }) {
  const { t } = useTranslation('invites');
  const { rowNumber, name, email, status } = row;
  return (
    <ListRow
      title={name || email || t('import.row', { rowNumber })}
      subtitle={name ? email : undefined}
      badge={<Badge label={t(`import.statuses.${status}`)} {...ROW_BADGES[status]} />}
    >
      <Text variant="secondary" color={status === 'invalid' ? 'danger' : 'muted'}>
        {joinDetails(t('import.row', { rowNumber }), describeReason(row, t))}
      </Text>
    </ListRow>
  );
}

export function ImportPreview({ preview, fileName }) {
  const { t } = useTranslation('invites');
  const [selectedStatus, setSelectedStatus] = useState(null);
  const { rows, counts } = preview;
  const presentStatuses = ROW_STATUSES.filter((status) => counts[status] > 0);
  const items = (selectedStatus ? [selectedStatus] : presentStatuses)
    .flatMap((status) => rows.filter((row) => row.status === status))
    .map((row, index) => ({ ...row, id: String(index) }));
  const skippedCount = rows.length - counts.new;

  const header = (
    <>
      <Card>
        <IconText icon={fileName ? 'document-text-outline' : 'clipboard-outline'}>
          {fileName ?? t('import.pastedList')}
        </IconText>
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {counts.new > 0 ? t('import.newPeople', { count: counts.new }) : t('import.nobodyNew')}
          </Text>
          {skippedCount > 0 ? (
            <Text variant="secondary">{t('import.skipped', { count: skippedCount })}</Text>
          ) : null}
        </Column>
      </Card>
      {presentStatuses.length > 1 ? (
        <ChipRow>
          {presentStatuses.map((status) => (
            <Chip
              key={status}
              label={`${t(`import.statuses.${status}`)} ${counts[status]}`}
              isSelected={status === selectedStatus}
              onPress={() => setSelectedStatus(status === selectedStatus ? null : status)}
            />
          ))}
        </ChipRow>
      ) : null}
    </>
  );

  return (
    <QueryList
      query={{ data: { items } }}
      refreshControl={undefined}
      header={header}
      renderItem={(row) => <ImportRow row={row} />}
    />
  );
}
