import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface ModelRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export type ModelHandler = (response: ServerResponse, request: ModelRequest) => unknown;

export function writeChunk(response: ServerResponse, delta: object, finishReason?: string) {
  if (!response.headersSent) response.writeHead(200, { 'content-type': 'text/event-stream' });
  const choice = { index: 0, delta, finish_reason: finishReason ?? null };
  response.write(`data: ${JSON.stringify({ choices: [choice] })}\n\n`);
}

export function finishStream(response: ServerResponse, finishReason = 'stop') {
  writeChunk(response, {}, finishReason);
  response.end('data: [DONE]\n\n');
}

/** An OpenAI-compatible server on loopback. It records requests, and `handler` answers them. */
export async function startModelServer(handler: ModelHandler) {
  const requests: ModelRequest[] = [];
  const server = createServer((incoming, response) => {
    void text(incoming).then((body) => {
      const request = { path: incoming.url ?? '', headers: incoming.headers, body };
      requests.push(request);
      return handler(response, request);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    stopServer: () => {
      server.closeAllConnections();
      server.close();
    },
  };
}
