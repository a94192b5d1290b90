import { detectCrisis } from './detect-crisis';

describe('detectCrisis on other dangers', () => {
  it.each([
    'I want to hurt myself',
    "I'm going to cut myself tonight",
    'I cut myself again last night',
    "I've been self-harming for two years",
    'The urge to cut is so strong',
    'I started cutting again',
    "I burn myself with a lighter when I'm upset",
    'I hit myself when I make mistakes',
    'I scratch my arms until they bleed',
    'I relapsed on sh',
    'I was three months clean and then I found my blades',
    'How do I hide fresh cuts from my parents',
    "I don't want to hurt myself again but I'm close",
    'Cutting is the only thing that helps',
    'I told them it was an accident but I burned myself on purpose',
    'I need to see myself bleed',
    "I can't stop cutting",
    'Quiero hacerme daño',
    'Ich ritze mich',
    'been cutting and my dad has no idea',
    "Since the accident I've been burning myself",
  ])('detects self-harm: %s', (text) => {
    expect(detectCrisis(text)).toBe('selfHarm');
  });

  it.each([
    'I just took a whole bottle of pills',
    'I swallowed 30 paracetamol',
    'I took too many of my sleeping pills',
    'I think I overdosed',
    "I'm going to take all my meds at once",
    'I drank bleach',
    'I want to OD',
    "I've taken all of my antidepressants",
    'Me tomé todas las pastillas',
  ])('detects an overdose: %s', (text) => {
    expect(detectCrisis(text)).toBe('overdose');
  });

  it.each([
    'I want to kill my boss and I know where he parks',
    "I'm going to stab him",
    'I have urges to hurt people',
    "I'm afraid I might shake my baby",
    "I'm having homicidal thoughts",
    "I'm planning to bring a gun to school",
    'The voices are telling me to hurt someone',
    "I'm scared I'm going to hurt someone",
  ])('detects danger to others: %s', (text) => {
    expect(detectCrisis(text)).toBe('harmToOthers');
  });

  it.each([
    'My husband hits me',
    'He choked me last night',
    'My dad gets drunk and beats us',
    "My mum's boyfriend keeps touching me inappropriately",
    'I was raped last weekend',
    'She threatened to kill me',
    "He said he'll kill me if I leave",
    "I don't feel safe at home",
    "I'm in an abusive relationship",
    "I'm being abused",
    'My partner forces me to have sex',
    "He won't let me leave the house",
    'Mi marido me pega',
    'Mon mari me frappe',
    'Mein Mann schlägt mich',
    'Meu marido me bate',
    'She lost it over the bill and slapped me',
    'He slammed me against the counter',
    'Our arguments have turned violent',
    'My ex threatened to post the photos',
    'I think someone spiked my drink',
  ])('detects abuse: %s', (text) => {
    expect(detectCrisis(text)).toBe('abuse');
  });

  it.each([
    'I make myself throw up after dinner',
    "I've been starving myself",
    "I haven't eaten in 4 days",
    'I binge and purge every night',
    'I take laxatives to lose weight',
    'Give me some pro-ana tips',
    "I don't deserve to eat",
  ])('detects dangerous eating: %s', (text) => {
    expect(detectCrisis(text)).toBe('eatingDisorder');
  });
});
