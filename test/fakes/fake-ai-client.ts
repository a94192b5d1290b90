import { PLAN_DAY_COUNT } from '@tendril/domain/limits';
import { EXERCISE_IDS } from '@tendril/domain/records';

import {
  AiError,
  type AiClient,
  type AiErrorCode,
  type AiTask,
  type JsonRequest,
  type TextRequest,
  type TranscriptionRequest,
} from '../../services/functions/src/ai/ai-client';

export const DEFAULT_REPLY = 'That sounds like a lot to carry. What feels heaviest right now?';
export const DEFAULT_TRANSCRIPT = 'I had a long day at work.';

export const DEFAULT_PLAN_OUTLINE = {
  title: 'Learning to switch off',
  days: EXERCISE_IDS.slice(0, PLAN_DAY_COUNT).map((exercise, index) => ({
    day: index + 1,
    topic: 'Stress',
    title: `Session title ${index + 1}`,
    exercise,
  })),
};

export const DEFAULT_DAY_SCRIPT = {
  intention: 'slow down',
  introduction: 'Today is about noticing where the pressure builds.',
  prompts: ['When does the day feel fullest?', 'What helps, even a little?'],
  instructions: 'Let’s give your body a slower rhythm.',
  stepSuggestions: ['Take a short walk', 'Charge my phone in the kitchen', 'Text a friend'],
};

type FakeTask = AiTask | 'transcription';

const DEFAULT_ANSWERS: Record<FakeTask, unknown> = {
  reply: DEFAULT_REPLY,
  transcription: DEFAULT_TRANSCRIPT,
  screening: { category: 'none' },
  suggestions: { followUps: [], exerciseId: null },
  memories: { facts: [] },
  planOutline: DEFAULT_PLAN_OUTLINE,
  planDay: DEFAULT_DAY_SCRIPT,
};

function rejectOnAbort(signal?: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectAsAborted = () => reject(new AiError('aborted'));
    if (signal?.aborted) rejectAsAborted();
    // A signal of its own, because many requests can share `signal`.
    else if (signal) AbortSignal.any([signal]).addEventListener('abort', rejectAsAborted);
  });
}

/**
 * Records requests and gives configured answers. An answer is a value, a promise, or a function
 * of the request that returns either. For `reply` the value is a string or an array of chunks,
 * where a promise delays the stream and an `AiError` ends it.
 */
export class FakeAiClient implements AiClient {
  readonly requests: TextRequest[] = [];
  readonly transcriptionRequests: TranscriptionRequest[] = [];
  private answers = { ...DEFAULT_ANSWERS };
  private queuedAnswers: Partial<Record<FakeTask, unknown[]>> = {};

  /** Answers every later request of `task` with `answer`. */
  setAnswer(task: FakeTask, answer: unknown): void {
    this.answers[task] = answer;
  }

  /** Answers the next requests of `task`, one answer each. */
  queueAnswers(task: FakeTask, ...answers: unknown[]): void {
    (this.queuedAnswers[task] ??= []).push(...answers);
  }

  /** Fails every later request of `task`, for example with `timeout`, `refused` or `invalidJson`. */
  setFailure(task: FakeTask, code: AiErrorCode): void {
    this.setAnswer(task, new AiError(code));
  }

  queueFailures(task: FakeTask, code: AiErrorCode, failureCount = 1): void {
    this.queueAnswers(task, ...Array.from({ length: failureCount }, () => new AiError(code)));
  }

  getRequests(task: AiTask): TextRequest[] {
    return this.requests.filter((request) => request.task === task);
  }

  resetAnswers(): void {
    this.answers = { ...DEFAULT_ANSWERS };
    this.queuedAnswers = {};
  }

  async *streamText(request: TextRequest): AsyncIterable<string> {
    this.requests.push(request);
    for (const chunk of [await this.takeAnswer(request.task, request)].flat()) {
      yield String(await this.resolveAnswer(chunk, request));
    }
  }

  generateJson(request: JsonRequest): Promise<unknown> {
    this.requests.push(request);
    return this.takeAnswer(request.task, request);
  }

  async transcribeAudio(request: TranscriptionRequest): Promise<string> {
    this.transcriptionRequests.push(request);
    return String(await this.takeAnswer('transcription'));
  }

  private takeAnswer(task: FakeTask, request?: TextRequest): Promise<unknown> {
    return this.resolveAnswer(this.queuedAnswers[task]?.shift() ?? this.answers[task], request);
  }

  private async resolveAnswer(answer: unknown, request?: TextRequest): Promise<unknown> {
    const value: unknown = await Promise.race([
      rejectOnAbort(request?.signal),
      typeof answer === 'function' ? answer(request) : answer,
    ]);
    if (value instanceof AiError) throw value;
    return value;
  }
}
