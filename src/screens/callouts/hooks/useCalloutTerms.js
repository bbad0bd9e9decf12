import { addDays, addMinutes, roundToNearestMinutes } from 'date-fns';
import { useState } from 'react';
import { useTimeZone } from '../../../queries/opportunityQueries';
import { getPhoneTimeZone } from '../../../utils/getPhoneTimeZone';

/**
 * Returns the company's `defaults` with the admin's changes on top, so that refreshed defaults
 * replace only what the admin has not changed. The job starts at the report time.
 */
export function useCalloutTerms(defaults, incidentLocation) {
  const [openedAt] = useState(() => new Date());
  const [changes, setChanges] = useState({});
  const defaultReportAt = roundToNearestMinutes(addMinutes(openedAt, defaults.reportLeadMinutes), {
    nearestTo: 15,
    roundingMethod: 'ceil',
  });
  const terms = { ...defaults, reportAt: defaultReportAt.toISOString(), ...changes };

  const knownTimeZone = 'reportLocation' in changes ? null : defaults.reportTimeZone;
  const timeZoneQuery = useTimeZone(
    knownTimeZone ? null : (terms.reportLocation ?? incidentLocation),
  );

  return {
    terms: {
      ...terms,
      reportTimeZone: knownTimeZone ?? timeZoneQuery.data ?? getPhoneTimeZone(),
      startsAt: terms.reportAt,
      endsAt: addDays(terms.reportAt, terms.durationDays).toISOString(),
    },
    changeTerms: (newChanges) => setChanges((previous) => ({ ...previous, ...newChanges })),
  };
}
