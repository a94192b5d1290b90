import { MAX_MESSAGE_LENGTH } from '@tendril/domain/limits';
import {
  containsMedicalAdvice,
  MEDICAL_REFERRAL_SENTENCE,
} from '@tendril/domain/safety/output-check';
import { truncateText } from '@tendril/domain/text';

import { AiError } from '../../ai/ai-client';
import { endsLikeSentence, findSentenceEnds } from './sentences';

const MAX_MODEL_TEXT_LENGTH = MAX_MESSAGE_LENGTH - ` ${MEDICAL_REFERRAL_SENTENCE}`.length;

function appendReferral(acceptedText: string): string {
  return `${acceptedText} ${MEDICAL_REFERRAL_SENTENCE}`.trim();
}

/**
 * Reads the model's stream and returns the reply, which is the same for any chunking. `onText`
 * receives the growing text: whole sentences that have passed the output check.
 */
export async function readCheckedReply(
  chunks: AsyncIterable<string>,
  onText: (text: string) => void,
): Promise<string> {
  let modelText = '';
  let acceptedText = '';

  for await (const chunk of chunks) {
    modelText = (modelText + chunk).trimStart();
    const isTooLong = modelText.length > MAX_MODEL_TEXT_LENGTH;
    if (isTooLong) modelText = truncateText(modelText, MAX_MODEL_TEXT_LENGTH);

    const newEnds = findSentenceEnds(modelText).filter((end) => end > acceptedText.length);
    for (const end of newEnds) {
      // The check reads from the start, because advice can span sentences.
      if (containsMedicalAdvice(modelText.slice(0, end))) return appendReferral(acceptedText);
      acceptedText = modelText.slice(0, end);
    }
    if (isTooLong && acceptedText !== '') return acceptedText;
    if (isTooLong) break;

    // Waiting for the next chunk to confirm a sentence's end would delay it by one token.
    if (endsLikeSentence(modelText) && !containsMedicalAdvice(modelText)) onText(modelText);
    else if (newEnds.length > 0) onText(acceptedText);
  }

  const replyText = modelText.trimEnd();
  if (replyText === '') throw new AiError('empty');
  return containsMedicalAdvice(replyText) ? appendReferral(acceptedText) : replyText;
}
