import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.string().min(1),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.url().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGIN: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  FILE_STORAGE_DIRECTORY: z.string().default('storage'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  SMTP_URL: z.url().optional(),
  MAIL_FROM: z.string().default('Handline <handline@localhost>'),
});

export function readConfig(environment) {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);

  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    port: variables.PORT,
    host: variables.HOST,
    publicUrl: variables.PUBLIC_URL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    corsOrigin: variables.CORS_ORIGIN,
    logLevel: variables.LOG_LEVEL,
    fileStorageDirectory: variables.FILE_STORAGE_DIRECTORY,
    s3: variables.S3_BUCKET && {
      bucket: variables.S3_BUCKET,
      endpoint: variables.S3_ENDPOINT,
      region: variables.S3_REGION,
      accessKeyId: variables.S3_ACCESS_KEY_ID,
      secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    },
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
  };
}
