import {
  addDaysToDate,
  countDaysBetween,
  getToday,
  joinTimestamp,
  splitTimestamp,
} from '../../utils/dates';
import { parseNumber } from '../../utils/fieldRules';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { buildPayValues, parsePayValues } from './components/PayFields';
import { countPeople } from './components/PositionsField';

// In the form, startsAt, endsAt and reportAt are wall-clock { date, time } values.
const EMPTY_REPORT_VALUES = {
  incidentName: '',
  incidentNumber: '',
  requestNumber: '',
  reportAt: { date: null, time: '06:00' },
};

export function buildEmptyValues(region) {
  return {
    kind: 'job',
    title: '',
    description: '',
    location: null,
    region,
    startsAt: { date: null, time: '08:00' },
    endsAt: { date: null, time: '17:00' },
    positionsNeeded: '1',
    positions: [],
    requiredCerts: [],
    ...buildPayValues(null),
    urgent: false,
    ...EMPTY_REPORT_VALUES,
    reportLocation: null,
  };
}

export function buildEditValues(opportunity) {
  const {
    kind,
    title,
    description,
    location,
    region,
    positions,
    urgent,
    reportLocation,
    timeZone,
    reportAt,
  } = opportunity;
  return {
    kind,
    title,
    description,
    location,
    region,
    startsAt: splitTimestamp(opportunity.startsAt, timeZone),
    endsAt: splitTimestamp(opportunity.endsAt, timeZone),
    positionsNeeded: String(opportunity.positionsNeeded),
    positions,
    requiredCerts: opportunity.requirementNames,
    ...buildPayValues(opportunity.pay),
    urgent,
    incidentName: opportunity.incidentName ?? '',
    incidentNumber: opportunity.incidentNumber ?? '',
    requestNumber: opportunity.requestNumber ?? '',
    reportAt: reportAt
      ? splitTimestamp(reportAt, opportunity.reportTimeZone ?? timeZone)
      : EMPTY_REPORT_VALUES.reportAt,
    reportLocation,
  };
}

/** A copy keeps its length, starts tomorrow at the earliest and belongs to no incident. */
export function buildDuplicateValues(opportunity) {
  const values = buildEditValues(opportunity);
  const dayOffset = Math.max(0, countDaysBetween(values.startsAt.date, getToday()) + 1);
  const shiftDate = ({ date, time }) => ({ date: addDaysToDate(date, dayOffset), time });
  return {
    ...values,
    ...EMPTY_REPORT_VALUES,
    startsAt: shiftDate(values.startsAt),
    endsAt: shiftDate(values.endsAt),
  };
}

export function compareWallClocks(first, second) {
  return `${first.date} ${first.time}`.localeCompare(`${second.date} ${second.time}`);
}

/** Converts form `values` to API input. */
export function buildOpportunityInput(values, { timeZone, reportTimeZone }) {
  const { payAmount, payUnit, startsAt, endsAt, reportAt, ...fields } = values;
  const isJob = values.kind === 'job';
  const positions = isJob ? values.positions : [];
  return {
    ...fields,
    startsAt: joinTimestamp(startsAt, timeZone),
    endsAt: joinTimestamp(endsAt, timeZone),
    reportAt: values.urgent && reportAt.date ? joinTimestamp(reportAt, reportTimeZone) : null,
    positions,
    positionsNeeded: countPeople(positions) || parseNumber(values.positionsNeeded),
    pay: isJob ? parsePayValues({ payAmount, payUnit }) : null,
  };
}

/** Returns the API input for what differs between form `values` and `opened`, the form's record. */
export function buildOpportunityChanges(values, timeZones, opened) {
  const { timeZone, reportTimeZone } = opened;
  const openedTimeZones = { timeZone, reportTimeZone: reportTimeZone ?? timeZone };
  return pickChangedFields(
    buildOpportunityInput(values, timeZones),
    buildOpportunityInput(buildEditValues(opened), openedTimeZones),
  );
}
