import { MAX_AI_CALLS_PER_MINUTE, MAX_FREE_MODEL_CALLS_PER_DAY } from '@tendril/domain/limits';
import { getNextMidnight } from '@tendril/domain/time';

import { chatReply } from '../../../services/functions/src/chat/chat-reply';
import { getProfileRef } from '../../../services/functions/src/lib/user-refs';
import { claimAiCall } from '../../../services/functions/src/usage/claim-ai-call';
import { DEFAULT_REPLY } from '../../fakes/fake-ai-client';
import { sendMessage, writeMessage } from '../../support/chat-turns';
import {
  createTestUser,
  readCounter,
  readMessages,
  readTexts,
  seedCounter,
} from '../../support/integration';

const QUOTA_REFUSAL = { reason: 'messageQuotaExceeded' };

describe('the free message quota', () => {
  it('keeps the sixth message as failed, with no reply', async () => {
    const user = await createTestUser();
    await seedCounter(user, { messagesSent: 5 });

    await expect(sendMessage(user, 'One more')).rejects.toMatchObject(QUOTA_REFUSAL);

    expect(await readMessages(user)).toMatchObject([{ text: 'One more', status: 'failed' }]);
    expect(user.aiClient.getRequests('reply')).toEqual([]);
  });

  it('gives exactly five replies to twenty simultaneous messages', async () => {
    const user = await createTestUser();
    const requests = await Promise.all(
      Array.from({ length: 20 }, (_, index) => writeMessage(user, `Message ${index}`)),
    );

    const results = await Promise.allSettled(requests.map((request) => chatReply(user, request)));

    expect((await readTexts(user)).filter((text) => text === DEFAULT_REPLY)).toHaveLength(5);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
      Array.from({ length: 15 }, () => ({ reason: QUOTA_REFUSAL })),
    );
  });

  it('answers a refused message on Retry after local midnight', async () => {
    const user = await createTestUser();
    await seedCounter(user, { messagesSent: 5 });
    const request = await writeMessage(user, 'One more');
    await expect(chatReply(user, request)).rejects.toMatchObject(QUOTA_REFUSAL);

    user.clock.setNow(getNextMidnight(user.clock.getNow(), user.profile.timezone));
    await chatReply(user, request);

    expect(await readTexts(user)).toEqual(['One more', DEFAULT_REPLY]);
  });

  it('lets the fifth message be retried after a model failure', async () => {
    const user = await createTestUser();
    await seedCounter(user, { messagesSent: 4 });
    user.aiClient.queueFailures('reply', 'timeout');
    const request = await writeMessage(user, 'The fifth');
    await expect(chatReply(user, request)).rejects.toMatchObject({ code: 'timeout' });

    await chatReply(user, request);

    expect(await readTexts(user)).toEqual(['The fifth', DEFAULT_REPLY]);
  });

  it('gives each calendar date one quota, however often the time zone changes', async () => {
    const user = await createTestUser();
    user.clock.setNow('2027-03-01T20:00:00Z');
    const timeZones = ['America/New_York', 'Asia/Tokyo', 'Europe/Paris', 'Pacific/Auckland'];

    for (const timezone of [...timeZones, ...timeZones, ...timeZones]) {
      await getProfileRef(user).update({ timezone });
      await Promise.allSettled([sendMessage(user, 'Hello again')]);
    }

    expect(user.aiClient.getRequests('reply')).toHaveLength(10);
  });

  it('does not limit or count a subscriber', async () => {
    const user = await createTestUser({ isSubscriber: true });
    await seedCounter(user, { messagesSent: 5, modelCallCount: MAX_FREE_MODEL_CALLS_PER_DAY });

    await sendMessage(user, 'One more');

    expect(await readCounter(user)).toMatchObject({ messagesSent: 5 });
  });

  it('limits an expired subscriber whose profile has not been synced', async () => {
    const user = await createTestUser({ isSubscriber: true, subscriptionExpiresAt: new Date(0) });
    await seedCounter(user, { messagesSent: 5 });

    await expect(sendMessage(user, 'One more')).rejects.toMatchObject(QUOTA_REFUSAL);
  });
});

describe('the limits on AI calls', () => {
  it('sends nothing to the model without consent', async () => {
    const user = await createTestUser({ aiConsentVersion: null });

    await expect(sendMessage(user, 'Hello')).rejects.toMatchObject({ reason: 'consentRequired' });

    expect(user.aiClient.requests).toEqual([]);
  });

  it('shares the rate limit between chat and other functions', async () => {
    const user = await createTestUser({ isSubscriber: true });
    for (let count = 1; count < MAX_AI_CALLS_PER_MINUTE; count++) await claimAiCall(user);
    await sendMessage(user, 'The twentieth call');

    await expect(claimAiCall(user)).rejects.toMatchObject({ reason: 'rateLimited' });
  });

  it('creates no counter for a deleted account', async () => {
    const user = await createTestUser();
    await getProfileRef(user).delete();

    await expect(claimAiCall(user)).rejects.toMatchObject({ reason: 'accountDeleted' });

    expect(await readCounter(user)).toBeUndefined();
  });
});
