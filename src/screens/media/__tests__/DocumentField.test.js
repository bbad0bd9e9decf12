import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { SCREENS } from '../../../constants/screens';
import { useConnectionStore } from '../../../store/connectionStore';
import { DocumentField } from '../components/DocumentField';
import { buildAsset, stubAdapters } from './stubAdapters';

const PDF_ASSET = buildAsset({ kind: 'file', uri: 'file:///card.pdf', fileName: 'Card.pdf' });
const STORED_PDF = { fileKey: 'file-9', fileName: 'Red card', mimeType: 'application/pdf' };

function renderField(platform, { initialValue = null, onBusyChange } = {}) {
  function Form() {
    const [value, setValue] = useState(initialValue);
    return (
      <DocumentField label="Card" value={value} onChange={setValue} onBusyChange={onBusyChange} />
    );
  }
  return renderScreen(Form, { platform });
}

async function chooseFile(sourceLabel = 'Choose a file') {
  await pressButton('Add a photo or PDF');
  await pressButton(sourceLabel);
}

function holdUpload({ fileTransfer }) {
  fileTransfer.upload.mockImplementation((_uri, { onProgress }) => {
    onProgress(0.4);
    return new Promise(() => {});
  });
}

describe('uploading', () => {
  it('attaches the chosen file', async () => {
    await renderField(stubAdapters({ assets: [PDF_ASSET] }));

    await chooseFile();

    expect(await screen.findByText('Attached · 2 KB')).toBeOnTheScreen();
  });

  it('uploads the converted copy of a HEIC photo as a document', async () => {
    const platform = stubAdapters({ assets: [buildAsset()] });
    await renderField(platform);

    await chooseFile('Take a photo');
    await screen.findByText(/Attached/);

    expect(platform.fileTransfer.upload).toHaveBeenCalledWith(
      'file:///converted.jpg',
      expect.objectContaining({ url: expect.stringContaining('purpose=document') }),
    );
  });

  it('refuses a 12 MB PDF without uploading it', async () => {
    const platform = stubAdapters({ assets: [{ ...PDF_ASSET, sizeBytes: 12 * 1024 * 1024 }] });
    await renderField(platform);

    await chooseFile();
    await screen.findByText('That file is too large. The limit is 10 MB.');

    expect(platform.fileTransfer.upload).not.toHaveBeenCalled();
  });

  it("shows the server's refusal of a type", async () => {
    const platform = stubAdapters({ assets: [PDF_ASSET] });
    const body = JSON.stringify({ error: { code: 'unsupported_document_type' } });
    platform.fileTransfer.upload.mockResolvedValue({ status: 415, body });
    await renderField(platform);

    await chooseFile();

    expect(await screen.findByText(/Use a PDF, JPEG or PNG/)).toBeOnTheScreen();
  });

  it('shows progress', async () => {
    const platform = stubAdapters({ assets: [PDF_ASSET] });
    holdUpload(platform);
    await renderField(platform);

    await chooseFile();

    expect(await screen.findByText('Uploading · 40%')).toBeOnTheScreen();
  });

  it('aborts the transfer on Cancel', async () => {
    const platform = stubAdapters({ assets: [PDF_ASSET] });
    holdUpload(platform);
    await renderField(platform);
    await chooseFile();
    await screen.findByText(/Uploading/);

    await pressButton('Cancel upload');

    const [, { signal }] = platform.fileTransfer.upload.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });

  it.each([
    ['a lost connection', () => Promise.reject(new Error('Connection reset'))],
    ["a proxy's 502 page", async () => ({ status: 502, body: '<html>' })],
  ])('retries after %s without choosing the file again', async (_, failUpload) => {
    const platform = stubAdapters({ assets: [PDF_ASSET] });
    platform.fileTransfer.upload.mockImplementationOnce(failUpload);
    await renderField(platform);
    await chooseFile();

    await pressButton('Retry');

    expect(await screen.findByText(/Attached/)).toBeOnTheScreen();
  });

  it('stays busy while a failed upload awaits a retry', async () => {
    const platform = stubAdapters({ assets: [PDF_ASSET] });
    platform.fileTransfer.upload.mockRejectedValue(new Error('Connection reset'));
    const onBusyChange = jest.fn();
    await renderField(platform, { onBusyChange });

    await chooseFile();
    await screen.findByText('Retry');

    expect(onBusyChange).toHaveBeenLastCalledWith(true);
  });
});

it.each(['Take a photo', 'Choose from library'])(
  'links to Settings when %s is denied',
  async (sourceLabel) => {
    const { platform } = await renderField(stubAdapters({ assets: [], isDenied: true }));

    await chooseFile(sourceLabel);
    await pressButton('Open Settings');

    await waitFor(() =>
      expect(platform.links.requests).toMatchObject([{ action: 'openSettings' }]),
    );
  },
);

describe('opening the attached file', () => {
  it('downloads a PDF under a name with its extension', async () => {
    const platform = stubAdapters();
    await renderField(platform, { initialValue: STORED_PDF });

    await pressButton(/Red card/);

    await waitFor(() =>
      expect(platform.fileTransfer.open).toHaveBeenCalledWith(
        'file:///downloads/Red card.pdf',
        'application/pdf',
      ),
    );
  });

  it('opens a downloaded copy offline', async () => {
    const platform = stubAdapters();
    platform.fileTransfer.findDownload.mockReturnValue('file:///kept.pdf');
    useConnectionStore.setState({ hasNetwork: false });
    await renderField(platform, { initialValue: STORED_PDF });

    await pressButton(/Red card/);

    await waitFor(() =>
      expect(platform.fileTransfer.open).toHaveBeenCalledWith(
        'file:///kept.pdf',
        'application/pdf',
      ),
    );
  });

  it('opens an image in the viewer', async () => {
    const { getCurrentRoute } = await renderField(stubAdapters(), {
      initialValue: { ...STORED_PDF, mimeType: 'image/jpeg' },
    });

    await pressButton(/Red card/);

    await waitFor(() => expect(getCurrentRoute().name).toBe(SCREENS.MEDIA_VIEWER));
  });

  it('explains a 403', async () => {
    const platform = stubAdapters();
    platform.fileTransfer.download.mockRejectedValue({ status: 403 });
    await renderField(platform, { initialValue: STORED_PDF });

    await pressButton(/Red card/);

    expect(await screen.findByText("You don't have access to do that.")).toBeOnTheScreen();
  });
});
