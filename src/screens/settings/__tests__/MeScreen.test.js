import { screen } from '@testing-library/react-native';
import { pressButton, pressElement } from '../../../../test/support/pressElement';
import { buildAdminAccount } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { usePreferenceStore } from '../../../store/preferenceStore';
import { MeScreen } from '../MeScreen';

async function chooseOption(rowName, optionName) {
  await pressButton(rowName);
  await pressElement(screen.getByRole('radio', { name: optionName }));
}

it('switches from the worker context to a company', async () => {
  await renderScreen(MeScreen, { account: buildAdminAccount({ isWorker: true }) });

  await chooseOption(/Switch/, /Juniper Ridge Fire/);

  expect(screen.getByText('Company page')).toBeOnTheScreen();
});

it('stores the appearance', async () => {
  await renderScreen(MeScreen);

  await chooseOption(/Appearance/, 'Dark');

  expect(usePreferenceStore.getState().appearance).toBe('dark');
});

it('stores the distance unit', async () => {
  await renderScreen(MeScreen);

  await chooseOption(/Distance/, 'Kilometers');

  expect(usePreferenceStore.getState().distanceUnit).toBe('km');
});
