import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 60_000;
// A video download holds its socket for as long as the viewer's connection takes.
const MAX_SOCKET_COUNT = 1_000;

/** Loads the SDK on first use, so that a server without S3 starts without its cost or warnings. */
function loadSdk() {
  return require('@aws-sdk/client-s3');
}

export function createS3Client({ endpoint, region, accessKeyId, secretAccessKey }) {
  const { S3Client } = loadSdk();
  const agentOptions = { maxSockets: MAX_SOCKET_COUNT };
  return new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // Self-hosted stores address a bucket by path, and not all of them accept trailing checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
      httpAgent: agentOptions,
      httpsAgent: agentOptions,
    },
  });
}

/** @returns {import('./fileStorage.js').FileStorage} */
export function createS3FileStorage(s3Config) {
  const { DeleteObjectCommand, GetObjectCommand, PutObjectCommand } = loadSdk();
  const client = createS3Client(s3Config);
  const getAddress = (objectName) => ({ Bucket: s3Config.bucket, Key: objectName });

  return {
    async write(objectName, content, sizeBytes) {
      await client.send(
        new PutObjectCommand({
          ...getAddress(objectName),
          Body: content,
          ContentLength: sizeBytes,
        }),
      );
    },

    async read(objectName, range) {
      const { Body } = await client.send(
        new GetObjectCommand({
          ...getAddress(objectName),
          Range: range && `bytes=${range.start}-${range.end}`,
        }),
      );
      return Body;
    },

    async remove(objectName) {
      await client.send(new DeleteObjectCommand(getAddress(objectName)));
    },
  };
}
