import { useCalloutDefaults } from '../../../queries/calloutQueries';
import { useCrews } from '../../../queries/crewQueries';

/** The queries that New callout opens with. A screen that leads there calls it to load them early. */
export function useCalloutSetup(companyId) {
  return { defaultsQuery: useCalloutDefaults(companyId), crewsQuery: useCrews(companyId) };
}
