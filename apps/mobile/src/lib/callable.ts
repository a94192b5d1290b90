import {
  CALLABLE_TIMEOUT_SECONDS,
  REFUSAL_REASONS,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  type RefusalReason,
} from '@tendril/domain/callables';
import { httpsCallable, type Functions } from 'firebase/functions';

import { useServices } from './services';
import { useSignedInUser } from './signed-in-user';

/** Returns null when `error` is not a refusal, such as for a network failure. */
export function getRefusalReason(error: unknown): RefusalReason | null {
  const details = error instanceof Error && 'details' in error ? error.details : null;
  if (typeof details !== 'object' || details === null || !('reason' in details)) return null;
  return REFUSAL_REASONS.find((reason) => reason === details.reason) ?? null;
}

/** Rejects when another account has signed in meanwhile, so the response cannot reach it. */
export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(functions, name, {
    timeout: CALLABLE_TIMEOUT_SECONDS[name] * 1000,
  });
  const callerUid = useSignedInUser.getState().uid;
  const { data } = await callable(request);
  const currentUid = useSignedInUser.getState().uid;
  if (callerUid && currentUid && callerUid !== currentUid) {
    throw new Error(`The signed-in user changed during ${name}`);
  }
  return data;
}

/** Returns a function that calls `name`. It reports model and unexpected failures, and rethrows. */
export function useCallable<Name extends CallableName>(
  name: Name,
): (request: CallableRequest<Name>) => Promise<CallableResponse<Name>> {
  const { firebase, crashReporter } = useServices();
  return (request) =>
    callFunction(firebase.functions, name, request).catch((error: unknown) => {
      const reason = getRefusalReason(error);
      if (reason === null || reason === 'modelUnavailable') crashReporter.reportError(name, error);
      throw error;
    });
}
