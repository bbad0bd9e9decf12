import { screen, waitFor } from '@testing-library/react-native';
import { createFakeAlertPermission } from '../../../../dev/fakeAlertPermission';
import { buildAccount } from '../../../../test/support/records';
import { pressElement } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { NO_RESPONSE } from '../../../../test/support/stubApi';
import { NotificationSettingsScreen } from '../NotificationSettingsScreen';

const findButton = (name) => screen.findByRole('button', { name });
const getSwitch = (name) => screen.getByRole('switch', { name });

it('offers the test alert once alerts are enabled', async () => {
  await renderScreen(NotificationSettingsScreen);

  await pressElement(await findButton('Enable alerts'));

  expect(await findButton('Send a test alert')).toBeEnabled();
});

it("opens the phone's settings when the permission is blocked", async () => {
  const alertPermission = createFakeAlertPermission();
  alertPermission.block();
  const links = { openSettings: jest.fn(async () => {}) };
  await renderScreen(NotificationSettingsScreen, { platform: { alertPermission, links } });

  await pressElement(await findButton('Enable alerts'));

  expect(links.openSettings).toHaveBeenCalled();
});

it('adds a switched-off type to the muted types', async () => {
  const account = buildAccount({ mutedNotificationTypes: ['invite'] });
  const { listRequests } = await renderScreen(NotificationSettingsScreen, {
    account,
    responses: { 'PATCH /me': account },
  });

  await pressElement(getSwitch(/^Gear/));

  await waitFor(() =>
    expect(listRequests('PATCH /me')).toMatchObject([
      { body: { mutedNotificationTypes: ['invite', 'gear'] } },
    ]),
  );
});

it('saves a second switch that is tapped while the first is saving', async () => {
  let finishSaving;
  const response = new Promise((resolve) => {
    finishSaving = resolve;
  });
  const { listRequests } = await renderScreen(NotificationSettingsScreen, {
    responses: { 'PATCH /me': () => response },
  });

  await pressElement(getSwitch(/^Gear/));
  await pressElement(getSwitch(/^Reminders/));
  finishSaving(buildAccount());

  await waitFor(() =>
    expect(listRequests('PATCH /me').at(-1).body.mutedNotificationTypes).toEqual([
      'gear',
      'certification',
    ]),
  );
});

it('asks before muting offers', async () => {
  const { listRequests } = await renderScreen(NotificationSettingsScreen);

  await pressElement(getSwitch(/^Offers/));

  await screen.findByText('Turn off offer alerts?');
  expect(listRequests('PATCH /me')).toEqual([]);
});

it('restores the switch when saving fails', async () => {
  await renderScreen(NotificationSettingsScreen, { responses: { 'PATCH /me': NO_RESPONSE } });

  await pressElement(getSwitch(/^Gear/));

  await screen.findByText("Can't reach the server");
  await waitFor(() => expect(getSwitch(/^Gear/)).toBeChecked());
});
