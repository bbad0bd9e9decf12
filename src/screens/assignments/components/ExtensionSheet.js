import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Chip,
  DateField,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Section,
  Sheet,
  Text,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { translateError } from '../../../i18n/translateError';
import { useExtendIncident, useExtensionPreview } from '../../../queries/incidentQueries';
import { addDaysToDate, joinTimestamp, splitTimestamp } from '../../../utils/dates';
import { describeReasons } from '../../offers/components/describeReasons';

const ADDED_DAY_OPTIONS = [3, 7, 14];
const DEFAULT_ADDED_DAYS = 7;

function ExtensionOutcome({ query }) {
  const { t } = useTranslation('assignments');
  const format = useFormat();

  if (query.error) {
    const retryAction = { label: t('actions.retry'), onPress: () => query.refetch() };
    return <Notice tone="danger" message={translateError(query.error)} actions={[retryAction]} />;
  }
  if (!query.data)
    return <Notice tone="neutral" icon="hourglass-outline" message={t('extension.checking')} />;
  if (query.data.members.length === 0) return <Notice message={t('extension.nobodyToExtend')} />;

  const leavingMembers = query.data.members.filter(({ canStay }) => !canStay);
  if (leavingMembers.length === 0)
    return (
      <Notice tone="success" icon="checkmark-circle-outline" message={t('extension.allCanStay')} />
    );

  return (
    <Section
      icon="remove-circle-outline"
      title={t('extension.cannotStay', { count: leavingMembers.length })}
    >
      <RowGroup>
        {leavingMembers.map(({ offerId, user, reasons }) => (
          <ListRow
            key={offerId}
            leading={<Avatar user={user} />}
            title={user.displayName || t('unnamed')}
            subtitle={describeReasons(reasons, format)}
            subtitleColor="danger"
          />
        ))}
      </RowGroup>
      <Text variant="secondary">{t('extension.keepEnd')}</Text>
    </Section>
  );
}

export function ExtensionSheet({ incident, onClose }) {
  const { id, timeZone } = incident;
  const { t } = useTranslation('assignments');
  const { formatDateTime } = useFormat();
  const currentEnd = splitTimestamp(incident.endsAt, timeZone);
  const [lastDate, setLastDate] = useState(addDaysToDate(currentEnd.date, DEFAULT_ADDED_DAYS));
  // The current end is kept exactly, because a wall-clock time has no seconds.
  const endsAt =
    lastDate === currentEnd.date
      ? incident.endsAt
      : joinTimestamp({ ...currentEnd, date: lastDate }, timeZone);

  const preview = useExtensionPreview(id, endsAt);
  const extension = useExtendIncident(id, {
    successMessage: t('extension.done'),
    onSuccess: onClose,
  });
  const stayingCount = preview.data?.members.filter(({ canStay }) => canStay).length ?? 0;

  const submitButton = (
    <Button
      label={
        stayingCount > 0 ? t('extension.submit', { count: stayingCount }) : t('extension.action')
      }
      isDisabled={stayingCount === 0}
      isLoading={extension.isPending}
      onPress={() => extension.mutate({ endsAt })}
    />
  );

  return (
    <Sheet title={t('extension.title')} onClose={onClose} footer={submitButton}>
      <DateField
        label={t('extension.lastDay')}
        hint={t('extension.currentEnd', { time: formatDateTime(incident.endsAt, timeZone) })}
        value={lastDate}
        minimumDate={currentEnd.date}
        onChange={setLastDate}
      />
      <Row wrap>
        {ADDED_DAY_OPTIONS.map((count) => {
          const date = addDaysToDate(currentEnd.date, count);
          return (
            <Chip
              key={count}
              label={t('extension.addDays', { count })}
              isSelected={date === lastDate}
              onPress={() => setLastDate(date)}
            />
          );
        })}
      </Row>
      <ExtensionOutcome query={preview} />
    </Sheet>
  );
}
