import { useTranslation } from 'react-i18next';
import { Column, IconText, Notice, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { formatPositions, listShortages } from '../positions';

function CoverageNotice({ positions, message }) {
  const { t } = useTranslation('callouts');
  const shortages = listShortages(positions);
  return shortages.length === 0 ? (
    <Notice tone="success" icon="checkmark-circle" title={t('review.covered')} message={message} />
  ) : (
    <Notice
      tone="warning"
      icon="alert-circle"
      title={t('review.short', { positions: formatPositions(shortages) })}
      message={message}
    />
  );
}

/** What is about to be sent and, once `positions` have loaded, whether they are covered. */
export function ReviewHeader({ draft, positions }) {
  const { t } = useTranslation('callouts');
  const { formatDateTime, formatDuration, formatSchedule } = useFormat();
  const { form, resource, terms, offers, proposalQuery } = draft;
  const crewOfferCount = offers.filter(({ userId }) =>
    proposalQuery.data.crewMemberIds.includes(userId),
  ).length;

  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {form.getValues('incidentName')}
        </Text>
        <IconText icon="alarm-outline">
          {t('terms.reportLine', { time: formatDateTime(terms.reportAt, terms.reportTimeZone) })}
        </IconText>
        <IconText icon="location-outline">
          {terms.reportLocation?.label ?? t('terms.reportAtIncident')}
        </IconText>
        <IconText icon="calendar-outline">
          {joinDetails(
            formatSchedule({ ...terms, timeZone: terms.reportTimeZone }),
            t('terms.window', { duration: formatDuration(terms.windowMinutes) }),
          )}
        </IconText>
      </Column>
      {positions.length > 0 ? (
        <CoverageNotice
          positions={positions}
          message={joinDetails(
            t('people', { count: offers.length }),
            resource.crewId && t('review.fromCrew', { count: crewOfferCount, name: resource.name }),
          )}
        />
      ) : null}
    </>
  );
}
