import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, Section, SelectField } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useTimeZone } from '../../../queries/opportunityQueries';
import { REGIONS } from '../../../utils/catalog';
import { joinTimestamp, splitTimestamp } from '../../../utils/dates';
import { getRequiredRules } from '../../../utils/fieldRules';
import { LocationField } from '../../location/components/LocationField';
import { compareWallClocks } from '../opportunityForm';
import { DateTimeField } from './DateTimeField';

/** Location, region and dates. `allowsPastEnd` is for editing, where the end may have passed. */
export function ScheduleSection({ form: { control, getValues, setValue }, allowsPastEnd }) {
  const { t } = useTranslation('opportunities');
  const { formatRegion, formatTimeZone } = useFormat();
  const [location, startsAt] = useWatch({ control, name: ['location', 'startsAt'] });
  const { data: timeZone } = useTimeZone(location);
  const zoneName =
    timeZone && startsAt.date && formatTimeZone(joinTimestamp(startsAt, timeZone), timeZone);

  function moveEndToStart({ target: { value: start } }) {
    const end = getValues('endsAt');
    if (!end.date || end.date < start.date) setValue('endsAt', { ...end, date: start.date });
  }

  function validateEnd(end, values) {
    if (!end.date) return t('validation.required');
    if (values.startsAt.date && compareWallClocks(end, values.startsAt) < 0)
      return t('edit.endBeforeStart');
    const hasPassed = timeZone && compareWallClocks(end, splitTimestamp(new Date(), timeZone)) < 0;
    return hasPassed && !allowsPastEnd ? t('edit.endInPast') : true;
  }

  const startRules = {
    validate: ({ date }) => Boolean(date) || t('validation.required'),
    onChange: moveEndToStart,
    deps: 'endsAt',
  };

  return (
    <Section icon="calendar-outline" title={t('edit.whereAndWhen')}>
      <FormField
        control={control}
        name="location"
        rules={getRequiredRules()}
        input={LocationField}
      />
      <FormField
        control={control}
        name="region"
        input={SelectField}
        label={t('edit.region')}
        icon="earth-outline"
        options={REGIONS.map(({ code }) => ({ value: code, label: formatRegion(code) }))}
      />
      <FormField
        control={control}
        name="startsAt"
        rules={startRules}
        input={DateTimeField}
        label={t('edit.start')}
      />
      <FormField
        control={control}
        name="endsAt"
        rules={{ validate: validateEnd }}
        input={DateTimeField}
        label={t('edit.end')}
        minimumDate={startsAt.date ?? undefined}
        hint={zoneName ? t('edit.zoneHint', { zone: zoneName }) : t('edit.zoneHintPending')}
      />
    </Section>
  );
}
