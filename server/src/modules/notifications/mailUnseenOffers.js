import { subMinutes } from 'date-fns';
import { chunk } from 'lodash-es';
import { buildAppLink } from './appLinks.js';
import { buildOfferMail } from './offerMail.js';

const UNSEEN_MINUTES = 2;
// SMTP servers limit simultaneous connections per sender.
const MAIL_CONCURRENCY = 5;

function selectDueOffers({ database, clock }) {
  const now = clock.now();
  return database('offers')
    .join('users', 'users.id', 'offers.userId')
    .where({ 'offers.status': 'sent', 'offers.seenAt': null })
    .where('offers.sentAt', '<=', subMinutes(now, UNSEEN_MINUTES))
    .where('offers.expiresAt', '>', now)
    .whereRaw("'offer' <> all(users.muted_notification_types)")
    .whereNotExists(database('offerMails').whereColumn('offerMails.offerId', 'offers.id'));
}

/** Returns the offers that this call claimed. The primary key keeps other instances from them. */
async function claimOffers(context, offerIds) {
  const { database } = context;
  const dueOffers = selectDueOffers(context).whereIn('offers.id', offerIds).orderBy('offers.id');
  const claim = database.raw(
    'insert into offer_mails (offer_id) ? on conflict do nothing returning offer_id',
    [dueOffers.select('offers.id')],
  );
  return database
    .with('claims', claim)
    .from('claims')
    .join('offers', 'offers.id', 'claims.offerId')
    .join('users', 'users.id', 'offers.userId')
    .join('opportunities', 'opportunities.id', 'offers.opportunityId')
    .join('companies', 'companies.id', 'opportunities.companyId')
    .select(
      'offers.id',
      'offers.expiresAt',
      'users.email',
      'users.language',
      'opportunities.title',
      'opportunities.timeZone',
      'opportunities.reportTimeZone',
      'companies.name as companyName',
    );
}

async function mailOffer(context, offer) {
  const { database, mailSender, logger } = context;
  const link = buildAppLink(context, `offers/${offer.id}`);
  try {
    await mailSender.send(buildOfferMail(offer, link));
  } catch (error) {
    logger.warn({ code: error.code, offerId: offer.id }, 'offer mail failed; the next run retries');
    await database('offerMails').where({ offerId: offer.id }).delete();
  }
}

/** Mails each open offer that its worker has not seen within UNSEEN_MINUTES, once. */
export async function mailUnseenOffers(context) {
  if (!context.mailSender) return;

  const dueOfferIds = await selectDueOffers(context).orderBy('offers.sentAt').pluck('offers.id');
  for (const offerIds of chunk(dueOfferIds, MAIL_CONCURRENCY)) {
    const offers = await claimOffers(context, offerIds);
    await Promise.all(offers.map((offer) => mailOffer(context, offer)));
  }
}
