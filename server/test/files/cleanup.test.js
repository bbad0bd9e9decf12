import { mkdtemp, rm } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createLogger } from '../../src/adapters/logger.js';
import { BYTES_PER_MEGABYTE } from '../../src/modules/files/limits.js';
import { setUpServer } from '../support/setUpServer.js';
import {
  createImage,
  createPdf,
  downloadFile,
  listFileNames,
  listStoredObjects,
  readSample,
  uploadFile,
  uploadTestFile,
} from './fixtures.js';

const {
  server,
  createUser,
  createCompany,
  createCertification,
  insertRow,
  advanceClock,
  runJob,
  runQueuedJobs,
} = setUpServer({ logger: createLogger('silent') });

const POLL_OPTIONS = { timeout: 20_000 };
const listFileRows = (user) => server.context.database('files').where({ uploaderId: user.id });

let user;
beforeEach(async () => {
  user = await createUser();
});
afterEach(() => vi.restoreAllMocks());

describe('the temporary directory', () => {
  let temporaryDirectory;
  beforeEach(async () => {
    temporaryDirectory = await mkdtemp(join(tmpdir(), 'handline-uploads-'));
    vi.stubEnv('TMPDIR', temporaryDirectory);
  });
  afterEach(async () => {
    vi.unstubAllEnvs();
    await rm(temporaryDirectory, { recursive: true });
  });

  it.each([
    ['an accepted upload', 'video', readSample('rotatedWithPosition.mov')],
    ['a wrong type', 'photo', createPdf()],
    ['an oversized file', 'document', createPdf(10 * BYTES_PER_MEGABYTE + 1)],
    ['an overlong video', 'video', readSample('181Seconds.mp4')],
  ])('is empty after %s', async (_, purpose, content) => {
    await uploadFile(user, purpose, content);

    expect(await listFileNames(temporaryDirectory)).toEqual([]);
  });

  it('is empty after the client aborts an upload', async () => {
    const request = createRequest(`${server.url}/files?purpose=document`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${user.token}`,
        'Content-Type': 'multipart/form-data; boundary=part',
      },
    });
    request.on('error', () => {});
    request.write('--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
    request.write(createPdf(BYTES_PER_MEGABYTE));
    await expect.poll(() => listFileNames(temporaryDirectory), POLL_OPTIONS).toHaveLength(1);

    request.destroy();

    await expect.poll(() => listFileNames(temporaryDirectory), POLL_OPTIONS).toEqual([]);
  });
});

describe('when storage refuses a write', () => {
  const refusal = new Error('no space left on device');

  it('returns 503', async () => {
    vi.spyOn(server.context.fileStorage, 'write').mockRejectedValue(refusal);

    const { body } = await uploadFile(user, 'document', createPdf()).expect(503);

    expect(body.error.code).toBe('unavailable');
  });

  it('leaves no record', async () => {
    vi.spyOn(server.context.fileStorage, 'write').mockRejectedValue(refusal);

    await uploadFile(user, 'document', createPdf());

    expect(await listFileRows(user)).toEqual([]);
  });

  it('removes the photo whose thumbnail was refused', async () => {
    const { fileStorage } = server.context;
    const { write } = fileStorage;
    const writeSpy = vi
      .spyOn(fileStorage, 'write')
      .mockImplementationOnce(write)
      .mockRejectedValue(refusal);

    await uploadFile(user, 'photo', await createImage().jpeg().toBuffer()).expect(503);
    await runQueuedJobs();

    const [[fileKey]] = writeSpy.mock.calls;
    expect(await listStoredObjects(server, fileKey)).toEqual([]);
  });
});

it('returns 503 when storage refuses a read', async () => {
  const fileKey = await uploadTestFile(user, 'document');
  vi.spyOn(server.context.fileStorage, 'read').mockRejectedValue(new Error('timeout'));

  expect((await downloadFile(user, fileKey)).status).toBe(503);
});

describe('deleteUnattachedFiles', () => {
  async function runCleanupAfter(hours) {
    advanceClock({ hours });
    await runJob('deleteUnattachedFiles');
    await runQueuedJobs();
  }

  it('deletes the record of a file that is unattached after 24 hours', async () => {
    await uploadTestFile(user, 'photo');

    await runCleanupAfter(25);

    expect(await listFileRows(user)).toEqual([]);
  });

  it('removes its photo and thumbnail from storage', async () => {
    const fileKey = await uploadTestFile(user, 'photo');

    await runCleanupAfter(25);

    expect(await listStoredObjects(server, fileKey)).toEqual([]);
  });

  it('keeps an unattached file for 23 hours', async () => {
    const fileKey = await uploadTestFile(user, 'photo');

    await runCleanupAfter(23);

    expect(await listStoredObjects(server, fileKey)).toHaveLength(2);
  });

  const ATTACH_BY_TABLE = {
    certifications: (fileKey) => createCertification(user, 'FFT2', { fileKey }),
    companies: (logoKey) => createCompany({ logoKey }),
    evaluations: (fileKey) =>
      insertRow('evaluations', {
        userId: user.id,
        title: 'Fire',
        evaluatedOn: '2026-07-18',
        fileKey,
      }),
    media: async (fileKey) => {
      const { id, createdAt } = await createCompany();
      await insertRow('media', { companyId: id, kind: 'photo', fileKey, createdAt });
    },
    users: (photoKey) => createUser({ photoKey }),
  };

  it.each(Object.entries(ATTACH_BY_TABLE))('keeps a file held in %s', async (_, attachFile) => {
    await attachFile(await uploadTestFile(user, 'photo'));

    await runCleanupAfter(25);

    expect(await listFileRows(user)).toHaveLength(1);
  });

  it('is tested with every table that references files', async () => {
    const { rows } = await server.context.database.raw(
      `select conrelid::regclass::text as name from pg_constraint
       where confrelid = 'files'::regclass order by name`,
    );

    expect(rows.map((row) => row.name)).toEqual(Object.keys(ATTACH_BY_TABLE));
  });
});
