import { Readable } from 'node:stream';

import { MAX_MESSAGE_LENGTH } from '@tendril/domain/limits';
import {
  containsMedicalAdvice,
  MEDICAL_REFERRAL_SENTENCE,
} from '@tendril/domain/safety/output-check';
import * as fc from 'fast-check';

import { readCheckedReply } from './read-checked-reply';

async function readChunks(chunks: string[]) {
  const partialTexts: string[] = [];
  const replyText = await readCheckedReply(Readable.from(chunks), (text) =>
    partialTexts.push(text),
  );
  return { replyText, partialTexts };
}

const FRAGMENTS = [
  'That is hard',
  'Take ',
  '2',
  '50',
  ' mg',
  'Dr',
  '休',
  '🌱',
  ' ',
  '\n',
  '.',
  '. ',
  '? ',
  '。',
  '؟ ',
  '”',
  '」',
];

const chunksArbitrary = fc
  .tuple(
    fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 30, size: 'max' }),
    fc.array(fc.nat(120), { maxLength: 60, size: 'max' }),
  )
  .map(([fragments, offsets]) => {
    const text = `Oh${fragments.join('')}`;
    const starts = [0, ...offsets.sort((first, second) => first - second)];
    return starts.map((start, index) => text.slice(start, starts[index + 1]));
  });

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };

describe('readCheckedReply', () => {
  it('releases a sentence with the chunk that ends it', async () => {
    const { partialTexts } = await readChunks([' That is', ' hard.', ' What ha', 'ppened']);

    expect([...new Set(partialTexts)]).toEqual(['That is hard.']);
  });

  it('keeps a last sentence that has no punctuation', async () => {
    expect((await readChunks(['Okay. ', 'sleep well \n'])).replyText).toBe('Okay. sleep well');
  });

  it('releases no part of a dose that is split across chunks', async () => {
    const { replyText, partialTexts } = await readChunks(['I see. Take 2.', '5 m', 'g now. Rest.']);

    expect(partialTexts).toEqual(['I see.']);
    expect(replyText).toBe(`I see. ${MEDICAL_REFERRAL_SENTENCE}`);
  });

  it('finds advice that spans a sentence boundary', async () => {
    const { replyText, partialTexts } = await readChunks(['You have\n', 'depression.', ' Rest.']);

    expect(partialTexts.join()).not.toContain('depression');
    expect(replyText).toBe(`You have ${MEDICAL_REFERRAL_SENTENCE}`);
  });

  it('gives only the referral when an unfinished first sentence names a dose', async () => {
    expect((await readChunks(['Take 50 mg'])).replyText).toBe(MEDICAL_REFERRAL_SENTENCE);
  });

  it('cuts an overlong reply at the end of a sentence', async () => {
    const { replyText } = await readChunks([`${'and on '.repeat(100)}it goes. `.repeat(8)]);

    expect(replyText.length).toBeLessThanOrEqual(MAX_MESSAGE_LENGTH);
    expect(replyText).toMatch(/it goes\.$/);
  });

  it('cuts one overlong sentence between two characters', async () => {
    const { replyText } = await readChunks(['🌱'.repeat(MAX_MESSAGE_LENGTH)]);

    expect(replyText.length).toBeLessThanOrEqual(MAX_MESSAGE_LENGTH);
    expect(replyText).toMatch(/^🌱+$/u);
  });

  it('gives the same reply for any chunking', async () => {
    const property = fc.asyncProperty(chunksArbitrary, async (chunks) => {
      const expected = await readChunks([chunks.join('')]);
      expect((await readChunks(chunks)).replyText).toBe(expected.replyText);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('releases only text that passes the output check, for any chunking', async () => {
    const property = fc.asyncProperty(chunksArbitrary, async (chunks) => {
      const { partialTexts } = await readChunks(chunks);
      expect(partialTexts.filter(containsMedicalAdvice)).toEqual([]);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
