import { screen } from '@testing-library/react-native';
import { buildAssignment } from '../../../../test/support/assignmentRecords';
import { renderScreen } from '../../../../test/support/renderScreen';
import { WorkHistoryScreen } from '../WorkHistoryScreen';

describe('WorkHistoryScreen', () => {
  it.each([
    [null, '28'],
    ['next', '28+'],
  ])('with nextCursor %s totals the days as %s', async (nextCursor, expectedTotal) => {
    const items = ['offer-1', 'offer-2'].map((id) => buildAssignment({ id, stage: 'completed' }));

    await renderScreen(WorkHistoryScreen, {
      params: { userId: 'user-1' },
      responses: { 'GET /users/user-1/work-history': { items, nextCursor } },
    });

    expect(await screen.findByText(expectedTotal)).toBeOnTheScreen();
  });
});
