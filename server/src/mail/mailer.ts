import nodemailer from 'nodemailer';
import type { Config } from '../config.js';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<unknown>;
}

export function createSmtpMailer(config: Config): Mailer {
  return nodemailer.createTransport(
    {
      url: config.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    // Mail clients block data URLs, so the template's icon travels as an inline attachment.
    { from: config.MAIL_FROM, attachDataUrls: true },
  );
}
