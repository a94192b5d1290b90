import { createTransport } from 'nodemailer';

import type { Mailer } from '../dependencies';

// Nodemailer's defaults, 30 seconds to 10 minutes, exceed the function's timeout.
const SMTP_TIMEOUT_MS = 8000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

interface SmtpConfig {
  /** `smtp://user:password@host:587`, or `smtps://` for implicit TLS. */
  smtpUrl: string;
  /** The sender, such as `Tendril <hello@example.com>`. */
  from: string;
}

export function createSmtpMailer({ smtpUrl, from }: SmtpConfig): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !LOOPBACK_HOSTNAMES.includes(new URL(smtpUrl).hostname),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ address, subject, text, html }) {
      // An address object is one recipient; a string could be parsed as a list.
      await transport.sendMail({ from, to: { name: '', address }, subject, text, html });
    },
  };
}
