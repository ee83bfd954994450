import { email } from '@batente/domain';
import { z } from 'zod';

const commaList = z.string().transform((text) => text.split(/[,;\s]+/).filter(Boolean));

const environment = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' }),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  APP_SECRET: z
    .string()
    .refine(
      (secret) => secret.length >= 32 && new Set(secret).size >= 10,
      'must be 32 or more random characters',
    ),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://ponto.example.com' })
    .transform((url) => new URL(url).origin),
  HR_SIGNUP_EMAILS: commaList
    .refine(
      (addresses) => addresses.length > 0 && addresses.every((address) => email.safeParse(address).success),
      'must be e-mail addresses separated by commas',
    )
    .pipe(z.array(email)),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: commaList.default([]),
  MAP_TILES_URL: z
    .string()
    .regex(/^https?:\/\/.+\{z\}/, 'must look like https://host/{z}/{x}/{y}.png')
    .optional(),
  RECORDER_NUMBER: z
    .string()
    .regex(/^\d{17}$/, 'must be 17 digits')
    .default('9'.repeat(17)),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
    .default('info'),
});

export type Settings = z.output<typeof environment>;

/** Throws an error that names each missing or weak setting. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = environment.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in given ? message : 'is not set'}.`;
  });
  throw new Error([...new Set(problems)].join('\n'));
}
