import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { DevStateStore } from './dev-state';

async function publishSignInCode(rawMail: Buffer, state: DevStateStore): Promise<void> {
  const { to, subject } = await PostalMime.parse(rawMail);
  const address = to?.[0]?.address;
  const code = subject?.match(/\d{6}/)?.[0];
  if (!address || !code) throw new Error('The mail has no recipient, or no code in its subject');
  state.writeValue('latestSignInCode', { address, code });
  console.log(`Sign-in code for ${address}: ${code}`);
}

/** Accepts sign-in mails on loopback, and shows each code in the terminal and the dev menu. */
export function startSmtpServer(port: number, state: DevStateStore): SMTPServer {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, finishMail) {
      buffer(stream)
        .then((rawMail) => publishSignInCode(rawMail, state))
        .then(() => {
          finishMail();
        }, finishMail);
    },
  });
  server.listen(port, '127.0.0.1');
  return server;
}
