import { MAX_MESSAGE_LENGTH } from '../limits';
import { CHECK_IN_STAGES, type ConversationStage, type IntroAnswers } from '../records';
import { collapseWhitespace, truncateText } from '../text';
import { parseChipAnswer } from './intro-chips';

// A shorter answer about the name, tone or reply length holds nothing else that a plan can use.
const MIN_FREE_TEXT_LENGTH = 40;

/** Adds one screened message. `answeredStage` is null for a message that answers no question. */
export function addIntroAnswer(
  answers: IntroAnswers,
  answeredStage: ConversationStage | null,
  text: string,
): IntroAnswers {
  const listStage = CHECK_IN_STAGES.find((stage) => stage === answeredStage);
  if (listStage) return { ...answers, [listStage]: parseChipAnswer(listStage, text) };

  const line = collapseWhitespace(text);
  if (answeredStage !== null && line.length < MIN_FREE_TEXT_LENGTH) return answers;
  // The limit bounds the plan prompt. The whole text stays in the conversation.
  const freeText = truncateText(`${answers.freeText}\n${line}`.trim(), MAX_MESSAGE_LENGTH);
  return { ...answers, freeText };
}
