import { INTRO_STAGES, type Conversation, type Message, type Preferences } from '../records';
import { findSelectedLabels } from './intro-chips';
import { buildCheckInScript, buildIntroScript } from './intro-script';
import { isNameDeclined, parseName } from './parse-name';
import { parseReplyLength, parseTone } from './parse-preferences';
import { getRemainingSteps, type Script, type ScriptStep } from './script';
import { buildSessionScript, type SessionContent } from './session-script';

type IntroPreferences = Partial<Pick<Preferences, 'displayName' | 'tone' | 'replyLength'>>;

interface TransitionInput {
  conversation: Pick<
    Conversation,
    'kind' | 'stage' | 'promptIndex' | 'stageStartedAt' | 'isAfterCrisis'
  >;
  profile: Pick<Preferences, 'displayName'>;
  /** Set for a session. */
  day: SessionContent | null;
  message: Pick<Message, 'text' | 'createdAt'>;
}

/** What an answer does to a guided conversation. */
export interface ScriptTransition {
  answeredStep: ScriptStep;
  nextStep: ScriptStep;
  preferences: IntroPreferences;
}

/** An answer that states no preference keeps the profile's value. */
function parsePreferences({ conversation, message }: TransitionInput): IntroPreferences {
  const displayName = conversation.stage === 'name' && parseName(message.text);
  if (displayName) return { displayName };
  const tone = conversation.stage === 'tone' && parseTone(message.text);
  if (tone) return { tone };
  const replyLength = conversation.stage === 'replyLength' && parseReplyLength(message.text);
  return replyLength ? { replyLength } : {};
}

function buildScript({ conversation, profile, day }: TransitionInput): Script | null {
  if (conversation.kind === 'intro') return buildIntroScript(profile.displayName);
  if (conversation.kind === 'checkIn') return buildCheckInScript(profile.displayName);
  return day && buildSessionScript(day);
}

/** The step that the conversation waits at, then those after it. Empty for free chat. */
export function getOpenSteps(input: TransitionInput): ScriptStep[] {
  const script = buildScript(input);
  return script ? getRemainingSteps(script, input.conversation) : [];
}

function isChipAnswer({ conversation, message }: TransitionInput): boolean {
  const introStage = INTRO_STAGES.find((stage) => stage === conversation.stage);
  return introStage !== undefined && findSelectedLabels(introStage, message.text).length > 0;
}

/** True for a late Retry, or a message whose turn was still running when the question came. */
export function isBeforeQuestion({ conversation, message }: TransitionInput): boolean {
  const { stageStartedAt } = conversation;
  return stageStartedAt !== undefined && message.createdAt < stageStartedAt;
}

function isAnswerToOtherQuestion(input: TransitionInput): boolean {
  if (isBeforeQuestion(input)) return true;
  // A crisis reply asks about safety, and any typed text can be the answer to that.
  return input.conversation.isAfterCrisis === true && !isChipAnswer(input);
}

/**
 * Returns null when `message` does not answer the script's current question. Free chat and the
 * exercise and small-step stages have none.
 */
export function getScriptTransition(input: TransitionInput): ScriptTransition | null {
  const { conversation, message } = input;
  if (conversation.stage === 'exercise' || isAnswerToOtherQuestion(input)) return null;

  const preferences = parsePreferences(input);
  const profile = { ...input.profile, ...preferences };
  const [answeredStep, ...laterSteps] = getOpenSteps({ ...input, profile });
  const needsName = preferences.displayName === undefined && !isNameDeclined(message.text);
  const nextStep = laterSteps.find((step) => step.stage !== 'name' || needsName);
  return answeredStep && nextStep ? { answeredStep, nextStep, preferences } : null;
}
