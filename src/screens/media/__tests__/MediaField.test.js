import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { MediaField } from '../components/MediaField';
import { buildAsset, stubAdapters } from './stubAdapters';

const VIDEO_ASSET = buildAsset({ kind: 'video', fileName: 'Burnout.MOV', durationSeconds: 20 });

function Form() {
  const [value, setValue] = useState([]);
  return <MediaField value={value} onChange={setValue} />;
}

async function chooseAssets(platform) {
  await renderScreen(Form, { platform });
  await pressButton('Add photos or video');
  await pressButton(/Choose from library/);
}

const listUploadedUris = ({ fileTransfer }) => fileTransfer.upload.mock.calls.map(([uri]) => uri);

it('keeps every photo of one selection', async () => {
  await chooseAssets(stubAdapters({ assets: [buildAsset(), buildAsset(), buildAsset()] }));

  expect(await screen.findByLabelText('Photo 3 of 3')).toBeOnTheScreen();
});

it('removes a photo', async () => {
  await chooseAssets(stubAdapters({ assets: [buildAsset()] }));

  await pressButton('Remove photo 1');

  expect(screen.queryByLabelText('Photo 1 of 1')).toBeNull();
});

it('uploads the compressed video and then its thumbnail', async () => {
  const platform = stubAdapters({ assets: [VIDEO_ASSET] });

  await chooseAssets(platform);
  await screen.findByLabelText('Video 1 of 1');

  expect(listUploadedUris(platform)).toEqual(['file:///small.mp4', 'file:///frame.jpg']);
});

it('does not compress a video again on a retry', async () => {
  const platform = stubAdapters({ assets: [VIDEO_ASSET] });
  platform.fileTransfer.upload.mockRejectedValueOnce(new Error('Connection reset'));
  await chooseAssets(platform);

  await pressButton('Retry');
  await screen.findByLabelText('Video 1 of 1');

  expect(platform.mediaPicker.compressVideo).toHaveBeenCalledTimes(1);
});

it('refuses a video over 3 minutes before compressing it', async () => {
  const platform = stubAdapters({ assets: [{ ...VIDEO_ASSET, durationSeconds: 181 }] });

  await chooseAssets(platform);
  await screen.findByText('That video is too long. Trim it to 3 minutes or less.');

  expect(platform.mediaPicker.compressVideo).not.toHaveBeenCalled();
});

it('offers nothing more after a video', async () => {
  await chooseAssets(stubAdapters({ assets: [VIDEO_ASSET] }));
  await screen.findByLabelText('Video 1 of 1');

  expect(screen.queryByText(/^Add/)).toBeNull();
});

it('says that a video beside photos was left out', async () => {
  await chooseAssets(stubAdapters({ assets: [buildAsset(), VIDEO_ASSET] }));
  await screen.findByLabelText('Photo 1 of 1');

  expect(screen.getByText(/Some were left out/)).toBeOnTheScreen();
});
