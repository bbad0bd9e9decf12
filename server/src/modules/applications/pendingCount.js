/** The number of unanswered applications to the `opportunities` row in scope. */
export const PENDING_APPLICATION_COUNT_SQL = `(
  select count(*) from applications
  where opportunity_id = opportunities.id and status = 'pending')`;
