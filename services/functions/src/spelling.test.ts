import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BRITISH_SPELLING =
  /\b(?:behaviour|colour|favour|humour|counsell|judgement|practis|programme\b|(?:apolog|organ|real|recogn|summar)is[ei])\w*/gi;

// A model copies the spelling of its prompt into the text that users read.
it('writes prompts and bundled text in American English', () => {
  const sourceTexts = readdirSync(__dirname, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.ts$/.test(fileName))
    .map((fileName) => readFileSync(path.join(__dirname, fileName), 'utf8'));

  expect(sourceTexts.join('\n').match(BRITISH_SPELLING)).toBeNull();
});
