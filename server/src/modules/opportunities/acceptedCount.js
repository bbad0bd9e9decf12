/**
 * Builds the condition that the `offers` row with `alias` fills an opening of the `opportunities`
 * row in scope. A release frees the opening; a closed opportunity counts everyone who served.
 */
export function buildFillsOpeningCondition(alias) {
  return `${alias}.status = 'accepted'
    and (${alias}.released_at is null or opportunities.status = 'closed')`;
}

/**
 * The number of filled openings of the `opportunities` row in scope. Offers fill an urgent
 * opportunity and applications fill any other.
 */
export const ACCEPTED_COUNT_SQL = `
  least(opportunities.positions_needed, case when opportunities.urgent
    then (select count(*) from offers
      where opportunity_id = opportunities.id and ${buildFillsOpeningCondition('offers')})
    else (select count(*) from applications
      where opportunity_id = opportunities.id and status = 'accepted')
  end)`;
