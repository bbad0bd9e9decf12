/**
 * The number of filled openings of the `opportunities` row in scope, for statements that read
 * many rows. Offers fill an urgent opportunity and applications fill any other.
 */
export const ACCEPTED_COUNT_SQL = `
  case when opportunities.urgent
    then (select count(*) from offers where opportunity_id = opportunities.id and status = 'accepted')
    else (select count(*) from applications where opportunity_id = opportunities.id and status = 'accepted')
  end`;
