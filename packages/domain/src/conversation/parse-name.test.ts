import * as fc from 'fast-check';

import { MAX_NAME_LENGTH } from '../limits';
import { INTRO_CHIPS } from './intro-chips';
import { isNameDeclined, parseName } from './parse-name';

describe('parseName', () => {
  it.each([
    'Sam',
    '  sam  ',
    'SAM!',
    'Call me Sam',
    'call me sam.',
    'You can just call me “Sam”',
    "call me 'Sam' please",
    'I’m sam 🙂',
    'im sam lol',
    '❤️ sam ❤️',
    'hey pip, it’s Sam',
    'Hi I am Sam and I feel awful',
    'My name is Sam. Work is a mess.',
    'my name’s sam',
    'Sam here',
    'Sam is fine',
    'um, just Sam',
    'Name: Sam',
    'I’m Samantha, but everyone calls me Sam',
    'Don’t call me Samantha, call me Sam',
    'I’m so tired. I’m Sam',
    'Hi\nSam',
    'Me llamo Sam',
    'sam i guess',
    'Sam (she/her)',
    'my name is sam i have been so stressed',
    'im sam im exhausted',
    'No, Sam',
    'Will do, Sam',
    'Sam. I’m Irish',
    'Sam, first time here',
    'Hi, I’m Sam and therapy never works',
    'Samantha, but Sam is fine',
    'Nice to meet you, Sam here',
    'hey there im sam nice to meet u',
    'I’m Sam from Leeds',
    'sam 34',
    'Sam xx',
    'Sam’s fine',
    'Sam works for me',
    'Sam would be great',
    'call me sam for now',
    'I go by Sam now',
    'I’m panicking. I’m Sam',
    'je suis Sam',
    'eu sou o Sam',
  ])('finds Sam in %j', (text) => {
    expect(parseName(text)).toBe('Sam');
  });

  it.each([
    ['mary jane', 'Mary Jane'],
    ['Mary jane', 'Mary Jane'],
    ['i’m ahmed', 'Ahmed'],
    ['im jared', 'Jared'],
    ['i’m ming', 'Ming'],
    ['I’m Blessing', 'Blessing'],
    ['precious', 'Precious'],
    ['Can', 'Can'],
    ['Long', 'Long'],
    ['Doris Day', 'Doris Day'],
    ['我叫小明', '小明'],
    ['jean-luc', 'Jean-Luc'],
    ['o’brien', "O'Brien"],
    ['McKay', 'McKay'],
    ['JJ', 'JJ'],
    ['Dr. Lee', 'Dr. Lee'],
    ['je m’appelle éloïse', 'Éloïse'],
    ['Will', 'Will'],
    ['Will Do', 'Will Do'],
    ['Will will do', 'Will'],
    ['anh do', 'Anh Do'],
    ['Maria do Carmo', 'Maria do Carmo'],
    ['ty', 'Ty'],
    ['Testa', 'Testa'],
    ['call me Test', 'Test'],
    ['Hiro', 'Hiro'],
    ['美咲', '美咲'],
    ['ليلى', 'ليلى'],
    ['प्रिया', 'प्रिया'],
    ['Mỹ', 'Mỹ'],
    ['Jess Low', 'Jess Low'],
    ['call me So Yeon', 'So Yeon'],
    ['Maximiliana Wolkenstein-Rodenegg Fitzroy', 'Maximiliana Wolkenstein-Rodenegg Fitzroy'],
  ])('reads %j as %j', (text, expectedName) => {
    expect(parseName(text)).toBe(expectedName);
  });

  it.each([
    'hi',
    'Hello Pip!',
    '🙂',
    '12345',
    'I’m exhausted',
    'I’m not sure',
    'Not Sure',
    'So Low',
    'why do you ask?',
    'I’m a nurse',
    'I’m drowning in deadlines',
    'call me whatever you like',
    'cant sleep again',
    'I’m worthless',
    'Hopeless',
    'I’m miserable',
    'I’m spiralling',
    'I’M FREAKING OUT',
    'its complicated',
    'I’m furious',
    'im heartbroken',
    'my boss calls me useless',
    'Call me crazy but I can’t sleep',
    'Can we talk',
    'Had a rough day',
    'panic attacks',
    'fuck off',
    'estoy muy cansada',
    'ich bin müde',
    'test',
    'TEST test',
    'testing 123',
    'asdf',
    'Will do',
    'ok, will do!',
    'Let’s go 🙂',
    'Sounds Good',
    'no idea',
    'no preference',
    'no one',
    'nah',
    'I’d rather not say',
    'a'.repeat(MAX_NAME_LENGTH + 1),
  ])('finds no name in %j', (text) => {
    expect(parseName(text)).toBeNull();
  });

  it('gives null or one trimmed line within the limit, for any text', () => {
    const property = fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (text) => {
      expect(parseName(`call me ${text}`) ?? 'None').toMatch(/^\S(?:.{0,38}\S)?$/);
    });
    fc.assert(property, { seed: 20270109 });
  });
});

describe('isNameDeclined', () => {
  it.each([...INTRO_CHIPS.name.labels, 'SKIP', 'no.', 'nah', 'no preference', 'it doesn’t matter'])(
    'accepts %j',
    (text) => {
      expect(isNameDeclined(text)).toBe(true);
    },
  );

  it.each(['hi', 'Noor'])('rejects %j', (text) => {
    expect(isNameDeclined(text)).toBe(false);
  });
});
