import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { BYTES_PER_MEGABYTE } from '../../src/modules/files/limits.js';
import { setUpServer } from '../support/setUpServer.js';
import {
  createImage,
  createPdf,
  downloadFile,
  readSample,
  uploadFile,
  uploadTestFile,
} from './fixtures.js';

const { server, createUser, insertRow } = setUpServer();

const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '44/1 3/1 29/1' } };
const EXIF_ROTATED_90_DEGREES = 6;

let user;
beforeEach(async () => {
  user = await createUser();
});

async function uploadAndDownload(purpose, content, query) {
  const { body } = await uploadFile(user, purpose, content).expect(201);
  return (await downloadFile(user, body.fileKey, query).expect(200)).body;
}

async function uploadAndReadMetadata(purpose, image, query) {
  return sharp(await uploadAndDownload(purpose, await image.toBuffer(), query)).metadata();
}

describe('a document', () => {
  it('is stored unchanged when it is a PDF', async () => {
    expect(await uploadAndDownload('document', createPdf())).toEqual(createPdf());
  });

  it('is accepted at exactly 10 MB', async () => {
    const { body } = await uploadFile(user, 'document', createPdf(10 * BYTES_PER_MEGABYTE));

    expect(body.sizeBytes).toBe(10 * BYTES_PER_MEGABYTE);
  });

  it.each([
    ['one byte over 10 MB', 10 * BYTES_PER_MEGABYTE + 1],
    ['12 MB', 12 * BYTES_PER_MEGABYTE],
  ])('returns 413 with the limit at %s', async (_, sizeBytes) => {
    const { body } = await uploadFile(user, 'document', createPdf(sizeBytes)).expect(413);

    expect(body.error).toMatchObject({ code: 'file_too_large', params: { maxMegabytes: 10 } });
  });

  it('takes its type from the content when the declared type is wrong', async () => {
    const { body } = await uploadFile(user, 'document', createPdf(), { contentType: 'text/plain' });

    expect(body.mimeType).toBe('application/pdf');
  });

  it('returns 415 with the accepted types for HTML that is named as a PDF', async () => {
    const options = { filename: 'card.pdf', contentType: 'application/pdf' };

    const { body } = await uploadFile(user, 'document', Buffer.from('<html>'), options).expect(415);

    expect(body.error.message).toContain('application/pdf, image/jpeg, image/png');
  });

  it('returns 415 when it is empty', async () => {
    const { body } = await uploadFile(user, 'document', Buffer.alloc(0)).expect(415);

    expect(body.error.code).toBe('file_empty');
  });

  it('stays a PNG', async () => {
    expect((await uploadAndReadMetadata('document', createImage().png())).format).toBe('png');
  });
});

describe.each(['photo', 'document'])('an image uploaded as a %s', (purpose) => {
  it.each(['jpeg', 'png'])('loses the EXIF position of a %s', async (format) => {
    const image = createImage().withExif(GPS_EXIF).toFormat(format);

    expect((await uploadAndReadMetadata(purpose, image)).exif).toBeUndefined();
  });

  it('is turned upright', async () => {
    const image = createImage({ width: 60, height: 40 })
      .withMetadata({ orientation: EXIF_ROTATED_90_DEGREES })
      .jpeg();

    expect(await uploadAndReadMetadata(purpose, image)).toMatchObject({ width: 40, height: 60 });
  });

  it('returns 415 when it is truncated', async () => {
    const jpeg = await createImage({ width: 800, height: 800 }).jpeg().toBuffer();

    const { body } = await uploadFile(user, purpose, jpeg.subarray(0, 1000)).expect(415);

    expect(body.error.code).toBe('file_unreadable');
  });
});

describe('a photo', () => {
  it('is reduced to a long edge of 2048 px', async () => {
    const image = createImage({ width: 4000, height: 3000 }).jpeg();

    expect(await uploadAndReadMetadata('photo', image)).toMatchObject({
      width: 2048,
      height: 1536,
    });
  });

  it('has a thumbnail with a long edge of 720 px', async () => {
    const image = createImage({ width: 1000, height: 2000 }).jpeg();

    const thumbnail = await uploadAndReadMetadata('photo', image, { size: 'thumbnail' });

    expect(thumbnail).toMatchObject({ width: 360, height: 720 });
  });

  it('returns 413 above 120 megapixels', async () => {
    const jpeg = await createImage().jpeg().toBuffer();
    const frameHeaderIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(12_000, frameHeaderIndex + 5);
    jpeg.writeUInt16BE(12_000, frameHeaderIndex + 7);

    const { body } = await uploadFile(user, 'photo', jpeg).expect(413);

    expect(body.error.code).toBe('image_too_large');
  });

  it('returns 415 for a PDF', async () => {
    const { body } = await uploadFile(user, 'photo', createPdf()).expect(415);

    expect(body.error.code).toBe('unsupported_photo_type');
  });
});

describe('a video', () => {
  it('is stored unchanged when it has no position', async () => {
    const video = readSample('twoSeconds.mp4');

    expect(await uploadAndDownload('video', video)).toEqual(video);
  });

  it('loses its position', async () => {
    const storedVideo = await uploadAndDownload('video', readSample('rotatedWithPosition.mov'));

    expect(storedVideo.includes('+44.0582-121.3153')).toBe(false);
  });

  it('is accepted at exactly 3 minutes', async () => {
    const response = await uploadFile(user, 'video', readSample('180Seconds.mp4'));

    expect(response.status).toBe(201);
  });

  it('returns 413 with the limit at 181 seconds', async () => {
    const { body } = await uploadFile(user, 'video', readSample('181Seconds.mp4')).expect(413);

    expect(body.error).toMatchObject({ code: 'video_too_long', params: { maxMinutes: 3 } });
  });

  it('returns 413 with the limit at 101 MB', async () => {
    const content = Buffer.alloc(101 * BYTES_PER_MEGABYTE);

    const { body } = await uploadFile(user, 'video', content).expect(413);

    expect(body.error.params).toEqual({ maxMegabytes: 100 });
  });

  it('returns 415 when it has no track', async () => {
    const headerOnly = readSample('twoSeconds.mp4').subarray(0, 32);

    const { body } = await uploadFile(user, 'video', headerOnly).expect(415);

    expect(body.error.code).toBe('file_unreadable');
  });
});

describe('PUT /files/:key/thumbnail', () => {
  const putThumbnail = async (uploader, fileKey) =>
    uploader.api
      .put(`/files/${fileKey}/thumbnail`)
      .attach('file', await createImage().jpeg().toBuffer(), 'frame.jpg');

  it('gives a video a thumbnail', async () => {
    const fileKey = await uploadTestFile(user, 'video');

    await putThumbnail(user, fileKey);

    const response = await downloadFile(user, fileKey, { size: 'thumbnail' });
    expect(response.type).toBe('image/jpeg');
  });

  it("returns 403 for another user's video", async () => {
    const fileKey = await uploadTestFile(user, 'video');

    expect((await putThumbnail(await createUser(), fileKey)).status).toBe(403);
  });

  it('returns 400 for a photo', async () => {
    const fileKey = await uploadTestFile(user, 'photo');

    expect((await putThumbnail(user, fileKey)).status).toBe(400);
  });
});

describe('the file name', () => {
  it.each([
    ['Évaluation 2026 (1).PDF', 'Évaluation 2026 (1).PDF'],
    ['Red card 6.12', 'Red card 6.12.pdf'],
    ['scan.exe', 'scan.pdf'],
    [`${'a'.repeat(150)}.pdf`, `${'a'.repeat(100)}.pdf`],
  ])('%s is stored as %s', async (filename, expectedName) => {
    const { body } = await uploadFile(user, 'document', createPdf(), { filename });

    expect(body.fileName).toBe(expectedName);
  });

  it('comes from the fileName parameter, without path separators and line breaks', async () => {
    const request = uploadFile(user, 'document', createPdf()).query({ fileName: '../a\r\nb.pdf' });

    expect((await request).body.fileName).toBe('.._a__b.pdf');
  });
});

describe('POST /files', () => {
  it('returns 400 without a multipart body', async () => {
    const { body } = await user.api.post('/files?purpose=photo', {}).expect(400);

    expect(body.error.fields).toHaveProperty('file');
  });

  it('returns 400 when the file is in another field', async () => {
    const request = user.api.post('/files?purpose=document').attach('pdf', createPdf(), 'a.pdf');

    expect((await request.expect(400)).body.error.fields).toHaveProperty('file');
  });

  it('returns 400 for an unknown purpose', async () => {
    const { body } = await uploadFile(user, 'archive', createPdf()).expect(400);

    expect(body.error.fields).toHaveProperty('purpose');
  });

  it('returns 401 without a token', async () => {
    const response = await uploadFile({ api: server.anonymousApi }, 'document', createPdf());

    expect(response.status).toBe(401);
  });

  it("returns 413 when the user's files would exceed 5 GB", async () => {
    const gigabyteFile = {
      uploaderId: user.id,
      purpose: 'video',
      mimeType: 'video/mp4',
      sizeBytes: 1024 * BYTES_PER_MEGABYTE,
      fileName: 'video.mp4',
      createdAt: server.context.clock.now(),
    };
    await insertRow('files', Array(5).fill(gigabyteFile));

    const { body } = await uploadFile(user, 'document', createPdf()).expect(413);

    expect(body.error.code).toBe('storage_quota_exceeded');
  });
});
