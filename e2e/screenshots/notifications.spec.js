import { openTab, pressButton } from '../support/actions.js';
import { defineScreenshots } from '../support/screenshots.js';

defineScreenshots('notifications', async ({ server, users, openApp, capture, translate }) => {
  const enableLabel = translate('Enable alerts', 'Activar alertas');
  const settingsLabel = translate('Notification settings', 'Ajustes de alertas');
  const page = await openApp(users.squadBoss);
  await openTab(page, 'Notifications');
  await capture(page, 'notifications-alerts-off');

  await pressButton(page, settingsLabel);
  await capture(page, 'notification-settings-alerts-off');

  await pressButton(page, enableLabel);
  await capture(page, 'notification-settings');

  await page.getByRole('switch').first().click();
  await capture(page, 'notification-settings-mute-offers');
  await pressButton(page, translate('Cancel', 'Cancelar'));

  await pressButton(page, translate('Back', 'Atrás'));
  await capture(page, 'notifications');

  await server.context.database('notifications').delete();
  const emptyPage = await openApp(users.squadBoss);
  await openTab(emptyPage, 'Notifications');
  await emptyPage.getByRole('button', { name: /^(Enable alerts|Activar alertas)$/ }).click();
  await capture(emptyPage, 'notifications-empty');
});
