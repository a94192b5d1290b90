import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { listenOnLoopback } from '../support/listen-on-loopback';

interface ModelRequest {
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
  const port = await listenOnLoopback(server);
  return {
    baseUrl: `http://127.0.0.1:${port}/v1`,
    requests,
    stopServer: () => {
      server.closeAllConnections();
      server.close();
    },
  };
}
