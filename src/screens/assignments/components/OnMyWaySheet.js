import { addMinutes, isAfter, isBefore, startOfMinute } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, DateField, Field, Notice, Row, Sheet } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { usePlatform } from '../../../hooks/usePlatform';
import { useReportOnMyWay } from '../../../queries/assignmentQueries';
import { addDaysToDate, joinTimestamp, splitTimestamp } from '../../../utils/dates';

const TRAVEL_MINUTE_OPTIONS = [15, 30, 45, 60, 90, 120];
const DEFAULT_TRAVEL_MINUTES = 30;

function buildTravelEstimate(travelMinutes) {
  return { travelMinutes, arrivalAt: addMinutes(new Date(), travelMinutes).toISOString() };
}

/** Returns the next timestamp at which the clock in `timeZone` reads `time`. */
function getNextOccurrence(time, timeZone) {
  const now = startOfMinute(new Date());
  const { date } = splitTimestamp(now, timeZone);
  const timestamp = joinTimestamp({ date, time }, timeZone);
  return isBefore(timestamp, now)
    ? joinTimestamp({ date: addDaysToDate(date, 1), time }, timeZone)
    : timestamp;
}

export function OnMyWaySheet({ assignment, onClose }) {
  const { id, startsAt, reportTimeZone } = assignment;
  const { t } = useTranslation('assignments');
  const { formatDateTime, formatDuration, formatTime } = useFormat();
  const { haptics } = usePlatform();
  const [{ travelMinutes, arrivalAt }, setEstimate] = useState(() =>
    buildTravelEstimate(DEFAULT_TRAVEL_MINUTES),
  );
  const report = useReportOnMyWay(id, {
    successMessage: t('onMyWay.sent'),
    onSuccess: () => {
      haptics.notifySuccess();
      onClose();
    },
  });

  return (
    <Sheet
      title={t('onMyWay.title')}
      onClose={onClose}
      footer={
        <Button
          icon="car-outline"
          label={t('onMyWay.submit')}
          isLoading={report.isPending}
          onPress={() => report.mutate(arrivalAt)}
        />
      }
    >
      <Field label={t('onMyWay.travelTime')}>
        <Row wrap>
          {TRAVEL_MINUTE_OPTIONS.map((minutes) => (
            <Chip
              key={minutes}
              label={formatDuration(minutes)}
              isSelected={minutes === travelMinutes}
              onPress={() => setEstimate(buildTravelEstimate(minutes))}
            />
          ))}
        </Row>
      </Field>
      <DateField
        mode="time"
        label={t('onMyWay.exactTime')}
        hint={formatDateTime(arrivalAt, reportTimeZone)}
        value={splitTimestamp(arrivalAt, reportTimeZone).time}
        onChange={(time) => setEstimate({ arrivalAt: getNextOccurrence(time, reportTimeZone) })}
      />
      {isAfter(arrivalAt, startsAt) ? (
        <Notice
          tone="warning"
          icon="alarm-outline"
          message={t('onMyWay.late', { time: formatTime(startsAt, reportTimeZone) })}
        />
      ) : null}
    </Sheet>
  );
}
