/**
 * Builds a subquery for the assignments of the joined `users` row that overlap `rangeSql`, other
 * than on :opportunityId. An item is the incident's title at :companyId, and null elsewhere.
 */
export function buildCommitmentsSql(rangeSql) {
  return `(
    select coalesce(json_agg(
      case when incident.company_id = :companyId
        then coalesce(incident.incident_name, incident.title) end
      order by other.starts_at), '[]')
    from offers other join opportunities incident on incident.id = other.opportunity_id
    where other.user_id = users.id and other.status = 'accepted'
      and other.opportunity_id is distinct from :opportunityId
      and tstzrange(other.starts_at, other.ends_at) && ${rangeSql})`;
}

export function buildCommitmentReason(incidentTitle) {
  return incidentTitle === null
    ? { code: 'committed_elsewhere' }
    : { code: 'already_assigned', name: incidentTitle };
}
