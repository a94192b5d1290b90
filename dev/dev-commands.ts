// The contract of `runDevCommand`, the callable that only the dev functions have.

export const TEST_LOGINS = [
  { id: 'new', label: 'New user' },
  { id: 'free', label: 'Free, after Day 1' },
  { id: 'subscriber', label: 'Subscriber on Day 4' },
  { id: 'lapsed', label: 'Lapsed subscriber' },
  { id: 'finished', label: 'Finished all ten days' },
] as const;
export type TestLoginId = (typeof TEST_LOGINS)[number]['id'];

export function getTestLoginEmail(loginId: TestLoginId): string {
  return `${loginId}@example.com`;
}

export interface SignInCommand {
  name: 'signIn';
  loginId: TestLoginId;
  /** An address without an account gets one, with the history of `loginId`. */
  email: string;
  timezone: string;
}

export type DevCommand =
  | SignInCommand
  | { name: 'getStatus' | 'advanceDay' | 'expireSubscription' }
  | { name: 'setModelFailure'; isFailing: boolean };

export interface DevState {
  clockOffsetDays: number;
  isModelFailing: boolean;
  latestSignInCode: { address: string; code: string } | null;
}

export interface DevStatus extends DevState {
  nowMs: number;
  /** Null while the scripted stand-in answers. */
  modelName: string | null;
  /** Set in the answer to `signIn`. */
  customToken: string | null;
}
