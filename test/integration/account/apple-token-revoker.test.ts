import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createAppleTokenRevoker } from '../../../services/functions/src/account/apple-token-revoker';
import { listenOnLoopback } from '../../support/listen-on-loopback';

/** Revokes a token at a loopback server that answers `status`, and returns the server's requests. */
async function revokeAtLocalServer(status: number) {
  const requests: unknown[] = [];
  const server = createServer((request, response) => {
    void json(request).then((body) => {
      requests.push({ method: request.method, url: request.url, body });
      response.writeHead(status, { Connection: 'close' }).end();
    });
  });
  const port = await listenOnLoopback(server);
  const revoker = createAppleTokenRevoker({
    apiKey: 'api-key',
    origin: `http://127.0.0.1:${port}`,
  });
  await revoker.revokeToken('apple-code', 'id-token').finally(() => server.close());
  return requests;
}

describe('the Apple token revoker', () => {
  it('posts the authorization code with the ID token', async () => {
    expect(await revokeAtLocalServer(200)).toEqual([
      {
        method: 'POST',
        url: '/v2/accounts:revokeToken?key=api-key',
        body: {
          providerId: 'apple.com',
          tokenType: 'CODE',
          token: 'apple-code',
          idToken: 'id-token',
        },
      },
    ]);
  });

  it('rejects with the HTTP status of a refusal', async () => {
    await expect(revokeAtLocalServer(400)).rejects.toMatchObject({ code: 400 });
  });
});
