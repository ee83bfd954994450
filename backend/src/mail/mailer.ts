export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** The only way out for mail. `send` throws when the mail should be tried again. */
export interface Mailer {
  send(mail: Mail): Promise<void>;
}
