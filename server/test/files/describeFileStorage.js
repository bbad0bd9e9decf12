import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer as readToBuffer } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';

/** Declares the tests that every FileStorage adapter must pass. */
export function describeFileStorage(adapterName, getFileStorage) {
  const content = randomBytes(200_000);

  async function writeObject(body = content) {
    const objectName = randomUUID();
    await getFileStorage().write(objectName, body, content.length);
    return objectName;
  }

  async function readObject(objectName, range) {
    return readToBuffer(await getFileStorage().read(objectName, range));
  }

  describe(adapterName, () => {
    it('reads an object that was written from a buffer', async () => {
      expect((await readObject(await writeObject())).equals(content)).toBe(true);
    });

    it('reads an object that was written from a stream', async () => {
      const objectName = await writeObject(Readable.from([content]));

      expect((await readObject(objectName)).equals(content)).toBe(true);
    });

    it('reads a range with an inclusive end', async () => {
      const range = await readObject(await writeObject(), { start: 10, end: 19 });

      expect(range).toEqual(content.subarray(10, 20));
    });

    it('rejects a read of a removed object', async () => {
      const objectName = await writeObject();

      await getFileStorage().remove(objectName);

      await expect(getFileStorage().read(objectName)).rejects.toThrow();
    });

    it('resolves a removal of a missing object', async () => {
      await expect(getFileStorage().remove(randomUUID())).resolves.toBeUndefined();
    });
  });
}
