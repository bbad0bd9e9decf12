import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** @returns {import('./fileStorage.js').FileStorage} */
export function createLocalFileStorage(directory) {
  // A subdirectory per two-character prefix keeps each directory small.
  const getPath = (objectName) => join(directory, objectName.slice(0, 2), objectName);

  return {
    async write(objectName, content) {
      const path = getPath(objectName);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, content, { mode: 0o600 });
    },

    async read(objectName, range) {
      const fileHandle = await open(getPath(objectName));
      return fileHandle.createReadStream(range);
    },

    remove: (objectName) => rm(getPath(objectName), { force: true }),
  };
}
