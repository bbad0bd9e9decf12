import { runTransaction } from '../../database/runTransaction.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { getAdministeredOpportunity } from '../opportunities/access.js';
import { getManifest } from './manifest.js';

export const MAX_GUEST_COUNT = 200;

export function addGuest(outerContext, adminId, opportunityId, guest) {
  return runTransaction(outerContext, async (context) => {
    const { database, clock } = context;
    await getAdministeredOpportunity(context, opportunityId, adminId, { lock: true });
    await database('manifestGuests')
      .insert({ ...guest, opportunityId, createdAt: clock.now() })
      .onConflict(['opportunityId', 'clientRequestId'])
      .merge();

    const manifest = await getManifest(context, adminId, opportunityId);
    if (manifest.rows.filter(({ isGuest }) => isGuest).length > MAX_GUEST_COUNT) {
      throw new ApiError(409, 'too_many_guests', `a manifest holds ${MAX_GUEST_COUNT} guests`, {
        params: { count: MAX_GUEST_COUNT },
      });
    }
    return manifest;
  });
}

/** Returns the id of the guest's opportunity when `adminId` administers its company. */
async function requireGuestAccess(context, adminId, guestId) {
  const guest = await context.database('manifestGuests').where({ id: guestId }).first();
  if (!guest) throw createNotFoundError('guest', guestId);
  await getAdministeredOpportunity(context, guest.opportunityId, adminId);
  return guest.opportunityId;
}

export async function updateGuest(context, adminId, guestId, guest) {
  const opportunityId = await requireGuestAccess(context, adminId, guestId);
  await context.database('manifestGuests').where({ id: guestId }).update(guest);
  return getManifest(context, adminId, opportunityId);
}

export async function deleteGuest(context, adminId, guestId) {
  const opportunityId = await requireGuestAccess(context, adminId, guestId);
  await context.database('manifestGuests').where({ id: guestId }).delete();
  return getManifest(context, adminId, opportunityId);
}
