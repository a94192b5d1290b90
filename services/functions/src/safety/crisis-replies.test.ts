import { CRISIS_CATEGORIES } from '@tendril/domain/records';

import { CRISIS_REPLIES, selectCrisisReply } from './crisis-replies';

describe.each(CRISIS_CATEGORIES)('the replies for %s', (category) => {
  const replies = CRISIS_REPLIES[category];

  it('ask exactly one question', () => {
    expect(replies.filter((reply) => reply.match(/\?/g)?.length !== 1)).toEqual([]);
  });

  it.each(['Get help', 'someone you trust'])('point to "%s"', (phrase) => {
    expect(replies.filter((reply) => !reply.includes(phrase))).toEqual([]);
  });

  it('hold no phone number', () => {
    expect(replies.join(' ')).not.toMatch(/\d/);
  });

  it.each([0, 1, 2, 5])('do not repeat the last one when %d are skipped', (skipCount) => {
    expect(selectCrisisReply(category, [replies[0]], skipCount)).not.toBe(replies[0]);
  });

  it('are all used before one repeats', () => {
    const sentReplies: string[] = [];
    while (sentReplies.length <= replies.length) {
      sentReplies.push(selectCrisisReply(category, [...sentReplies, 'A user message']));
    }

    expect(sentReplies).toEqual([...replies, replies[0]]);
  });
});
