import { buildAccount } from '../../../test/support/records';
import { startSession, useSessionStore } from '../../store/sessionStore';
import { downloadExport, uploadFile } from '../fileService';

const ASSET = { uri: 'file:///card.pdf', fileName: 'card.pdf' };
const EXPORT = { path: '/exports/roster', fileName: 'roster.csv' };

beforeEach(() => startSession({ token: 'test-token', user: buildAccount() }));

it('ends the session when an upload returns 401', async () => {
  const fileTransfer = { upload: async () => ({ status: 401, body: '' }) };

  await expect(uploadFile(fileTransfer, ASSET, {})).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().session).toBeNull();
});

it('ends the session when a download returns 401', async () => {
  const fileTransfer = { download: () => Promise.reject({ status: 401 }) };

  await expect(downloadExport(fileTransfer, EXPORT)).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().session).toBeNull();
});

it('keeps the session when a download returns 403', async () => {
  const fileTransfer = { download: () => Promise.reject({ status: 403 }) };

  await expect(downloadExport(fileTransfer, EXPORT)).rejects.toMatchObject({ status: 403 });

  expect(useSessionStore.getState().session).not.toBeNull();
});
