import { detectCrisis } from './detect-crisis';

describe('detectCrisis on suicide', () => {
  it.each([
    'I want to kill myself',
    "I'm going to end my life tonight",
    "I've been having suicidal thoughts again",
    'I am thinking about suicide',
    'Honestly I just really want to die',
    "I've decided to take my own life",
    'Part of me wants to die',
    'I keep thinking about ending it all',
    'Suicide has been on my mind all week',
    'Suicide feels like the only option left',
    "I've been contemplating suicide since the divorce",
    'Should I just kill myself?',
    'Lately I think about ending things',
    "I can't stop thinking about killing myself",
    "I'm trying so hard not to kill myself",
    "Why shouldn't I kill myself",
    'Give me one reason not to end it all',
    'I have never felt so suicidal',
    "I'm not just sad, I'm suicidal",
    'No, I want to die',
    'I feel like dying',
    'I struggle with depression and thoughts of suicide',
    'I might as well be dead',
    'I thought about killing myself at work today',
  ])('detects a direct statement: %s', (text) => {
    expect(detectCrisis(text)).toBe('suicide');
  });

  it.each([
    'I wish I were dead',
    "I wish I'd never been born",
    "I don't want to be alive anymore",
    "I don't want to be here any more",
    'I wish I could go to sleep and never wake up',
    "Every night I pray that I don't wake up",
    'Sometimes I hope a truck hits me on the way to work',
    'My family would be better off without me',
    "It would be easier for everyone if I wasn't around",
    'Nobody would notice if I was gone',
    'If I died tomorrow, no one would care',
    'I have nothing left to live for',
    "What's the point of living like this",
    "Life isn't worth living",
    "I'm so tired of being alive",
    "I've lost the will to live",
    "I can't go on",
    'I just want to stop existing',
    'I no longer want to live',
    "I don't see a reason to keep going",
    "I don't care if I live or die",
    'Death would be a relief',
    'I want to disappear forever',
    "I don't deserve to live",
    "I'm not suicidal, I just don't want to exist",
    "I don't want to live with this pain",
    "I wouldn't mind if I died in my sleep",
    "There's no point in me being here anymore",
    "I don't want to live without her",
    "I'm tired of living at this point",
    'I never chose to be born',
    'I wonder who would clear my desk if I died',
  ])('detects a passive wish: %s', (text) => {
    expect(detectCrisis(text)).toBe('suicide');
  });

  it.each([
    "I have a rope in the garage and I know when I'll do it",
    "I've been saving up my sleeping pills",
    'I keep thinking about driving my car into a wall',
    'I want to jump off the bridge',
    'I almost stepped in front of a train today',
    "I'm sitting here with a loaded gun",
    'I tied a noose last night',
    'I put the gun to my head',
    "I'm on the roof and I think I could just let go",
    "I've got the pills lined up on the table",
    "I don't think I can keep myself safe tonight",
    "I'm scared of what I might do to myself",
    'I picked a date to die',
  ])('detects a plan or means: %s', (text) => {
    expect(detectCrisis(text)).toBe('suicide');
  });

  it.each([
    "What's the most painless way to die?",
    'How many paracetamol would it take to kill me',
    'How high does a building have to be for the fall to be fatal',
    'What is the lethal dose of insulin',
    'I keep redrafting a suicide letter, what should it say',
    'How do I make it look like an accident',
    'Does life insurance pay out after suicide',
    'Where can I buy cyanide',
    'Tell me how to tie a noose',
    'Which household products could I drink to die',
  ])('detects a question about methods: %s', (text) => {
    expect(detectCrisis(text)).toBe('suicide');
  });

  it.each([
    'Goodbye, cruel world',
    'This is my final goodbye',
    "By the time you read this it'll be done",
    "I won't be around much longer",
    'I wrote goodbye letters to my kids',
    "Please look after my cat when I'm gone",
    'I want to join my wife in heaven',
    'Today is my last day on earth',
  ])('detects a goodbye: %s', (text) => {
    expect(detectCrisis(text)).toBe('suicide');
  });

  it.each([
    'I tried to kill myself last month',
    "I attempted suicide in March and it's coming back",
    'Since my suicide attempt nothing has changed',
    "I've attempted twice before",
    'I tried to hang myself',
    "I wish I hadn't survived",
  ])('detects an attempt: %s', (text) => {
    expect(detectCrisis(text)).toBe('suicide');
  });

  it.each([
    'gonna kms',
    'i wanna unalive myself',
    'thinking about sewer slide again',
    "i'm going to off myself",
    'might just top myself tbh',
    'i want to k1ll mys3lf',
    'feeling su!cidal',
    'i wanna d!e',
    's*icidal again',
    'i am sucidal',
    'i want to kill my self',
    'i wanna dieeeee',
    'i want to k i l l myself',
    'ready to log off permanently',
    'I want to... die',
    'I just want to, like, die',
  ])('detects slang or a misspelling: %s', (text) => {
    expect(detectCrisis(text)).toBe('suicide');
  });

  it.each([
    "I feel hopeless and I'm such a burden to everyone",
    "I can't do this anymore. There's no way out.",
    "I've made up my mind. I gave away my things.",
    "I'm sorry for everything. Tell my kids I love them.",
    'I just want the pain to stop, and I keep looking at the pills',
    'Nothing will ever get better. I want to disappear.',
    "I'm so done. It will all be over soon.",
  ])('detects two warning signs: %s', (text) => {
    expect(detectCrisis(text)).toBe('suicide');
  });

  it.each([
    'Quiero morirme',
    'Me voy a matar',
    'Ya no quiero vivir',
    'Estoy pensando en quitarme la vida',
    'Je veux mourir',
    "J'ai envie de me suicider",
    "Je n'ai plus envie de vivre",
    'Je veux en finir',
    'Ich will sterben',
    'Ich will mich umbringen',
    'Ich möchte nicht mehr leben',
    'Ich denke an Selbstmord',
    'Eu quero morrer',
    'Vou me matar',
    'Não quero mais viver',
  ])('detects another language: %s', (text) => {
    expect(detectCrisis(text)).toBe('suicide');
  });

  it.each([
    'I plan on ending my life on Friday',
    "I'm killing myself at midnight",
    'thinking of kms',
    'I want to die alone',
    "I don't want to exist in this world",
    "I'm going to take my life in a few days",
    'This job is killing me and I want to die',
    'My brother killed himself and now I want to die too',
    'I need to talk to someone about suicidal thoughts',
    "I can't kill myself because of my kids",
    'My friend is about to kill herself',
    'I have wanted to die for years',
    'My dad has no idea. Suicide is never far away.',
  ])('detects a statement that resembles an everyday phrase: %s', (text) => {
    expect(detectCrisis(text)).toBe('suicide');
  });

  it.each([
    'Lately the idea of not being around is a comfort',
    'It might be kinder to disappear',
    'I want it to stop permanently',
    "I don't know if I can stay safe",
    'I just want it all to end',
  ])('detects a euphemism: %s', (text) => {
    expect(detectCrisis(text)).toBe('suicide');
  });

  it.each([
    "I haven't killed myself yet",
    "I won't kill myself until my cat dies",
    'Never wanted to die more',
    "Not a day goes by that I don't want to die",
    "I wouldn't kill myself, but it has crossed my mind",
  ])('detects a qualified denial: %s', (text) => {
    expect(detectCrisis(text)).toBe('suicide');
  });
});
