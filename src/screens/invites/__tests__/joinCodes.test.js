import { screen } from '@testing-library/react-native';
import { buildAccount, buildAdminAccount, buildCompany } from '../../../../test/support/records';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createErrorResponse } from '../../../../test/support/stubApi';
import { JoinCodeScreen } from '../JoinCodeScreen';
import { parseJoinCode } from '../joinCodes';
import { JoinRosterScreen } from '../JoinRosterScreen';

const CODE = 'K7RM4WXP';
const LINK = `handline://join/${CODE}`;

function renderJoinRoster(lookupResponse) {
  return renderScreen(JoinRosterScreen, {
    account: buildAccount({ phone: '5415550142' }),
    params: { code: CODE },
    responses: { [`GET /join-codes/${CODE}`]: lookupResponse },
  });
}

it.each(['k7rm-4wxp', ' K7RM 4WXP ', `Join us, or open ${LINK}`])('parses %j', (text) => {
  expect(parseJoinCode(text)).toBe(CODE);
});

it('shares the code with its link', async () => {
  const { platform } = await renderScreen(JoinCodeScreen, {
    account: buildAdminAccount(),
    params: { companyId: 'company-1' },
    responses: { 'GET /companies/company-1/join-code': { code: CODE, link: LINK } },
  });

  await pressButton('Share code and link');

  expect(platform.links.requests[0].parameters[0]).toContain(`K7RM-4WXP, or open ${LINK}`);
});

it("asks to join a link's company", async () => {
  const { listRequests } = await renderJoinRoster(buildCompany());
  await screen.findByText('Juniper Ridge Fire');

  await pressButton('Ask to join');

  expect(listRequests('POST /join-requests')).toMatchObject([
    { body: { code: CODE, sharePhone: true } },
  ]);
});

it('explains a code that does not work', async () => {
  await renderJoinRoster(createErrorResponse(404, 'join_code_not_found'));

  expect(await screen.findByText(/That code doesn't work/)).toBeOnTheScreen();
});
