import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { createLocalFileStorage } from '../../src/adapters/localFileStorage.js';
import { describeFileStorage } from './describeFileStorage.js';

const storageDirectory = mkdtempSync(join(tmpdir(), 'handline-storage-'));
afterAll(() => rmSync(storageDirectory, { recursive: true }));

describeFileStorage('local file storage', () => createLocalFileStorage(storageDirectory));
