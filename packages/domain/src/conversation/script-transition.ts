import type { Conversation, ConversationKind, Message, Preferences } from '../records';
import { normalizeText } from '../text';
import { buildCheckInScript, buildIntroScript } from './intro-script';
import { isNameDeclined, parseName } from './parse-name';
import { parseReplyLength, parseTone } from './parse-preferences';
import { getRemainingSteps, type Script, type ScriptStep } from './script';
import { buildSessionScript, type SessionContent } from './session-script';

/** How an answer to a question such as "Are you safe right now?" reads. */
const SAFETY_ANSWER =
  /^(?:yes|yeah|yep|no|nope|not|maybe|i (?:think|guess) so|i(?:'?m| am) (?:ok|okay|fine|not))\b|\bsafe\b/;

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

function buildScript(
  kind: ConversationKind,
  displayName: string,
  day: SessionContent | null,
): Script | null {
  if (kind === 'intro') return buildIntroScript(displayName);
  if (kind === 'checkIn') return buildCheckInScript(displayName);
  return day && buildSessionScript(day);
}

function isAnswerToOtherQuestion({ conversation, message }: TransitionInput): boolean {
  const { stageStartedAt, isAfterCrisis = false } = conversation;
  if (stageStartedAt && message.createdAt < stageStartedAt) return true;
  return isAfterCrisis && SAFETY_ANSWER.test(normalizeText(message.text));
}

/**
 * Returns null when `message` does not answer the script's current question. Free chat and the
 * exercise and small-step stages have none.
 */
export function getScriptTransition(input: TransitionInput): ScriptTransition | null {
  const { conversation, profile, day, message } = input;
  if (conversation.stage === 'exercise' || isAnswerToOtherQuestion(input)) return null;

  const preferences = parsePreferences(input);
  const script = buildScript(
    conversation.kind,
    preferences.displayName ?? profile.displayName,
    day,
  );
  if (!script) return null;

  const [answeredStep, ...laterSteps] = getRemainingSteps(script, conversation);
  const needsName = preferences.displayName === undefined && !isNameDeclined(message.text);
  const nextStep = laterSteps.find((step) => step.stage !== 'name' || needsName);
  return answeredStep && nextStep ? { answeredStep, nextStep, preferences } : null;
}
