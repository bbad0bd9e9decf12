import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressElement';
import { buildAdminAccount } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createErrorResponse } from '../../../../test/support/stubApi';
import { opportunityKeys } from '../../../queries/opportunityQueries';
import { addDaysToDate, getToday } from '../../../utils/dates';
import { OpportunityEditScreen } from '../OpportunityEditScreen';
import {
  buildDuplicateValues,
  buildEditValues,
  buildOpportunityChanges,
  buildOpportunityInput,
} from '../opportunityForm';
import { buildOpportunityDetail } from './records';

const UPDATE_ROUTE = 'PATCH /opportunities/opportunity-1';
const ZONES = { timeZone: 'America/Los_Angeles', reportTimeZone: 'America/Denver' };

async function renderEditor(params, responses) {
  const result = await renderScreen(OpportunityEditScreen, {
    account: buildAdminAccount(),
    params: { companyId: 'company-1', ...params },
    responses: {
      'GET /opportunities/opportunity-1': buildOpportunityDetail(),
      'GET /time-zone': { timeZone: ZONES.timeZone },
      ...responses,
    },
  });
  await screen.findByLabelText('Title');
  return result;
}

describe('OpportunityEditScreen', () => {
  it('marks the title, location and both dates of an empty form', async () => {
    await renderEditor();

    await pressButton('Publish');

    expect(await screen.findAllByText('Fill this in.')).toHaveLength(4);
  });

  it('saves a duplicate as a new opportunity', async () => {
    const { listRequests } = await renderEditor(
      { duplicateOfId: 'opportunity-1' },
      { 'POST /opportunities': buildOpportunityDetail({ id: 'copy', status: 'draft' }) },
    );

    await pressButton('Save draft');

    await screen.findByText('Saved');
    expect(listRequests('POST /opportunities')[0].body).toMatchObject({
      companyId: 'company-1',
      title: 'Type 6 engine crew',
      status: 'draft',
    });
  });

  it('does not undo an extension that arrived after the form opened', async () => {
    const extended = buildOpportunityDetail({ endsAt: '2199-08-30T00:00:00.000Z' });
    const { listRequests, queryClient } = await renderEditor(
      { opportunityId: 'opportunity-1' },
      { [UPDATE_ROUTE]: extended },
    );
    await act(async () => queryClient.setQueryData(opportunityKeys.detail(extended.id), extended));
    fireEvent.changeText(screen.getByLabelText('Title'), 'Type 3 engine crew');

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(listRequests(UPDATE_ROUTE)[0].body).toEqual({
      title: 'Type 3 engine crew',
      status: 'open',
    });
  });

  it('keeps the input when the server refuses the edit', async () => {
    await renderEditor(
      { opportunityId: 'opportunity-1' },
      {
        [UPDATE_ROUTE]: createErrorResponse(409, 'below_accepted_count', { params: { count: 2 } }),
      },
    );
    fireEvent.changeText(screen.getByLabelText('People needed'), '1');

    await pressButton('Save');

    await screen.findByText(/You already accepted 2/);
    expect(screen.getByLabelText('People needed')).toHaveDisplayValue('1');
  });
});

describe('buildOpportunityInput', () => {
  const buildValues = (overrides) => ({
    ...buildEditValues(buildOpportunityDetail()),
    ...overrides,
  });

  it('reads the report time in the report time zone', () => {
    const values = buildValues({ urgent: true, reportAt: { date: '2027-08-10', time: '06:00' } });

    expect(buildOpportunityInput(values, ZONES).reportAt).toBe('2027-08-10T12:00:00.000Z');
  });

  it('sums the positions', () => {
    const values = buildValues({
      positions: [
        { code: 'CRWB', count: 1 },
        { code: 'FFT2', count: 8 },
      ],
    });

    expect(buildOpportunityInput(values, ZONES).positionsNeeded).toBe(9);
  });
});

describe('buildOpportunityChanges', () => {
  const opened = buildOpportunityDetail({ startsAt: '2027-08-10T15:00:42.123Z' });

  it('omits an untouched time, whose seconds the form drops', () => {
    expect(buildOpportunityChanges(buildEditValues(opened), ZONES, opened)).toEqual({});
  });

  it('keeps the wall-clock time when the location moves to another zone', () => {
    const timeZones = { ...ZONES, timeZone: 'America/Denver' };

    expect(buildOpportunityChanges(buildEditValues(opened), timeZones, opened).startsAt).toBe(
      '2027-08-10T14:00:00.000Z',
    );
  });
});

describe('buildDuplicateValues', () => {
  it('moves a past opportunity to tomorrow and keeps its length', () => {
    const past = buildOpportunityDetail({
      startsAt: '2020-08-10T15:00:00Z',
      endsAt: '2020-08-12T15:00:00Z',
    });

    const { startsAt, endsAt } = buildDuplicateValues(past);

    expect([startsAt.date, endsAt.date]).toEqual([
      addDaysToDate(getToday(), 1),
      addDaysToDate(getToday(), 3),
    ]);
  });
});
