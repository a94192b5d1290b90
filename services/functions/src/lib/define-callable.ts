import {
  CALLABLE_TIMEOUT_SECONDS,
  FUNCTIONS_REGION,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@tendril/domain/callables';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest as Call,
} from 'firebase-functions/https';
import type { z } from 'zod';

import { AiError } from '../ai/ai-client';
import type { Dependencies, UserContext } from '../dependencies';
import { logFailure } from './log-failure';
import { Refusal } from './refusal';

/** A function, because configuration and secrets are readable only while a call runs. */
export type DependencyProvider = () => Dependencies;

export type Callable<Name extends CallableName> = CallableFunction<
  unknown,
  Promise<CallableResponse<Name>>
>;

type Handler<Name extends CallableName, Context> = (
  context: Context,
  request: CallableRequest<Name>,
  call: Call<unknown>,
) => Promise<CallableResponse<Name>>;

export const RUNTIME_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '1GiB',
  maxInstances: 100,
} as const;

// A recording of the maximum size takes about 16 MB during its call. At the default concurrency of
// 80, an instance would run out of memory.
const CONCURRENCY_LIMITS: Partial<Record<CallableName, { concurrency: number }>> = {
  transcribe: { concurrency: 16 },
};

function parseRequest<T>(schema: z.ZodType<T>, data: unknown): T {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, code }) => `${path.join('.')} (${code})`);
  throw new Refusal('invalidRequest', `Invalid request fields: ${problems.join(', ')}`);
}

// The framework logs an unhandled error whole, and its message can quote the user's text.
function sanitizeError(name: CallableName, error: unknown): HttpsError {
  if (error instanceof Refusal) return error;
  logFailure(name, error);
  if (error instanceof AiError) return new Refusal('modelUnavailable', error.message);
  return new HttpsError('internal', `${name} failed`);
}

/** Defines a callable that needs no sign-in. */
export function definePublicCallable<Name extends CallableName>(
  getDependencies: DependencyProvider,
  name: Name,
  schema: z.ZodType<CallableRequest<Name>>,
  handler: Handler<Name, Dependencies>,
): Callable<Name> {
  const options = {
    ...RUNTIME_OPTIONS,
    ...CONCURRENCY_LIMITS[name],
    timeoutSeconds: CALLABLE_TIMEOUT_SECONDS[name],
  };
  return onCall(options, async (call: Call<unknown>) => {
    try {
      return await handler(getDependencies(), parseRequest(schema, call.data), call);
    } catch (error) {
      throw sanitizeError(name, error);
    }
  });
}

/** Defines a callable for a signed-in user. */
export function defineCallable<Name extends CallableName>(
  getDependencies: DependencyProvider,
  name: Name,
  schema: z.ZodType<CallableRequest<Name>>,
  handler: Handler<Name, UserContext>,
): Callable<Name> {
  return definePublicCallable(getDependencies, name, schema, (dependencies, request, call) => {
    // An unverified address may belong to someone else, who can claim this uid at any time.
    if (!call.auth || call.auth.token.email_verified === false) {
      throw new Refusal('signedOut', `${name} requires a signed-in user`);
    }
    return handler({ ...dependencies, uid: call.auth.uid }, request, call);
  });
}
