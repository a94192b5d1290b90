import type { Message } from '@tendril/domain/records';

import { buildMessage } from '../../../../../test/support/build-message';
import { buildThreadRows } from './thread-rows';

const DEFAULT_STATE = { turns: {}, isOnline: true, isHistoryComplete: false };

function getKinds(messages: Message[], state: Partial<Parameters<typeof buildThreadRows>[1]> = {}) {
  return buildThreadRows(messages, { ...DEFAULT_STATE, ...state }).map((row) => row.kind);
}

describe('headings', () => {
  it('starts a complete history with the day and the AI notice', () => {
    const kinds = getKinds([buildMessage('a')], { isHistoryComplete: true });

    expect(kinds).toEqual(['daySeparator', 'aiNotice', 'message']);
  });

  it.each([
    ['under three hours later', new Date(2027, 0, 9, 12, 59), []],
    ['three hours later', new Date(2027, 0, 9, 13), ['aiNotice']],
    ['on the next day', new Date(2027, 0, 10, 0, 1), ['daySeparator', 'aiNotice']],
    ['that is older, as an unsent one can be', new Date(2027, 0, 8), []],
  ])('chooses the headings of a message %s', (_time, createdAt, expectedKinds) => {
    const kinds = getKinds([buildMessage('a'), buildMessage('b', { createdAt })]);

    expect(kinds).toEqual(['message', ...expectedKinds, 'message']);
  });

  it('repeats the AI notice every three hours of an unbroken conversation', () => {
    const hourlyMessages = [10, 11, 12, 13, 14, 15, 16].map((hour) =>
      buildMessage(`h${hour}`, { createdAt: new Date(2027, 0, 9, hour) }),
    );

    const notices = buildThreadRows(hourlyMessages, DEFAULT_STATE).filter(
      (row) => row.kind === 'aiNotice',
    );

    expect(notices.map((row) => row.message.id)).toEqual(['h13', 'h16']);
  });
});

describe('turns', () => {
  const sendingMessage = buildMessage('a', { status: 'sending' });
  const partialReply = buildMessage('a-reply', { status: 'sending' });
  const failedTurn = { turns: { a: { status: 'failed' } } } as const;

  it('shows the typing indicator until the first sentence', () => {
    expect(getKinds([sendingMessage])).toEqual(['message', 'typing']);
    expect(getKinds([sendingMessage, partialReply])).toEqual(['message', 'message']);
  });

  it('shows the typing indicator as soon as a failed message is retried', () => {
    const kinds = getKinds([buildMessage('a', { status: 'failed' })], {
      turns: { a: { status: 'waiting' } },
    });

    expect(kinds).toEqual(['message', 'typing']);
  });

  it('hides the partial reply of a failed turn', () => {
    expect(getKinds([sendingMessage, partialReply], failedTurn)).toEqual(['message', 'failure']);
  });

  it('clears the failure when the reply arrives after the timeout', () => {
    const answeredMessage = buildMessage('a', { status: 'sent' });

    expect(getKinds([answeredMessage, buildMessage('a-reply')], failedTurn)).toEqual([
      'message',
      'message',
    ]);
  });
});
