import * as logger from 'firebase-functions/logger';

import { logFailure } from './log-failure';

const PRIVATE_TEXT = 'I was\n    at the clinic (room.ts:1:2)';

describe('logFailure', () => {
  it('logs the name, the code and the stack frames', () => {
    logFailure('chatReply', Object.assign(new TypeError('Invalid value'), { code: 5 }));

    expect(logger.error).toHaveBeenCalledWith('chatReply failed', {
      errorName: 'TypeError',
      errorCode: 5,
      stackFrames: expect.stringContaining('log-failure.test.ts'),
    });
  });

  it.each([
    ['a message', new Error(PRIVATE_TEXT)],
    ['a cause', new Error('Invalid value', { cause: PRIVATE_TEXT })],
    ['a thrown string', PRIVATE_TEXT],
    ['a stack with another message', { message: 'Replaced', stack: `Error: ${PRIVATE_TEXT}` }],
    ['a stack with a cause', { message: 'Failed', stack: 'Error: Failed\nCaused by: the clinic' }],
  ])('logs no text from %s', (_source, error) => {
    logFailure('chatReply', error);

    expect(JSON.stringify(jest.mocked(logger.error).mock.calls)).not.toContain('clinic');
  });
});
