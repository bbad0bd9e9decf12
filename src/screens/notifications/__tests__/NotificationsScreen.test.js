import { screen, waitFor } from '@testing-library/react-native';
import { buildAdminAccount } from '../../../../test/support/records';
import { pressElement } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createPage } from '../../../../test/support/stubApi';
import { SCREENS } from '../../../constants/screens';
import { usePreferenceStore } from '../../../store/preferenceStore';
import { NotificationsScreen } from '../NotificationsScreen';
import { buildNotification } from './records';

const APPLICANT_TARGET = {
  type: 'application',
  targetType: 'applicants',
  targetId: 'opportunity-1',
  companyId: 'company-1',
};

function renderInbox(notification, { account, responses } = {}) {
  return renderScreen(NotificationsScreen, {
    account,
    responses: {
      'GET /notifications': createPage([notification]),
      'GET /notifications/unread-count': { unreadCount: 1 },
      'POST /notifications/notification-1/read': { unreadCount: 0 },
      ...responses,
    },
  });
}

async function pressNotification() {
  await pressElement(await screen.findByRole('button', { name: /Cedar Butte Fire/ }));
}

it('opens Offer detail from an offer notification', async () => {
  const { getCurrentRoute } = await renderInbox(buildNotification());

  await pressNotification();

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: SCREENS.OFFER_DETAIL,
      params: { offerId: 'offer-1' },
    }),
  );
});

it('marks an opened notification as read', async () => {
  const { listRequests } = await renderInbox(buildNotification());

  await pressNotification();

  await waitFor(() =>
    expect(listRequests('POST /notifications/notification-1/read')).toHaveLength(1),
  );
});

it("switches to the company of an admin's notification", async () => {
  await renderInbox(buildNotification(APPLICANT_TARGET), { account: buildAdminAccount() });

  await pressNotification();

  await waitFor(() => expect(usePreferenceStore.getState().activeCompanyId).toBe('company-1'));
});

it('explains an admin target to a user who is no longer an admin', async () => {
  await renderInbox(buildNotification(APPLICANT_TARGET));

  await pressNotification();

  expect(await screen.findByText("You don't have access to do that.")).toBeOnTheScreen();
});

it('shows every notification as read after Mark all as read', async () => {
  let notification = buildNotification();
  await renderInbox(notification, {
    responses: {
      'GET /notifications': () => createPage([notification]),
      'POST /notifications/read': () => {
        notification = { ...notification, read: true };
        return { unreadCount: 0 };
      },
    },
  });
  await screen.findByLabelText(/^Unread/);

  await pressElement(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(screen.queryByLabelText(/^Unread/)).toBeNull());
});
