import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { requestCode } from '../../../services/functions/src/auth/request-code';
import { createSmtpMailer } from '../../../services/functions/src/auth/smtp-mailer';
import { verifyCode } from '../../../services/functions/src/auth/verify-code';
import type { Dependencies } from '../../../services/functions/src/dependencies';
import { createTestDependencies } from '../../support/integration';
import { listenOnLoopback } from '../../support/listen-on-loopback';

let server: SMTPServer;
let dependencies: Dependencies;
let email: string;
let received: { recipients: string[]; source: string };

function stopServer() {
  return new Promise<void>((resolve) => server.close(resolve));
}

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  received = { recipients: [], source: '' };
  server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.startsWith('unknown-') ? new Error('No such mailbox') : null);
    },
    onData(stream, { envelope }, callback) {
      void text(stream).then((source) => {
        received = { recipients: envelope.rcptTo.map(({ address }) => address), source };
        callback();
      });
    },
  });
  const port = await listenOnLoopback(server.server);
  const config = { smtpUrl: `smtp://127.0.0.1:${port}`, from: 'Tendril <hello@example.com>' };
  dependencies = { ...createTestDependencies(), mailer: createSmtpMailer(config) };
});

afterEach(stopServer);

describe('sign-in over SMTP', () => {
  it('delivers to exactly the requested address', async () => {
    await requestCode(dependencies, { email });

    expect(received.recipients).toEqual([email]);
  });

  it('sends a plain-text part and an HTML part', async () => {
    await requestCode(dependencies, { email });

    expect(received.source.match(/text\/\w+/g)).toEqual(['text/plain', 'text/html']);
  });

  it('puts a working code in the subject', async () => {
    await requestCode(dependencies, { email });
    const code = /^Subject: (\d{6})/m.exec(received.source)?.[1] ?? '';

    expect(await verifyCode(dependencies, { email, code })).toHaveProperty('customToken');
  });

  it('reports a rejected recipient as mailUnavailable', async () => {
    const request = requestCode(dependencies, { email: `unknown-${email}` });

    await expect(request).rejects.toMatchObject({ reason: 'mailUnavailable' });
  });

  it('reports a stopped server as mailUnavailable', async () => {
    await stopServer();

    const request = requestCode(dependencies, { email });

    await expect(request).rejects.toMatchObject({ reason: 'mailUnavailable' });
  });
});
