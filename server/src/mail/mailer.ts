export interface MailMessage {
  to: string;
  replyTo?: string;
  messageId?: string;
  subject: string;
  /** Plain text only, so that user input is never interpreted as markup. */
  text: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

export interface Mailer {
  /** Rejects with `mail_refused` when no retry can succeed, and otherwise `mail_unavailable`. */
  sendMail(message: MailMessage): Promise<void>;
  /** Rejects with `mail_unavailable` when no message could be sent now. */
  verifyConnection(): Promise<void>;
}
