import { isMissingError } from '../services/ApiError';
import { ErrorState } from './ErrorState';
import { ScrollBody } from './ScrollBody';
import { Skeleton } from './Skeleton';

/** Returns the data that may be shown: cached data too, unless the server has revoked it. */
export function getVisibleData(query) {
  return isMissingError(query.error) ? undefined : query.data;
}

/** The loading or error state of a query that has no visible data. */
export function QueryPlaceholder({ query, skeleton }) {
  return query.error ? <ErrorState query={query} /> : <Skeleton shape={skeleton} />;
}

/** Fills a Screen with `children(data)`, or with the query's loading or error state. */
export function QueryView({ query, skeleton = 'detail', children }) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <ScrollBody>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </ScrollBody>
  );
}
