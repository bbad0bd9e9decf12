const ACTIVE_STAGES = ['confirmed', 'on_the_way', 'arrived', 'checked_in'];

/** Selects the Assignment fields of the joined `offers` row. */
export function selectAssignmentFields({ database, clock }) {
  const stage = database.raw(
    `case
       when offers.status = 'cancelled' then 'cancelled'
       when offers.released_at is not null then 'released'
       when offers.ends_at <= ? then 'completed'
       when offers.checked_in_at is not null then 'checked_in'
       when offers.arrived_at is not null then 'arrived'
       when offers.expected_arrival_at is not null then 'on_the_way'
       else 'confirmed'
     end as stage`,
    [clock.now()],
  );
  return [
    'offers.id',
    'offers.opportunityId',
    'offers.userId',
    'offers.positionCode',
    'offers.startsAt',
    'offers.endsAt',
    'offers.expectedArrivalAt',
    'offers.arrivedAt',
    'offers.checkedInAt',
    stage,
  ];
}

export function isActive({ stage }) {
  return ACTIVE_STAGES.includes(stage);
}

/** Builds a query on the `offers` rows whose stage is active: upcoming or in progress. */
export function queryActiveAssignments({ database, clock }) {
  return database('offers')
    .where('offers.status', 'accepted')
    .whereNull('offers.releasedAt')
    .where('offers.endsAt', '>', clock.now());
}
