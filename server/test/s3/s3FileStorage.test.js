import { afterAll, describe, expect, it } from 'vitest';
import { createFileStorage } from '../../src/adapters/fileStorage.js';
import { BYTES_PER_MEGABYTE } from '../../src/modules/files/limits.js';
import { describeFileStorage } from '../files/describeFileStorage.js';
import {
  createPdf,
  downloadFile,
  readSample,
  uploadFile,
  uploadTestFile,
} from '../files/fixtures.js';
import { setUpServer } from '../support/setUpServer.js';
import { startSeaweedFs } from './startSeaweedFs.js';

const { s3Config, stop } = await startSeaweedFs();
afterAll(stop);

const fileStorage = createFileStorage({ s3: s3Config });
const { createUser } = setUpServer({ fileStorage });

describeFileStorage('S3 file storage', () => fileStorage);

it('rejects a write with a wrong secret key', async () => {
  const refusedStorage = createFileStorage({ s3: { ...s3Config, secretAccessKey: 'wrong' } });

  await expect(refusedStorage.write('refused', Buffer.from('a'), 1)).rejects.toMatchObject({
    name: 'SignatureDoesNotMatch',
  });
});

describe('the API on S3 storage', () => {
  it('returns an uploaded 10 MB document unchanged', async () => {
    const user = await createUser();
    const pdf = createPdf(10 * BYTES_PER_MEGABYTE);
    const { body } = await uploadFile(user, 'document', pdf).expect(201);

    const response = await downloadFile(user, body.fileKey).expect(200);

    expect(response.body.equals(pdf)).toBe(true);
  });

  it('returns a byte range of a video', async () => {
    const user = await createUser();
    const fileKey = await uploadTestFile(user, 'video');

    const response = await downloadFile(user, fileKey).set('Range', 'bytes=100-199').expect(206);

    expect(response.body).toEqual(readSample('twoSeconds.mp4').subarray(100, 200));
  });
});
