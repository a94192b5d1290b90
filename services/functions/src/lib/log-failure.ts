import * as logger from 'firebase-functions/logger';

type ErrorFields = Partial<Record<'name' | 'code' | 'message' | 'stack', unknown>>;

/** A stack starts with the message, which can span lines, so frames are read only after it. */
function getStackFrames({ message, stack }: ErrorFields): string | null {
  if (typeof stack !== 'string' || typeof message !== 'string') return null;
  const messageIndex = stack.indexOf(message);
  if (messageIndex === -1) return null;
  return /(?:\n {4}at .+)+/.exec(stack.slice(messageIndex + message.length))?.[0].trim() ?? null;
}

/** Never logs the error's message, which can quote user text, an address or a uid. */
export function logFailure(operation: string, error: unknown): void {
  const fields: ErrorFields = typeof error === 'object' && error !== null ? error : {};
  logger.error(`${operation} failed`, {
    errorName: fields.name ?? typeof error,
    errorCode: fields.code ?? null,
    stackFrames: getStackFrames(fields),
  });
}
