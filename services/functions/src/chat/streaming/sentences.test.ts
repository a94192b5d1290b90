import { endsLikeSentence, findSentenceEnds } from './sentences';

function getCompleteSentences(text: string) {
  const ends = findSentenceEnds(text);
  return ends.map((end, index) => text.slice(ends[index - 1], end).trim());
}

describe('findSentenceEnds', () => {
  it.each([
    ['One. Two?! Three… Fo', ['One.', 'Two?!', 'Three…']],
    ['You said “enough.” And th', ['You said “enough.”']],
    ['Ask Dr. Lee about 2.5 hours, e.g. today. Th', ['Ask Dr. Lee about 2.5 hours, e.g. today.']],
    ['No period here 🌱 \n\nNext', ['No period here 🌱']],
    ['大変でしたね。「休みたい。」と', ['大変でしたね。', '「休みたい。」']],
    ['كيف حالك؟ أنا', ['كيف حالك؟']],
    ['यह कठिन है। आप', ['यह कठिन है।']],
    ['Not certain yet.', []],
  ])('splits %j', (text, expectedSentences) => {
    expect(getCompleteSentences(text)).toEqual(expectedSentences);
  });
});

describe('endsLikeSentence', () => {
  it.each(['That is hard.', 'You can’t.', 'Is it “fine?”', '大変でしたね。'])(
    'accepts %j',
    (text) => {
      expect(endsLikeSentence(text)).toBe(true);
    },
  );

  it.each(['Take 2.', 'Ask Dr.', 'Something small, e.', 'That is'])('rejects %j', (text) => {
    expect(endsLikeSentence(text)).toBe(false);
  });
});
