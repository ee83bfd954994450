/** What nodemailer's error says about the reply that caused it. */
interface SmtpFailure {
  command?: string;
  response?: string;
}

// Many servers wait for the recipient before they complain about the sender, the greeting or a quota.
const ABOUT_THE_SENDER =
  /\b(sender|sending|from address|helo|ehlo|client host|auth\w*|quota|rate|limit\w*|bl[oa]ck\w*|spam\w*)\b|relay(ing)? (access )?(denied|not)|unable to relay/i;
// RFC 3463's statuses for a bad or disabled destination.
const BAD_RECIPIENT_STATUS = /^5\.(1\.(1|2|3|4|6|10)|2\.1)$/;
const BAD_RECIPIENT_WORDS =
  /(unknown|no such|invalid|bad|unrouteable) (user|recipient|mailbox|address)|(user|recipient|mailbox|account|domain) (is )?(unknown|unavailable|disabled|not found)|does(n't| not) exist/i;

/** The server is up and answered, as opposed to being unreachable or refusing the connection. */
export function isRecipientReply(error: unknown): boolean {
  return (error as SmtpFailure).command === 'RCPT TO';
}

/** Whether a reply says that this address will never take mail. In doubt it does not, and the mail is tried again. */
export function isUndeliverable(error: unknown, address: string): boolean {
  const { response = '' } = error as SmtpFailure;
  const words = response.replaceAll(address, '');
  if (!isRecipientReply(error) || !response.startsWith('5') || ABOUT_THE_SENDER.test(words)) return false;

  const status = /^5\d\d[ -]#?(5\.\d+\.\d+)/.exec(response)?.[1];
  if (status && !status.endsWith('.0')) return BAD_RECIPIENT_STATUS.test(status);
  return BAD_RECIPIENT_WORDS.test(words) || (!status && response.includes(address));
}
