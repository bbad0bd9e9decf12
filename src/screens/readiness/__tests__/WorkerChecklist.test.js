import { screen } from '@testing-library/react-native';
import { pressElement } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { SCREENS } from '../../../constants/screens';
import { WorkerChecklist } from '../components/WorkerChecklist';

const TITLE = 'Get ready for offers';

function renderChecklist(isDoneByCode, props) {
  const steps = Object.entries(isDoneByCode).map(([code, isDone]) => ({ code, isDone }));
  const Checklist = () => <WorkerChecklist {...props} />;
  return renderScreen(Checklist, { responses: { 'GET /me/checklist': { steps } } });
}

describe('WorkerChecklist', () => {
  it('opens the next step that is not done', async () => {
    const { getCurrentRoute } = await renderChecklist({ position: true, redCard: false });

    await pressElement(await screen.findByText('Add your red card'));

    expect(getCurrentRoute()).toMatchObject({
      name: SCREENS.CERTIFICATION_EDIT,
      params: { code: 'RED-CARD' },
    });
  });

  it('skips to the next step while a join request is pending', async () => {
    await renderChecklist({ roster: false, redCard: false }, { hasJoinRequest: true });

    expect(await screen.findByText('Add your red card')).toBeOnTheScreen();
  });

  it('says that a join request is waiting', async () => {
    await renderChecklist({ roster: false }, { hasJoinRequest: true });

    expect(await screen.findByText('Your request is waiting for the company.')).toBeOnTheScreen();
  });

  it('expands to all steps', async () => {
    await renderChecklist({ position: false, roster: false });

    await pressElement(await screen.findByText(TITLE));

    expect(screen.getByText('Join a roster')).toBeOnTheScreen();
  });

  it('can be hidden before it is complete', async () => {
    await renderChecklist({ position: false });
    await pressElement(await screen.findByText(TITLE));

    await pressElement(screen.getByText('Hide this list'));

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });
});
