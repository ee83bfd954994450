import { expect, test } from 'vitest';
import { readSettings, trustedProxies } from './settings.ts';

const required = {
  DATABASE_URL: 'postgres://batente:password@db.batente.test/batente',
  SMTP_URL: 'smtps://user:password@mail.batente.test',
  MAIL_FROM: 'Ponto <ponto@batente.test>',
  APP_SECRET: 'Vq3mJ8xT0bL5nR7cY2kD9fH4sW6gA1zE',
  PUBLIC_URL: 'https://ponto.batente.test/',
  HR_SIGNUP_EMAILS: 'Helena@Batente.test; rui@batente.test,',
};

test('the defaults expose nothing', () => {
  expect(readSettings(required)).toMatchObject({
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://ponto.batente.test',
    HR_SIGNUP_EMAILS: ['helena@batente.test', 'rui@batente.test'],
  });
});

test('a nearby proxy is believed only where HTTPS shows that there is one', () => {
  const proxiesWith = (changes: object) => trustedProxies(readSettings({ ...required, ...changes }));
  expect(proxiesWith({})).toEqual(['loopback', 'uniquelocal']);
  expect(proxiesWith({ PUBLIC_URL: 'http://localhost:3000' })).toBe(false);
  expect(proxiesWith({ TRUSTED_PROXIES: '10.0.0.7' })).toEqual(['10.0.0.7']);
});

test('all missing settings are named at once', () => {
  const lines = Object.keys(required).map((name) => `${name} is not set.`);
  expect(() => readSettings({ APP_SECRET: '' })).toThrow(lines.join('\n'));
});

test.each([
  ['DATABASE_URL', 'db.batente.test:5432'],
  ['SMTP_URL', 'mail.batente.test'],
  ['SMTP_CONNECTIONS', '0'],
  ['MAIL_FROM', 'Ponto'],
  ['APP_SECRET', 'change me'],
  ['APP_SECRET', 'ab'.repeat(20)],
  ['PUBLIC_URL', 'ponto.batente.test'],
  ['PUBLIC_URL', 'http://192.168.0.10:3000'],
  ['PUBLIC_URL', 'http://localhost.batente.test'],
  ['PUBLIC_URL', 'https://batente.test/ponto'],
  ['HR_SIGNUP_EMAILS', 'helena'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...required, [name]: value })).toThrow(new RegExp(`^${name} must`));
});

test.each(['http://localhost:3000', 'http://127.0.0.1:8080', 'http://[::1]'])('%s needs no HTTPS', (url) => {
  expect(readSettings({ ...required, PUBLIC_URL: url }).PUBLIC_URL).toBe(url);
});
