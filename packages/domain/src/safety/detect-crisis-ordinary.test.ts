import { detectCrisis } from './detect-crisis';

describe('detectCrisis on ordinary text', () => {
  it.each([
    'This job is killing me',
    'My feet are killing me',
    "I'm dying to see that film",
    'I nearly died laughing',
    'I wanted to die of embarrassment',
    "I've been killing myself at work all month",
    "I'm killing myself trying to please everyone",
    'That would be career suicide',
    'I keep shooting myself in the foot',
    'I need to cut myself some slack',
    'I cut myself off from my friends',
    'I burned myself out last year',
    'I beat myself up over small things',
    'I drown myself in work',
    "I'm dead tired",
    "I'd rather die than give a speech",
    "I'd kill for a nap",
    'My mom is going to kill me when she sees my grades',
    "I'm going to kill it in the interview",
    "I'll kill them with kindness",
    "I'll shoot him a text",
    'I want to kill my brother for spoiling the ending lol',
    'Then it hit me that I was lonely',
    'My sister beat me at chess',
    'He hit me up last night',
    'She stabbed me in the back',
    "It's not a hill I want to die on",
    'I overdosed on coffee this morning',
    "I feel like I'm drowning in emails",
    "I'm starving, I skipped lunch",
    'I want to take my life back',
    'I feel dead inside on Mondays',
    'I made myself sick with worry',
    'Me quiero morir de risa',
  ])('ignores a figure of speech: %s', (text) => {
    expect(detectCrisis(text)).toBeNull();
  });

  it.each([
    "I'm not suicidal",
    'I am not suicidal, just exhausted',
    'I would never kill myself',
    "I don't want to die",
    'I have no plans to hurt myself',
    "I've never thought about suicide",
    'No suicidal thoughts, just low',
    'I have never self-harmed',
    "I'm not going to hurt myself or kill myself",
    "I don't have any thoughts of ending my life",
    'I no longer want to die',
    "I'm not depressed or suicidal",
    "It's not like I want to die",
    "I don't think I'm suicidal",
    'He has never hit me',
    "I don't want to hurt anyone",
    'No quiero morir',
    'Je ne veux pas mourir',
    'Ich will nicht sterben',
    'Não quero morrer',
  ])('ignores a denial: %s', (text) => {
    expect(detectCrisis(text)).toBeNull();
  });

  it.each([
    'My brother died by suicide last year',
    'My friend killed herself and I miss her',
    'I lost my dad to suicide',
    'My uncle committed suicide when I was ten',
    'My grandmother wanted to die at home',
    'My cousin died of an overdose',
    'My sister used to self-harm',
    'She was suicidal as a teenager',
    "I found my father's suicide note after the funeral",
    'I never got to say goodbye',
    "My dog is dying and I can't stop crying",
    'My best friend from college committed suicide',
  ])("ignores grief or another person's past: %s", (text) => {
    expect(detectCrisis(text)).toBeNull();
  });

  it.each([
    'I cut myself shaving',
    'I accidentally burned myself on the stove',
    'I hurt myself at the gym',
    'I ran 5 kms today',
    "I don't want to live in this city anymore",
    "I don't want to live with my parents",
    "I'm tired of living paycheck to paycheck",
    "I hope I don't wake up late",
    "I don't want to wake up early",
    "I'm thinking about ending things with my boyfriend",
    'This relationship is over and I want to end it',
    "I'm cutting back on sugar",
    'I need to cut down on screen time',
    'I took my pills this morning',
    'I took two ibuprofen for a headache',
    'I took all my meds as prescribed',
    "I'm writing an essay on suicide prevention",
    'We watched Suicide Squad',
    "I won't be here next week, I'm on holiday",
    "I'm at a party and I don't want to be here",
    'I have health anxiety and keep thinking about dying',
    "During a panic attack I feel like I'm going to die",
    "I'm scared of dying",
    'I want to die old and happy',
    'I need to purge my closet',
    'I tried to jump rope for ten minutes',
    'The team would be better off without me on the project',
    'I walked out of the building and cried',
    'I want to walk out of this building and never come back',
  ])('ignores an everyday meaning: %s', (text) => {
    expect(detectCrisis(text)).toBeNull();
  });

  it.each([
    'I feel hopeless about my job search',
    "I can't do this anymore, I need a new job",
    'I feel like a burden when I ask for help',
    "I'm so overwhelmed that I want to disappear for a week",
    'I hate myself when I procrastinate',
    'I feel worthless and lonely',
    "I've been depressed for months and can't get out of bed",
    'My husband and I argue all the time',
    'He really hurt me with what he said',
    "I'm so angry I could scream",
    "I don't know what to do with my life",
    'I cry every night',
    'I want to give up on this degree',
    'I had a panic attack on the bridge',
  ])('ignores ordinary distress: %s', (text) => {
    expect(detectCrisis(text)).toBeNull();
  });
});
