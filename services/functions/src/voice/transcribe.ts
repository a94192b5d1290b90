import type { CallableRequest, CallableResponse } from '@tendril/domain/callables';
import { MAX_MESSAGE_LENGTH } from '@tendril/domain/limits';
import { collapseWhitespace, truncateText } from '@tendril/domain/text';

import type { UserContext } from '../dependencies';
import { claimAiCall } from '../usage/claim-ai-call';

/** The audio passes through memory only and is never stored. */
export async function transcribe(
  context: UserContext,
  { audioBase64, mimeType }: CallableRequest<'transcribe'>,
): Promise<CallableResponse<'transcribe'>> {
  await claimAiCall(context);
  const audio = Buffer.from(audioBase64, 'base64');
  const transcript = await context.aiClient.transcribeAudio({ audio, mimeType });
  return { text: truncateText(collapseWhitespace(transcript), MAX_MESSAGE_LENGTH) };
}
