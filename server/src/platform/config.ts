import path from 'node:path';
import { z } from 'zod';
import { StartupError } from './errors';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const portSchema = z.coerce.number().int().min(0).max(65535);
const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const networkSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const configSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    // A worker holds two of these connections for LISTEN.
    DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
    SECRET_KEY: z.string().min(32, 'must have at least 32 characters'),
    PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    SMS_GATEWAY_URL: httpUrlSchema.optional(),
    SMS_GATEWAY_TOKEN: z.string().optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(4000),
    TRUSTED_PROXIES: listSchema.pipe(z.array(networkSchema)).optional(),
    CORS_ORIGINS: listSchema.default([]),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    SOCKET_ADAPTER: z.enum(['memory', 'postgres']).default('memory'),
    WORKER_CONCURRENCY: z.coerce.number().int().min(1).default(4),
    MEDIA_DIR: z.string().default('.data/media'),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: httpUrlSchema.optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    RATES_SOURCE_URL: z
      .string()
      .regex(/^https?:\/\/.+/, 'must be an http(s) URL')
      .optional(),
    TURN_URLS: listSchema.default([]),
    TURN_SECRET: z.string().optional(),
  })
  .refine((config) => config.TURN_URLS.length === 0 || config.TURN_SECRET, {
    path: ['TURN_SECRET'],
    message: 'is required when TURN_URLS is set',
  });

export const SETTING_NAMES = Object.keys(configSchema.shape);

export type Config = z.infer<typeof configSchema>;

/** Resolves a path from the directory where npm was started, which `npm run -w` leaves. */
export function resolveCommandLinePath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

export function loadConfig(environment: Record<string, string | undefined> = process.env): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(settings, {
    error: (issue) => (issue.input === undefined ? 'is required' : 'is invalid'),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new StartupError(`Invalid settings: ${problems.join('; ')}.`);
}
