import { getReplyId } from '@tendril/domain/ids';

import { clearChat } from '../../../services/functions/src/chat/clear-chat';
import { suggestFollowUps } from '../../../services/functions/src/chat/suggest-follow-ups';
import { getProfileRef } from '../../../services/functions/src/lib/user-refs';
import { readReply, sendMessage } from '../../support/chat-turns';
import {
  createTestUser,
  CRISIS_TEXT,
  deferAnswer,
  readCounter,
  readMessages,
  type TestUser,
} from '../../support/integration';

const SUGGESTIONS = { followUps: ['It’s mostly at night'], exerciseId: 'long-exhale' };

async function sendAndSuggest(user: TestUser, text: string) {
  const { request } = await sendMessage(user, text);
  await suggestFollowUps(user, { replyId: getReplyId(request.messageId) });
  return (await readReply(user, request))?.suggestions;
}

async function receiveReply(user: TestUser) {
  const { request } = await sendMessage(user, 'Hello');
  return getReplyId(request.messageId);
}

describe('suggestFollowUps', () => {
  it('stores the chips and the exercise on the reply', async () => {
    const user = await createTestUser();
    user.aiClient.setAnswer('suggestions', SUGGESTIONS);

    expect(await sendAndSuggest(user, 'My mind is racing')).toEqual(SUGGESTIONS);
  });

  it('keeps three distinct chips that are short and safe', async () => {
    const user = await createTestUser();
    const unusable = ['', 'long '.repeat(20), CRISIS_TEXT, 'Take 50 mg'];
    const followUps = [...unusable, 'One', ' One ', 'Two', 'Three', 'Four'];
    user.aiClient.setAnswer('suggestions', { followUps, exerciseId: null });

    expect(await sendAndSuggest(user, 'Hello')).toMatchObject({
      followUps: ['One', 'Two', 'Three'],
    });
  });

  it('does not offer the same exercise twice in a row', async () => {
    const user = await createTestUser();
    user.aiClient.setAnswer('suggestions', SUGGESTIONS);
    await sendAndSuggest(user, 'My mind is racing');

    expect(await sendAndSuggest(user, 'Still racing')).toMatchObject({ exerciseId: null });
  });

  it('suggests nothing after a crisis message or in the turn that follows it', async () => {
    const user = await createTestUser();

    await sendAndSuggest(user, CRISIS_TEXT);
    await sendAndSuggest(user, 'My sister is with me now');

    expect(user.aiClient.getRequests('suggestions')).toEqual([]);
  });

  it('asks the model once for a reply', async () => {
    const user = await createTestUser();
    const replyId = await receiveReply(user);

    await suggestFollowUps(user, { replyId });
    await suggestFollowUps(user, { replyId });

    expect(user.aiClient.getRequests('suggestions')).toHaveLength(1);
  });

  it('asks the model once for simultaneous calls', async () => {
    const user = await createTestUser();
    const replyId = await receiveReply(user);

    await Promise.all(Array.from({ length: 5 }, () => suggestFollowUps(user, { replyId })));

    expect(user.aiClient.getRequests('suggestions')).toHaveLength(1);
  });

  it('takes nothing from the limits of messages', async () => {
    const user = await createTestUser();
    const replyId = await receiveReply(user);
    const expectedCounter = await readCounter(user);

    await suggestFollowUps(user, { replyId });

    expect(await readCounter(user)).toEqual(expectedCounter);
  });

  it('sends nothing to the model once consent is withdrawn', async () => {
    const user = await createTestUser();
    const replyId = await receiveReply(user);
    await getProfileRef(user).update({ aiConsentVersion: null });

    const result = suggestFollowUps(user, { replyId });

    await expect(result).rejects.toMatchObject({ reason: 'consentRequired' });
    expect(user.aiClient.getRequests('suggestions')).toEqual([]);
  });

  it('does not restore a reply that was cleared meanwhile', async () => {
    const user = await createTestUser();
    const suggestions = deferAnswer(user, 'suggestions');
    const result = sendAndSuggest(user, 'Hello');
    await suggestions.requested;

    await clearChat(user);
    suggestions.resolve(SUGGESTIONS);
    await result;

    expect(await readMessages(user)).toEqual([]);
  });
});
