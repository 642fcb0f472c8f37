import { AppError } from '@stowreel/contract';
import nodemailer from 'nodemailer';

// Shorter than the app's request timeout, so the user is told that mail is unavailable.
const SMTP_TIMEOUT_MS = 10_000;

function throwMailError(cause) {
  throw new AppError('mail_unavailable', 'The SMTP request failed', { cause });
}

/** Returns null when no SMTP server is set. Both methods reject with `mail_unavailable`. */
export function createMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
  return {
    checkConnection: () => transport.verify().catch(throwMailError),
    sendMail: (message) => transport.sendMail(message).catch(throwMailError),
  };
}
