import { createTransport } from 'nodemailer';

import { createSmtpMailer } from './smtp-mailer';

jest.mock('nodemailer', () => ({ createTransport: jest.fn() }));

it.each([
  ['smtp://mail.example.com:587', true],
  ['smtp://127.0.0.1:2525', false],
])('for %s sets requireTLS to %s', (smtpUrl, requireTLS) => {
  createSmtpMailer({ smtpUrl, from: 'hello@example.com' });

  expect(createTransport).toHaveBeenLastCalledWith(expect.objectContaining({ requireTLS }));
});
