// Sends mail through the operator's SMTP server.
import { createTransport } from 'nodemailer';
import type { Mail } from '../platform';
import type { Settings } from '../settings';

const noMail: Mail = { configured: false, send: () => Promise.reject(new Error('SMTP_URL is not set')) };

export const smtpTransport = ({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings) =>
  createTransport(
    { url: SMTP_URL, connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 },
    { from: MAIL_FROM ?? { name: 'Cloud Phone', address: `no-reply@${new URL(PUBLIC_URL).hostname}` } },
  );

export function smtpMail(settings: Settings): Mail {
  if (!settings.SMTP_URL) return noMail;
  const transport = smtpTransport(settings);
  return { configured: true, send: async (letter) => void (await transport.sendMail(letter)) };
}
