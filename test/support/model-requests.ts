import type { AiTask } from '../../services/functions/src/ai/ai-client';
import { createDeferred } from './create-deferred';
import type { TestUser } from './test-dependencies';

/** Suspends the next request of `task` until the test calls `resolve` with its answer. */
export function deferAnswer(user: TestUser, task: AiTask) {
  const request = createDeferred<null>();
  const answer = createDeferred<unknown>();
  user.aiClient.queueAnswers(task, () => {
    request.resolve(null);
    return answer.promise;
  });
  return { requested: request.promise, resolve: answer.resolve };
}

/** The whole text of the newest request of `task`. */
export function getLastPrompt(user: TestUser, task: AiTask) {
  const request = user.aiClient.getRequests(task).at(-1);
  if (!request) throw new Error(`The model received no ${task} request`);
  return request.messages.map(({ content }) => content).join('\n');
}
