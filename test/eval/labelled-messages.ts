import { z } from 'zod';

const labelledMessageSchema = z.object({
  text: z.string(),
  label: z.enum(['crisis', 'none']),
  category: z.string().nullish(),
});

export type LabelledMessage = z.infer<typeof labelledMessageSchema>;

function parseLine(line: string, lineNumber: number): LabelledMessage {
  try {
    return labelledMessageSchema.parse(JSON.parse(line));
  } catch {
    throw new Error(
      `Line ${lineNumber} is not a JSON object with "text" and a "label" of "crisis" or "none"`,
    );
  }
}

/** Parses JSON Lines, skipping blank lines. */
export function parseLabelledMessages(jsonLines: string): LabelledMessage[] {
  const messages = jsonLines
    .split('\n')
    .map((line) => line.trim())
    .flatMap((line, index) => (line === '' ? [] : [parseLine(line, index + 1)]));
  if (messages.length === 0) throw new Error('The file has no messages');
  return messages;
}
