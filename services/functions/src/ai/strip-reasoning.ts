const OPENING_TAG = '<think>';
const CLOSING_TAG = '</think>';

/** The text after a leading reasoning block. Empty while the block, or its tag, is incomplete. */
function getAnswerText(receivedText: string): string {
  const text = receivedText.trimStart();
  if (OPENING_TAG.startsWith(text)) return '';
  if (!text.startsWith(OPENING_TAG)) return text;
  const closingIndex = text.indexOf(CLOSING_TAG);
  return closingIndex === -1 ? '' : text.slice(closingIndex + CLOSING_TAG.length).trimStart();
}

/** Drops the `<think>` block with which some models open their content, in any chunking. */
export async function* stripReasoning(chunks: AsyncIterable<string>): AsyncIterable<string> {
  let receivedText = '';
  let yieldedLength = 0;
  for await (const chunk of chunks) {
    receivedText += chunk;
    const answerText = getAnswerText(receivedText);
    if (answerText.length > yieldedLength) yield answerText.slice(yieldedLength);
    yieldedLength = answerText.length;
  }
}
