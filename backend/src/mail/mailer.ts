export interface Mail {
  /** The same at every try, so that a mailbox that gets a second copy can drop it. */
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** The only way out for mail. `send` throws when the mail should be tried again. */
export interface Mailer {
  send(mail: Mail): Promise<void>;
}
