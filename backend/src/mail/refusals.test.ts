import { expect, test } from 'vitest';
import { isUndeliverable } from './refusals.ts';

const ADDRESS = 'quota.silva@batente.test';

test.each([
  '550 5.1.1 User unknown in relay recipient table',
  `550 5.1.1 <${ADDRESS}>: Recipient address rejected: User unknown`,
  '550-5.1.1 The email account that you tried to reach does not exist',
  '550 5.2.1 The email account that you tried to reach is disabled',
  '550 5.5.0 Requested action not taken: mailbox unavailable',
  '553 Bad address',
  `550 No mail is taken for ${ADDRESS}`,
])('"%s" blames the recipient', (response) => {
  expect(isUndeliverable({ command: 'RCPT TO', response }, ADDRESS)).toBe(true);
});

test.each([
  ['RCPT TO', '550 5.4.5 Daily sending quota exceeded'],
  ['RCPT TO', '550 Sender verify failed'],
  ['RCPT TO', '504 5.5.2 Helo command rejected'],
  ['RCPT TO', '550 5.1.0 <ponto@batente.test>: Sender address rejected: User unknown'],
  ['RCPT TO', '550 5.7.1 Recipient address rejected'],
  ['RCPT TO', `554 <${ADDRESS}>: Relay access denied`],
  ['RCPT TO', '554 5.7.1 Client host rejected'],
  ['RCPT TO', '530 Authentication required'],
  ['RCPT TO', '550 Administrative prohibition'],
  ['RCPT TO', '452 4.2.2 Mailbox full'],
  ['MAIL FROM', '550 Bad address'],
  ['AUTH PLAIN', '535 Wrong password'],
  ['CONN', undefined],
])('%s answered with "%s" does not', (command, response) => {
  expect(isUndeliverable({ command, response }, ADDRESS)).toBe(false);
});
