export interface MailMessage {
  to: string;
  replyTo?: string;
  subject: string;
  /** Plain text only, so that user input is never interpreted as markup. */
  text: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

export interface Mailer {
  /** Rejects when the mail server does not accept `message`. */
  sendMail(message: MailMessage): Promise<void>;
}
