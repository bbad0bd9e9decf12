import { min } from 'date-fns';
import { isEqual, partition, pick } from 'lodash-es';
import { ApiError } from '../../http/ApiError.js';
import { cancelConflictingOffers } from './cancelOffers.js';
import { lockOffers } from './lockOffers.js';
import { notifyOfferHolders } from './notifyOfferHolders.js';
import {
  buildOverlapCondition,
  getOfferRange,
  isCurrentAssignment,
  isPending,
} from './offerState.js';

const TIME_FIELDS = ['startsAt', 'endsAt', 'reportAt'];
const LOCATION_FIELDS = ['lat', 'lng', 'locationLabel', 'reportLocation'];

const MOVED_OFFERS_TABLE = `json_to_recordset(:movedOffers)
  as moved (id uuid, user_id uuid, status text, starts_at timestamptz, ends_at timestamptz)`;

/** A worker who leaves before the rest of the crew is not extended by an edit. */
function getMovedEnd(offer, previous, updated) {
  if (isEqual(previous.endsAt, updated.endsAt)) return offer.endsAt;
  return offer.endsAt < previous.endsAt ? min([offer.endsAt, updated.endsAt]) : updated.endsAt;
}

async function requireNoDoubleBooking({ database }, opportunityId, movedOffers) {
  const { rows: members } = await database.raw(
    `select distinct users.id as user_id, users.display_name
     from ${MOVED_OFFERS_TABLE}
     join offers other on other.user_id = moved.user_id and other.status = 'accepted'
     join users on users.id = moved.user_id
     where moved.status = 'accepted' and other.opportunity_id <> :opportunityId
       and ${buildOverlapCondition('moved', 'other')}
     order by users.display_name`,
    { opportunityId, movedOffers },
  );
  if (members.length === 0) return;

  const names = members.map(({ displayName }) => displayName).join(', ');
  throw new ApiError(409, 'double_booking', `the new time range would double-book ${names}`, {
    params: { members, names, count: members.length },
  });
}

async function moveOffers(context, offers, previous, updated) {
  const movedOffers = JSON.stringify(
    offers.map((offer) => {
      const endsAt = getMovedEnd(offer, previous, updated);
      const { startsAt } = getOfferRange({ ...updated, endsAt }, offer.sentAt);
      const { id, userId, status } = offer;
      return { id, user_id: userId, status, starts_at: startsAt, ends_at: endsAt };
    }),
  );
  await requireNoDoubleBooking(context, updated.id, movedOffers);
  await context.database.raw(
    `update offers set starts_at = moved.starts_at, ends_at = moved.ends_at,
       expires_at = least(expires_at, moved.ends_at)
     from ${MOVED_OFFERS_TABLE} where offers.id = moved.id`,
    { movedOffers },
  );
  await cancelConflictingOffers(context, { userIds: offers.map(({ userId }) => userId) });
}

/**
 * Applies an edit of a locked opportunity to its pending offers and current assignments: moves
 * their time ranges and notifies the workers. Does nothing when time and location are unchanged.
 */
export async function rescheduleOffers(context, previous, updated) {
  const hasChanged = (fields) => !isEqual(pick(previous, fields), pick(updated, fields));
  if (!hasChanged([...TIME_FIELDS, ...LOCATION_FIELDS])) return;

  const userIds = await context
    .database('offers')
    .where({ opportunityId: updated.id })
    .pluck('user_id');
  const lockedOffers = await lockOffers(context, { opportunityIds: [updated.id], userIds });
  const now = context.clock.now();
  const offers = lockedOffers
    .filter(({ opportunityId }) => opportunityId === updated.id)
    .filter((offer) => isPending(offer, now) || isCurrentAssignment(offer, now));
  if (offers.length === 0) return;

  if (hasChanged(TIME_FIELDS)) await moveOffers(context, offers, previous, updated);

  const [assignments, pendingOffers] = partition(offers, { status: 'accepted' });
  await notifyOfferHolders(context, 'offerChanged', pendingOffers);
  await notifyOfferHolders(context, 'acceptedOfferChanged', assignments);
}
