import { screen, userEvent } from '@testing-library/react-native';
import { buildManifest } from '../../../../test/support/assignmentRecords';
import { pressButton } from '../../../../test/support/pressElement';
import { buildAdminAccount } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { ManifestScreen } from '../ManifestScreen';

const PATH = '/opportunities/opportunity-1/manifest';

const fillField = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

async function openGuestForm() {
  const manifest = buildManifest([]);
  const view = await renderScreen(ManifestScreen, {
    params: { opportunityId: 'opportunity-1' },
    account: buildAdminAccount(),
    responses: { [`GET ${PATH}/preview`]: manifest, [`POST ${PATH}/guests`]: manifest },
  });
  await pressButton('Add person');
  await fillField('Name', 'Abe Lund');
  return view;
}

describe('ManifestScreen', () => {
  it("sends a guest's blank fields as null", async () => {
    const { listRequests } = await openGuestForm();

    await pressButton('Save');

    await screen.findByText('Manifest updated');
    expect(listRequests(`POST ${PATH}/guests`)[0].body).toMatchObject({
      name: 'Abe Lund',
      phone: null,
      emergencyContact: null,
    });
  });

  it('requires the name that belongs to an emergency phone', async () => {
    const { listRequests } = await openGuestForm();
    await fillField('Emergency phone', '541-555-0177');

    await pressButton('Save');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
    expect(listRequests(`POST ${PATH}/guests`)).toEqual([]);
  });
});
