import { expect, test } from 'vitest';
import { recipientRefusal } from './smtp.ts';

test.each([
  ['RCPT TO', '550 5.1.1 User unknown in relay recipient table', 'for good'],
  ['RCPT TO', '553 Bad address', 'for good'],
  ['RCPT TO', '452 4.2.2 Mailbox full', 'for now'],
  ['RCPT TO', '554 5.7.1 Client host rejected', null],
  ['RCPT TO', '550 relay not permitted', null],
  ['RCPT TO', '530 Authentication required', null],
  ['MAIL FROM', '550 Sender not verified', null],
  ['AUTH PLAIN', '535 Wrong password', null],
  ['CONN', undefined, null],
])('%s answered with "%s" refuses the recipient: %s', (command, response, refusal) => {
  expect(recipientRefusal(Object.assign(new Error(), { command, response }))).toBe(refusal);
});
