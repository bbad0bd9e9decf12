import { screen, userEvent } from '@testing-library/react-native';
import { buildAdminAccount, buildCompany, buildUser } from '../../../../test/support/records';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createErrorResponse, createPage } from '../../../../test/support/stubApi';
import { GearSegment } from '../components/GearSegment';
import { GearEditScreen } from '../GearEditScreen';
import { GearIssueScreen } from '../GearIssueScreen';
import { GearItemScreen } from '../GearItemScreen';
import { MyGearScreen } from '../MyGearScreen';

const LIST_ROUTE = 'GET /companies/company-1/gear';
const ISSUE_ROUTE = 'POST /companies/company-1/gear/issue';

const pressCheckbox = async (name) =>
  userEvent.press(await screen.findByRole('checkbox', { name }));

function buildItem(name, overrides) {
  return {
    id: name,
    companyId: 'company-1',
    name,
    serial: null,
    condition: 'good',
    dueBack: null,
    status: 'in_stock',
    holder: null,
    history: [],
    ...overrides,
  };
}

function renderAdminScreen(Component, params, responses) {
  return renderScreen(Component, {
    params: { companyId: 'company-1', ...params },
    account: buildAdminAccount(),
    responses,
  });
}

describe('GearSegment', () => {
  const CompanyGear = () => <GearSegment company={buildCompany()} segment="gear" />;

  it('distinguishes no matches from no gear', async () => {
    await renderAdminScreen(CompanyGear, {}, { [LIST_ROUTE]: createPage([]) });
    await screen.findByText('No gear yet');

    await userEvent.press(screen.getByRole('radio', { name: 'Overdue' }));

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});

describe('GearIssueScreen', () => {
  const stock = createPage([buildItem('Radio'), buildItem('Saw')]);

  it('requires a member', async () => {
    const { listRequests } = await renderAdminScreen(GearIssueScreen, {}, { [LIST_ROUTE]: stock });
    await pressCheckbox(/Radio/);

    await pressButton('Issue 1 item');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
    expect(listRequests(ISSUE_ROUTE)).toEqual([]);
  });

  it('deselects an item that another admin has issued', async () => {
    const conflict = createErrorResponse(409, 'gear_not_in_stock', {
      params: { gearItemIds: ['Saw'], names: 'Saw' },
    });
    await renderAdminScreen(
      GearIssueScreen,
      { userId: 'user-1' },
      { [LIST_ROUTE]: stock, [ISSUE_ROUTE]: conflict },
    );
    await pressCheckbox(/Radio/);
    await pressCheckbox(/Saw/);

    await pressButton('Issue 2 items');

    expect(await screen.findByText(/No longer in stock: Saw/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Issue 1 item' })).toBeEnabled();
  });
});

describe('GearEditScreen', () => {
  it('sends only the edited fields', async () => {
    const item = buildItem('Radio');
    const { listRequests } = await renderAdminScreen(
      GearEditScreen,
      { gearItemId: item.id },
      { 'GET /gear/Radio': item, 'PATCH /gear/Radio': item },
    );
    await userEvent.press(await screen.findByRole('radio', { name: 'Worn' }));

    await pressButton('Save');

    await screen.findByText('Item saved');
    expect(listRequests('PATCH /gear/Radio')[0].body).toEqual({ condition: 'worn' });
  });
});

describe('GearItemScreen', () => {
  it('names the holder before an issued item is retired', async () => {
    const item = buildItem('Radio', { status: 'issued', holder: buildUser() });
    await renderAdminScreen(GearItemScreen, { gearItemId: item.id }, { 'GET /gear/Radio': item });

    await pressButton('Retire');

    expect(await screen.findByText(/Marisol Reyes no longer has to return it/)).toBeOnTheScreen();
  });
});

describe('MyGearScreen', () => {
  it('counts the overdue items', async () => {
    const company = buildCompany();
    const items = [
      buildItem('Radio', { company, status: 'overdue', dueBack: '2020-01-01' }),
      buildItem('Saw', { company, status: 'issued' }),
    ];

    await renderScreen(MyGearScreen, { responses: { 'GET /me/gear': createPage(items) } });

    expect(await screen.findByText(/1 item is overdue/)).toBeOnTheScreen();
  });
});
