import { cnpj, cpf, email } from '@batente/domain';
import { z } from 'zod';
import { reasonOf } from './logging.ts';

const commaList = z.string().transform((text) => text.split(/[,;\s]+/).filter(Boolean));

const PORT_NUMBER = 'must be a port number';
const CONNECTION_COUNT = 'must be a number from 1 to 50';

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

export const isOnThisMachine = ({ hostname }: URL): boolean =>
  /^((.+\.)?localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);

const environment = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' }),
  SMTP_CONNECTIONS: z.coerce
    .number(CONNECTION_COUNT)
    .int(CONNECTION_COUNT)
    .min(1, CONNECTION_COUNT)
    .max(50, CONNECTION_COUNT)
    .default(10),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  APP_SECRET: z
    .string()
    .refine(
      (secret) => secret.length >= 32 && new Set(secret).size >= 10,
      'must be 32 or more random characters',
    ),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://ponto.example.com' })
    .transform((url) => new URL(url))
    .refine(
      (url) => url.protocol === 'https:' || isOnThisMachine(url),
      'must start with https:// unless it is on localhost, or browsers withhold the camera, location and encryption',
    )
    .refine(
      (url) => url.pathname === '/',
      'must have no path, since Batente is served from the root of its host',
    )
    .transform((url) => url.origin),
  HR_SIGNUP_EMAILS: commaList
    .refine(
      (addresses) => addresses.length > 0 && addresses.every((address) => email.safeParse(address).success),
      'must be e-mail addresses separated by commas',
    )
    .pipe(z.array(email)),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_NUMBER)
    .int(PORT_NUMBER)
    .min(0, PORT_NUMBER)
    .max(65_535, PORT_NUMBER)
    .default(3000),
  TRUSTED_PROXIES: commaList
    .refine(
      (proxies) => proxies.every((proxy) => proxyAddress.safeParse(proxy).success && !proxy.endsWith('/0')),
      'must be addresses or ranges like 10.0.0.0/8, separated by commas',
    )
    .optional(),
  MAP_TILES_URL: z
    .string()
    .regex(/^https?:\/\/.+\{z\}/, 'must look like https://host/{z}/{x}/{y}.png')
    .optional(),
  MAP_TILES_CREDIT: z.string().optional(),
  RECORDER_NUMBER: z
    .string()
    .overwrite((number) => number.replace(/^BR|[\s.-]/gi, ''))
    .regex(/^\d{12,17}$/, 'must be the INPI number, like BR 51 2027 000000-1')
    .default('9'.repeat(17)),
  DEVELOPER_NAME: z.string().trim().max(150, 'must have at most 150 characters').optional(),
  DEVELOPER_ID: z
    .string()
    .transform((id) => cnpj.safeParse(id).data ?? cpf.safeParse(id).data)
    .refine(Boolean, 'must be a CNPJ or a CPF')
    .optional(),
  DEVELOPER_EMAIL: z.email('must be an e-mail address').max(50, 'must have at most 50 characters').optional(),
  SIGNING_PFX: z.string().optional(),
  SIGNING_PFX_PASSWORD: z.string().optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
    .default('info'),
});

export type Settings = z.output<typeof environment>;

/** HTTPS means that there is a proxy. If it were not believed, every caller would share one allowance of wrong codes. */
export function trustedProxies({ TRUSTED_PROXIES, PUBLIC_URL }: Settings): string[] | false {
  return TRUSTED_PROXIES ?? (PUBLIC_URL.startsWith('https:') && ['loopback', 'uniquelocal']);
}

/** For `.catch()` on the first use of a setting, so that the operator learns which one to look at. */
export function failWithSetting(name: string): (error: unknown) => never {
  return (error) => {
    throw new Error(`${name} cannot be used: ${reasonOf(error)}`);
  };
}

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
