import { once } from 'node:events';

import type { RecordingMimeType } from '@tendril/domain/callables';
import { REPLY_TIMEOUT_MS } from '@tendril/domain/limits';
import OpenAI, { toFile } from 'openai';
import type { ResponseFormatJSONSchema } from 'openai/resources';

import { AiError, type AiClient, type TextRequest } from './ai-client';
import type { AiConfig, ModelEndpoint } from './ai-config';
import { stripReasoning } from './strip-reasoning';

// Generous, because reasoning tokens count toward it. Callers cap the text that they keep.
const MAX_COMPLETION_TOKENS = 4096;

const RECORDING_FILE_NAMES: Record<RecordingMimeType, string> = {
  'audio/mp4': 'recording.m4a',
  'audio/webm': 'recording.webm',
};

function connectToEndpoint({ baseUrl, apiKey }: ModelEndpoint): OpenAI {
  // The library's logger prints a chunk that it cannot parse, which can hold reply text.
  return new OpenAI({ baseURL: baseUrl, apiKey, logLevel: 'off' });
}

/** The library sleeps through `signal` between retries, for as long as `Retry-After` says. */
function raceWithSignal<T>(request: Promise<T>, signal: AbortSignal): Promise<T> {
  const rejectionOnAbort = once(signal, 'abort').then(() => Promise.reject(new AiError('aborted')));
  return Promise.race([request, rejectionOnAbort]);
}

function classifyFailure(error: unknown, deadline: AbortSignal, signal?: AbortSignal): AiError {
  if (signal?.aborted) return new AiError('aborted');
  if (deadline.aborted) return new AiError('timeout');
  return error instanceof AiError ? error : new AiError('unavailable');
}

async function* readContent(
  stream: AsyncIterable<OpenAI.ChatCompletionChunk>,
): AsyncIterable<string> {
  let finishReason: string | null = null;
  for await (const { choices } of stream) {
    const [choice] = choices;
    if (choice?.delta.refusal) throw new AiError('refused');
    if (choice?.delta.content) yield choice.delta.content;
    finishReason = choice?.finish_reason ?? finishReason;
  }
  if (finishReason === 'content_filter') throw new AiError('refused');
  // An abort or a dropped connection ends the loop without an error and without a reason.
  if (finishReason !== 'stop') throw new AiError('truncated');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new AiError('invalidJson');
  }
}

/** An `AiClient` for any OpenAI-compatible server. `timeoutMs` includes the library's retries. */
export function createOpenAiClient(config: AiConfig, timeoutMs = REPLY_TIMEOUT_MS): AiClient {
  const chatServer = connectToEndpoint(config.chat);
  const transcriptionServer = connectToEndpoint(config.transcription);

  async function* streamText(
    { task, messages, signal }: TextRequest,
    responseFormat?: ResponseFormatJSONSchema,
  ): AsyncIterable<string> {
    const deadline = AbortSignal.timeout(timeoutMs);
    try {
      const body = {
        model: task === 'screening' ? config.screeningModel : config.chat.model,
        messages,
        response_format: responseFormat,
        max_completion_tokens: MAX_COMPLETION_TOKENS,
        store: false,
        stream: true,
      } as const;
      const requestSignal = signal ? AbortSignal.any([signal, deadline]) : deadline;
      const stream = await raceWithSignal(
        chatServer.chat.completions.create(body, { signal: requestSignal }),
        requestSignal,
      );
      let isEmpty = true;
      for await (const text of stripReasoning(readContent(stream))) {
        isEmpty = false;
        yield text;
      }
      if (isEmpty) throw new AiError('empty');
    } catch (error) {
      throw classifyFailure(error, deadline, signal);
    }
  }

  return {
    streamText,

    async generateJson(request) {
      const chunks = streamText(request, {
        type: 'json_schema',
        json_schema: { name: request.task, schema: request.jsonSchema, strict: true },
      });
      let text = '';
      for await (const chunk of chunks) text += chunk;
      return parseJson(text);
    },

    async transcribeAudio({ audio, mimeType }) {
      const deadline = AbortSignal.timeout(timeoutMs);
      try {
        const file = await toFile(audio, RECORDING_FILE_NAMES[mimeType], { type: mimeType });
        const request = transcriptionServer.audio.transcriptions.create(
          { file, model: config.transcription.model, response_format: 'json' },
          { signal: deadline },
        );
        return (await raceWithSignal(request, deadline)).text.trim();
      } catch (error) {
        throw classifyFailure(error, deadline);
      }
    },
  };
}
