import type { CallableName, CallableRequest } from '@tendril/domain/callables';
import fc from 'fast-check';
import type { CallableRequest as Call } from 'firebase-functions/https';

import { deleteAccount } from '../../services/functions/src/account/delete-account';
import { createFunctions } from '../../services/functions/src/create-functions';
import { getProfileRef } from '../../services/functions/src/lib/user-refs';
import { createTestDependencies, createTestUser } from '../support/integration';

const VALID_REQUESTS: { [Name in CallableName]: CallableRequest<Name> } = {
  requestCode: { email: 'sam@example.com' },
  verifyCode: { email: 'sam@example.com', code: '123456' },
  syncAccount: { timezone: 'UTC', country: 'US' },
  syncEntitlement: { receipt: 'receipt' },
  exportData: { cursor: 'plans/plan' },
  deleteAccount: { appleAuthorizationCode: 'code' },
  startConversation: { kind: 'session', planId: 'plan', dayNumber: 1 },
  chatReply: { conversationId: 'free', messageId: 'message' },
  suggestFollowUps: { replyId: 'message-reply' },
  advanceSession: {
    conversationId: 'session',
    stage: 'prompt',
    promptIndex: 0,
    outcome: 'skipped',
  },
  completeDay: { planId: 'plan', dayNumber: 1, smallStepText: 'Take a walk' },
  screenCrisis: { text: 'A long day' },
  clearChat: {},
  transcribe: { audioBase64: 'AAAA', mimeType: 'audio/mp4' },
  generatePlan: {},
  extractMemories: {},
  deleteMemory: { memoryId: 'memory' },
};

const functions = createFunctions(createTestDependencies);
const NAMES = Object.keys(functions).filter((name): name is CallableName => name in VALID_REQUESTS);
const SIGNED_IN_NAMES = NAMES.filter((name) => name !== 'requestCode' && name !== 'verifyCode');
const OVERSIZED_TEXT = 'A'.repeat(4_000_000);

function callFunction(name: CallableName, data: unknown, uid: string | null, isVerified = true) {
  const auth = uid === null ? undefined : { uid, token: { email_verified: isVerified } };
  // The callables read no other part of the framework's request.
  return functions[name].run({ data, auth } as Call<unknown>);
}

function generateInvalidValues(fieldName: string, validValue: unknown): fc.Arbitrary<unknown> {
  const otherTypes = fc
    .jsonValue()
    .filter((value) => value !== null && typeof value !== typeof validValue);
  if (typeof validValue === 'number') return fc.oneof(otherTypes, fc.constantFrom(-1, 1.5, 1e300));
  const paths = /Id$|^cursor$/.test(fieldName) ? ['', '../other', 'a/b/c', '__name__'] : [];
  return fc.oneof(otherTypes, fc.constantFrom(OVERSIZED_TEXT, ...paths));
}

/** Payloads that are not an object, or that have one unknown, missing or invalid field. */
function generateMalformedPayloads(validRequest: object): fc.Arbitrary<unknown> {
  const entries = Object.entries(validRequest);
  const unknownNames = fc.stringMatching(/^[a-z]{1,10}$/).filter((name) => !(name in validRequest));
  return fc.oneof(
    fc.oneof(fc.constant(null), fc.boolean(), fc.double(), fc.string(), fc.array(fc.jsonValue())),
    fc
      .tuple(unknownNames, fc.jsonValue())
      .map(([name, value]) => ({ ...validRequest, [name]: value })),
    ...entries.flatMap(([name, validValue]) => [
      fc.constant(Object.fromEntries(entries.filter(([otherName]) => otherName !== name))),
      generateInvalidValues(name, validValue).map((value) => ({ ...validRequest, [name]: value })),
    ]),
  );
}

describe.each(NAMES)('%s', (name) => {
  it('refuses every malformed payload', async () => {
    await fc.assert(
      fc.asyncProperty(generateMalformedPayloads(VALID_REQUESTS[name]), async (payload) => {
        const call = callFunction(name, payload, 'caller');

        await expect(call).rejects.toMatchObject({ reason: 'invalidRequest' });
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe.each(SIGNED_IN_NAMES)('%s with a valid payload', (name) => {
  it('refuses a signed-out caller', async () => {
    const call = callFunction(name, VALID_REQUESTS[name], null);

    await expect(call).rejects.toMatchObject({ reason: 'signedOut' });
  });

  it('refuses a token with an unverified address', async () => {
    const call = callFunction(name, VALID_REQUESTS[name], 'caller', false);

    await expect(call).rejects.toMatchObject({ reason: 'signedOut' });
  });

  it('writes nothing for a deleted account’s token', async () => {
    const user = await createTestUser();
    await deleteAccount(user, { appleAuthorizationCode: null }, undefined);

    await Promise.allSettled([callFunction(name, VALID_REQUESTS[name], user.uid)]);

    expect((await getProfileRef(user).get()).exists).toBe(false);
    expect(await getProfileRef(user).listCollections()).toEqual([]);
  });
});
