import { fillField, openLink, openTab, pressButton } from '../support/actions.js';
import { defineScreenshots } from '../support/screenshots.js';

defineScreenshots('feed', async ({ server, users, openApp, capture, translate }) => {
  const page = await openApp(users.squadBoss);
  const openPostMenu = () => page.getByRole('button', { name: /Sofía Lemus$/ }).click();
  await openTab(page, 'Feed');
  await capture(page, 'feed');

  await page
    .getByText('Turno de noche')
    .evaluate((text) => text.scrollIntoView({ block: 'center' }));
  await capture(page, 'feed-scrolled');

  await openPostMenu();
  await capture(page, 'feed-post-menu');

  await pressButton(page, translate('Report post', 'Denunciar publicación'));
  await page.getByRole('radio').first().click();
  await capture(page, 'feed-report');
  await pressButton(page, translate('Close', 'Cerrar'));

  await openLink(page, 'settings/blocked-users');
  await capture(page, 'blocked-users-empty');
  await pressButton(page, translate('Back', 'Atrás'));

  await openPostMenu();
  await pressButton(page, translate('Block Sofía Lemus', 'Bloquear a Sofía Lemus'));
  await capture(page, 'feed-block');
  await pressButton(page, translate('Block', 'Bloquear'));
  await openLink(page, 'settings/blocked-users');
  await page.getByRole('button', { name: /^(Unblock|Desbloquear)/ }).waitFor();
  await capture(page, 'blocked-users');

  await server.context.database('posts').delete();
  const ownerPage = await openApp(users.owner);
  await openTab(ownerPage, 'Feed');
  await capture(ownerPage, 'feed-empty');

  await pressButton(ownerPage, translate('New post', 'Nueva publicación'));
  await pressButton(ownerPage, translate('Post', 'Publicar'));
  await capture(ownerPage, 'post-create-invalid');

  await fillField(
    ownerPage,
    translate('Your post', 'Tu publicación'),
    'Engine 61 is back in service.',
  );
  await capture(ownerPage, 'post-create');

  await ownerPage.getByRole('button', { name: /^(Post as|Publicar como)/ }).click();
  await capture(ownerPage, 'post-create-author');
});
