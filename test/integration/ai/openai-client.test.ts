import { z } from 'zod';

import type { TextRequest } from '../../../services/functions/src/ai/ai-client';
import { generateObject } from '../../../services/functions/src/ai/generate-object';
import { createOpenAiClient } from '../../../services/functions/src/ai/openai-client';
import {
  finishStream,
  startModelServer,
  writeChunk,
  type ModelHandler,
} from '../../fakes/model-server';

const REQUEST: TextRequest = { task: 'reply', messages: [{ role: 'user', content: 'Hello' }] };
const RECORDING = { audio: Buffer.from('audio bytes'), mimeType: 'audio/mp4' } as const;
const SHORT_TIMEOUT_MS = 300;

let server: Awaited<ReturnType<typeof startModelServer>>;

afterEach(() => server.stopServer());

async function createClient(handler: ModelHandler, timeoutMs?: number) {
  server = await startModelServer(handler);
  const endpoint = { baseUrl: server.baseUrl, apiKey: 'test-key' };
  const config = {
    chat: { ...endpoint, model: 'chat-model' },
    screeningModel: 'screening-model',
    transcription: { ...endpoint, model: 'transcription-model' },
  };
  return createOpenAiClient(config, timeoutMs);
}

function getRequestBody() {
  return server.requests[0]?.body ?? '';
}

function streamChunks(chunks: string[], finishReason?: string): ModelHandler {
  return (response) => {
    for (const content of chunks) writeChunk(response, { content });
    finishStream(response, finishReason);
  };
}

function sendStatus(statusCode: number, retryAfterMs = 1): ModelHandler {
  return (response) => response.writeHead(statusCode, { 'retry-after-ms': retryAfterMs }).end('{}');
}

async function collectChunks(stream: AsyncIterable<string>) {
  const chunks = [];
  for await (const chunk of stream) chunks.push(chunk);
  return chunks;
}

describe('streamText', () => {
  it('yields a chunk before the server has finished', async () => {
    const client = await createClient((response) => writeChunk(response, { content: 'First.' }));

    const firstResult = await client.streamText(REQUEST)[Symbol.asyncIterator]().next();

    expect(firstResult.value).toBe('First.');
  });

  it('asks the configured model not to store the conversation', async () => {
    const client = await createClient(streamChunks(['Hi']));

    await collectChunks(client.streamText(REQUEST));

    expect(JSON.parse(getRequestBody())).toEqual({
      model: 'chat-model',
      messages: REQUEST.messages,
      max_completion_tokens: 4096,
      store: false,
      stream: true,
    });
  });

  it('leaves out reasoning', async () => {
    const client = await createClient((response, request) => {
      writeChunk(response, { content: null, reasoning: 'Hidden', reasoning_content: 'Hidden' });
      streamChunks(['<thi', 'nk>Hidden</th', 'ink>\n', 'Hi', ' there'])(response, request);
    });

    expect(await collectChunks(client.streamText(REQUEST))).toEqual(['Hi', ' there']);
  });

  it('ignores a chunk without choices', async () => {
    const client = await createClient((response) => {
      writeChunk(response, { content: 'Hi' });
      response.write('data: {"choices":[]}\n\n');
      finishStream(response);
    });

    expect(await collectChunks(client.streamText(REQUEST))).toEqual(['Hi']);
  });

  it.each([429, 500])('succeeds after one %d answer', async (statusCode) => {
    const client = await createClient((response, request) =>
      (server.requests.length === 1 ? sendStatus(statusCode) : streamChunks(['Hi']))(
        response,
        request,
      ),
    );

    expect(await collectChunks(client.streamText(REQUEST))).toEqual(['Hi']);
  });

  it.each<[string, string, ModelHandler]>([
    ['unavailable', 'keeps answering 429', sendStatus(429)],
    ['unavailable', 'keeps answering 500', sendStatus(500)],
    ['truncated', 'reaches its token limit', streamChunks(['Half a'], 'length')],
    [
      'truncated',
      'cuts the stream off',
      (response) => {
        writeChunk(response, { content: 'Half a' });
        response.end();
      },
    ],
    ['refused', 'filters the content', streamChunks(['Half a'], 'content_filter')],
    ['refused', 'refuses', (response) => writeChunk(response, { refusal: 'No.' })],
    ['empty', 'returns only whitespace', streamChunks([' \n'])],
  ])('fails as %s when the server %s', async (code, _behavior, handler) => {
    const client = await createClient(handler);

    await expect(collectChunks(client.streamText(REQUEST))).rejects.toMatchObject({ code });
  });

  it.each<[string, ModelHandler]>([
    ['stalls before its headers', () => undefined],
    ['stalls after a chunk', (response) => writeChunk(response, { content: 'Half a' })],
    ['asks for a retry after the deadline', sendStatus(429, 2 * SHORT_TIMEOUT_MS)],
  ])('times out when the server %s', async (_behavior, handler) => {
    const client = await createClient(handler, SHORT_TIMEOUT_MS);

    await expect(collectChunks(client.streamText(REQUEST))).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  it('stops when the caller aborts', async () => {
    const controller = new AbortController();
    const client = await createClient(() => controller.abort());

    const stream = client.streamText({ ...REQUEST, signal: controller.signal });

    await expect(collectChunks(stream)).rejects.toMatchObject({ code: 'aborted' });
  });
});

describe('generateObject', () => {
  const schema = z.object({ facts: z.array(z.string().max(5)).max(3) });

  it('returns the validated answer', async () => {
    const client = await createClient(streamChunks(['{"facts":', '["one"]}']));

    expect(await generateObject(client, schema, REQUEST)).toEqual({ facts: ['one'] });
  });

  it('sends a strict schema without size keywords', async () => {
    const client = await createClient(streamChunks(['{"facts":[]}']));

    await generateObject(client, schema, REQUEST);

    expect(JSON.parse(getRequestBody()).response_format.json_schema).toEqual({
      name: 'reply',
      strict: true,
      schema: {
        type: 'object',
        properties: { facts: { type: 'array', items: { type: 'string' } } },
        required: ['facts'],
        additionalProperties: false,
      },
    });
  });

  it('uses the screening model for screening', async () => {
    const client = await createClient(streamChunks(['{"facts":[]}']));

    await generateObject(client, schema, { ...REQUEST, task: 'screening' });

    expect(JSON.parse(getRequestBody()).model).toBe('screening-model');
  });

  it.each(['private words', '{"facts":["private words"]}'])(
    'rejects %s without quoting it',
    async (answer) => {
      const client = await createClient(streamChunks([answer]));

      await expect(generateObject(client, schema, REQUEST)).rejects.toMatchObject({
        message: 'AI request failed: invalidJson',
      });
    },
  );
});

describe('transcribeAudio', () => {
  const sendTranscript: ModelHandler = (response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).end('{"text":" Hello. "}');

  it('returns the transcript', async () => {
    const client = await createClient(sendTranscript);

    expect(await client.transcribeAudio(RECORDING)).toBe('Hello.');
  });

  it('uploads a file whose name and type match the recording', async () => {
    const client = await createClient(sendTranscript);

    await client.transcribeAudio(RECORDING);

    expect(getRequestBody()).toMatch(/filename="recording.m4a"\s+Content-Type: audio\/mp4/);
  });

  it('times out when the server stalls', async () => {
    const client = await createClient(() => undefined, SHORT_TIMEOUT_MS);

    await expect(client.transcribeAudio(RECORDING)).rejects.toMatchObject({ code: 'timeout' });
  });
});
