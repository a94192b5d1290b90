import type { RecordingMimeType } from '@tendril/domain/callables';

/** What a request is for. It selects the model and names the JSON schema. */
export type AiTask = 'reply' | 'screening' | 'suggestions' | 'memories' | 'planOutline' | 'planDay';

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface TextRequest {
  task: AiTask;
  messages: PromptMessage[];
  signal?: AbortSignal;
}

export interface JsonRequest extends TextRequest {
  /** A strict JSON Schema: an object root, every field required, no additional properties. */
  jsonSchema: Record<string, unknown>;
}

export interface TranscriptionRequest {
  audio: Buffer;
  mimeType: RecordingMimeType;
}

/** Every method fails with an `AiError`, at the latest after `REPLY_TIMEOUT_MS`. */
export interface AiClient {
  /** Yields text as the model produces it. Ends normally only when the model finished. */
  streamText(request: TextRequest): AsyncIterable<string>;
  /** Returns parsed JSON, which the caller validates. */
  generateJson(request: JsonRequest): Promise<unknown>;
  transcribeAudio(request: TranscriptionRequest): Promise<string>;
}

export type AiErrorCode =
  'timeout' | 'aborted' | 'unavailable' | 'refused' | 'truncated' | 'empty' | 'invalidJson';

/** Carries no `cause`: a provider's or a JSON parser's error can quote the user's text. */
export class AiError extends Error {
  readonly code: AiErrorCode;

  constructor(code: AiErrorCode) {
    super(`AI request failed: ${code}`);
    this.name = 'AiError';
    this.code = code;
  }
}
