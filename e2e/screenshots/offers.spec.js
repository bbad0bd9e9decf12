import { openLink, pressButton } from '../support/actions.js';
import { defineScreenshots } from '../support/screenshots.js';

async function getPendingOffer(worker) {
  return (await worker.api.get('/me/offers')).body.items[0];
}

defineScreenshots('offer detail', async ({ server, users, openApp, capture, translate }) => {
  const { database } = server.context;
  const offer = await getPendingOffer(users.squadBoss);
  const page = await openApp(users.squadBoss);
  await openLink(page, `offers/${offer.id}`);
  await capture(page, 'offer');

  const company = await server.createCompany({ name: 'Rogue Valley Wildfire' });
  const opportunity = await server.createUrgentOpportunity(company, { title: 'Elk Creek Fire' });
  const otherOffer = await server.createOffer(opportunity, users.squadBoss);
  await page.getByText(/Elk Creek Fire (with|con)/).waitFor();
  await capture(page, 'offer-overlap');

  await pressButton(page, translate('Decline', 'Rechazar'));
  await capture(page, 'offer-decline');
  await pressButton(page, translate('Keep offer', 'Conservar oferta'));

  await pressButton(page, translate('Accept', 'Aceptar'));
  await page.getByText(translate("You're confirmed", 'Tu puesto está confirmado')).waitFor();
  await capture(page, 'offer-accepted');

  await database('offers').where({ id: otherOffer.id }).update({ cancelReason: 'position_filled' });
  await openLink(page, `offers/${otherOffer.id}`);
  await capture(page, 'offer-filled');
});

defineScreenshots('urgent fill', async ({ server, users, openApp, capture, translate }) => {
  const { opportunityId } = await getPendingOffer(users.squadBoss);
  const page = await openApp(users.owner);
  await openLink(page, `opportunities/${opportunityId}/urgent-fill`);
  await capture(page, 'urgent-fill-live');

  await page.getByRole('button', { name: /^Amara Okafor/ }).click();
  await capture(page, 'urgent-fill-member');
  await pressButton(page, translate('Close', 'Cerrar'));

  await pressButton(page, translate('Send more', 'Enviar más'));
  await page.getByRole('checkbox').first().click();
  await capture(page, 'urgent-fill-send-more');

  await page.getByRole('button', { name: /^(Time to answer|Tiempo para responder)/ }).click();
  await capture(page, 'urgent-fill-window');
  await pressButton(page, translate('Close', 'Cerrar'));

  const company = { ...users.owner.companies[0], owner: users.owner };
  const engineCallout = await server.createUrgentOpportunity(company, {
    title: 'Lost Lake Fire',
    requiredCerts: ['RED-CARD'],
    positions: [
      { code: 'ENGB', count: 1 },
      { code: 'FFT2', count: 2 },
    ],
  });
  await openLink(page, `opportunities/${engineCallout.id}/urgent-fill`);
  await page.getByRole('radio', { name: /ENGB/ }).waitFor();
  await page.getByRole('checkbox').first().click();
  await capture(page, 'urgent-fill-selection');
});

defineScreenshots(
  'urgent fill of a new company',
  async ({ server, openApp, capture, translate }) => {
    const company = await server.createCompany({ name: 'Rogue Valley Wildfire' });
    const opportunity = await server.createUrgentOpportunity(company, { title: 'Elk Creek Fire' });
    await company.owner.api.patch('/me', { language: translate('en', 'es') });
    const page = await openApp(company.owner);
    await openLink(page, `opportunities/${opportunity.id}/urgent-fill`);
    await capture(page, 'urgent-fill-empty');

    const members = [
      await server.createMember(company, { displayName: 'Colby Renner' }),
      await server.createMember(company, { displayName: 'Tiana Brooks' }),
    ];
    const offers = await Promise.all(members.map((user) => server.createOffer(opportunity, user)));
    await members[0].api.post(`/offers/${offers[0].id}/accept`);
    await page.getByText(translate('Filled', 'Completa'), { exact: true }).waitFor();
    await capture(page, 'urgent-fill-filled');
  },
);
