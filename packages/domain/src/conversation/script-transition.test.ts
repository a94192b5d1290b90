import type { ConversationKind, ConversationStage } from '../records';
import { getScriptTransition } from './script-transition';
import type { SessionContent } from './session-script';

const DAY: SessionContent = {
  dayNumber: 1,
  introduction: 'Welcome.',
  prompts: ['First?', 'Second?'],
  exercise: {
    exerciseId: 'long-exhale',
    type: 'breathing',
    instructions: 'Breathe.',
    durationSec: 60,
  },
};

function getTransition(
  kind: ConversationKind,
  stage: ConversationStage,
  promptIndex: number,
  text = 'Fine',
) {
  return getScriptTransition({
    conversation: { kind, stage, promptIndex },
    profile: { displayName: '' },
    day: kind === 'session' ? DAY : null,
    message: { text, createdAt: new Date(0) },
  });
}

describe('getScriptTransition', () => {
  it.each([
    ['intro', 'goals', 0, { stage: 'tone' }],
    ['intro', 'replyLength', 0, { stage: 'done' }],
    ['checkIn', 'goals', 0, { stage: 'done' }],
    ['session', 'prompt', 0, { stage: 'prompt', promptIndex: 1, text: 'Second?' }],
    ['session', 'prompt', 1, { stage: 'exercise', text: 'Breathe.' }],
    ['session', 'reflection', 0, { stage: 'smallStep' }],
  ] as const)('moves the %s from %s %i to %j', (kind, stage, promptIndex, expectedStep) => {
    expect(getTransition(kind, stage, promptIndex)?.nextStep).toMatchObject(expectedStep);
  });

  it.each([
    ['free', 'open'],
    ['intro', 'done'],
    ['session', 'exercise'],
    ['session', 'smallStep'],
    ['session', 'done'],
  ] as const)('leaves the %s conversation at %s', (kind, stage) => {
    expect(getTransition(kind, stage, 0)).toBeNull();
  });

  it('asks again when the first answer holds no name', () => {
    expect(getTransition('intro', 'name', 0, 'hi')?.nextStep.stage).toBe('name');
  });

  it.each([
    [0, 'I’d rather not say'],
    [1, 'hi'],
  ])('goes on without a name when question %i is answered with %j', (promptIndex, text) => {
    expect(getTransition('intro', 'name', promptIndex, text)?.nextStep.text).toBe(
      'How have you been feeling lately?',
    );
  });

  it('reads a preference only at its own stage', () => {
    expect(getTransition('intro', 'feelings', 0, 'Short on sleep')?.preferences).toEqual({});
  });
});
