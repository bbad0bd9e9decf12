import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, PutObjectCommand } from '@aws-sdk/client-s3';
import { vi } from 'vitest';
import { createS3Client } from '../../src/adapters/s3FileStorage.js';

const HOST = '127.0.0.1';
const CREDENTIALS = { accessKey: 'handline-test', secretKey: 'handline-test-secret' };
const PORT_OPTIONS = ['s3', 'master', 'volume', 'filer'].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);
const STARTUP_WAIT_OPTIONS = { timeout: 90_000, interval: 500 };

async function findFreePorts(portCount) {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

function buildArguments(dataDirectory, identityPath, ports) {
  return [
    `-logdir=${dataDirectory}`,
    'server',
    `-dir=${dataDirectory}`,
    `-ip=${HOST}`,
    `-ip.bind=${HOST}`,
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
    '-volume.max=32',
    '-volume.preStopSeconds=0',
    '-s3',
    `-s3.config=${identityPath}`,
    '-s3.port.iceberg=0',
    `-s3.localSocket=${join(dataDirectory, 's3.sock')}`,
    `-filer.localSocket=${join(dataDirectory, 'filer.sock')}`,
    ...PORT_OPTIONS.map((option, index) => `-${option}=${ports[index]}`),
  ];
}

async function createWritableBucket(s3Config) {
  const client = createS3Client(s3Config);
  const Bucket = s3Config.bucket;
  await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket })), STARTUP_WAIT_OPTIONS);
  // The gateway accepts connections before the volume server has registered.
  await vi.waitFor(
    () => client.send(new PutObjectCommand({ Bucket, Key: 'probe', Body: Buffer.alloc(4096) })),
    STARTUP_WAIT_OPTIONS,
  );
}

/** Starts `weed` from PATH on loopback with a bucket, and returns `{ s3Config, stop }`. */
export async function startSeaweedFs() {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'handline-seaweedfs-'));
  const identityPath = join(dataDirectory, 'identities.json');
  const identity = { name: 'test', credentials: [CREDENTIALS], actions: ['Admin'] };
  await writeFile(identityPath, JSON.stringify({ identities: [identity] }));

  const ports = await findFreePorts(PORT_OPTIONS.length);
  const weed = spawn('weed', buildArguments(dataDirectory, identityPath, ports), {
    cwd: dataDirectory,
    stdio: 'ignore',
  });
  const closed = new Promise((resolve) => weed.once('close', resolve));
  const s3Config = {
    bucket: 'handline',
    endpoint: `http://${HOST}:${ports[0]}`,
    region: 'us-east-1',
    accessKeyId: CREDENTIALS.accessKey,
    secretAccessKey: CREDENTIALS.secretKey,
  };

  async function stop() {
    weed.kill();
    await closed;
    await rm(dataDirectory, { recursive: true, force: true });
  }

  try {
    await once(weed, 'spawn');
    await createWritableBucket(s3Config);
  } catch (error) {
    await stop();
    throw error;
  }
  return { s3Config, stop };
}
