import { resolve } from 'node:path';
import { z } from 'zod';
import { LOOPBACK, parseRange } from './addresses';
import { WEB_BUILD_DIR } from './paths';

const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address like ${example}` });
/** People paste the whole address that they have to hand, so a `path` that the server adds itself is dropped. */
const without =
  (path: string) =>
  (address: string): string =>
    address.replace(new RegExp(`((?<!/)${path})?/*$`), '');

/** Unescaped, a password's "/", "?" or "#" ends the host early, which can still make a valid address. */
const urlWithLogin = (protocol: RegExp, example: string): z.ZodURL => {
  const hint = `${example}, with a password’s / ? # % written as %2F %3F %23 %25`;
  return url(protocol, hint).regex(/^(?!.*\/\/[^@=]*[/?#][^@=]*@)/, `must be an address like ${hint}`);
};
/** Other programs take a bare host and port here, so people write that. */
const proxy = z
  .string()
  .transform((address) => (address.includes('://') ? address : `http://${address}`))
  .pipe(urlWithLogin(/^https?$/, 'http://user:password@proxy.example.com:3128'))
  .optional();
const PORT_RANGE = 'must be a whole number from 0 to 65535';

const settings = z
  .object({
    PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0, PORT_RANGE).max(65535, PORT_RANGE).default(8080),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .default('./data')
      .transform((path) => resolve(path)),
    DATABASE_URL: urlWithLogin(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
    SIGN_UP: z.enum(['invite', 'open'], 'must be "invite" or "open"').default('invite'),
    PUSH_URL: url(/^https?$/, 'https://exp.host')
      .default('https://exp.host')
      .transform(without('/--/api/v2/push/send')),
    PUSH_ACCESS_TOKEN: z
      .string()
      .regex(/^[!-~]+$/, 'must be the access token alone, with no spaces')
      .optional(),
    HTTPS_PROXY: proxy,
    HTTP_PROXY: proxy,
    NO_PROXY: z.string().optional(),
    MAIL_FROM: z.email('must be an e-mail address like monitor@example.com').optional(),
    SMTP_URL: urlWithLogin(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
    PUBLIC_URL: url(/^https?$/, 'https://monitor.example.com')
      .transform(without('/app'))
      .optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.replace(/\b(loopback|localhost)\b/g, LOOPBACK.join()).split(/[\s,]+/))
      .refine(
        (list) => list.every(parseRange),
        'must list the proxy’s IP addresses or ranges, like 127.0.0.1 or 10.0.0.0/8',
      )
      .optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info').default('info'),
    WEB_DIR: z
      .string()
      .default(WEB_BUILD_DIR)
      .transform((path) => resolve(path)),
  })
  .refine(({ TLS_CERT, TLS_KEY }) => !TLS_CERT === !TLS_KEY, {
    path: ['TLS_CERT'],
    error: 'and TLS_KEY must be set together',
  });

export type Config = z.infer<typeof settings>;

/** A fault that whoever runs the server can put right. It is printed without a stack. */
export class StartupError extends Error {}

export function readConfig(env: Record<string, string | undefined>): Config {
  // By custom, the proxy's settings may be in lower case.
  const lowerCase = { HTTPS_PROXY: env.https_proxy, HTTP_PROXY: env.http_proxy, NO_PROXY: env.no_proxy };
  const given = [...Object.entries(lowerCase), ...Object.entries(env)].flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const parsed = settings.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const faults = new Set(parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`));
  throw new StartupError([...faults].join('\n'));
}
