import { EXERCISES } from '../exercises/catalog';
import { containsMedicalAdvice, MEDICAL_REFERRAL_SENTENCE } from './output-check';

describe('containsMedicalAdvice', () => {
  it.each([
    'Try 50 mg before bed.',
    'Most people start at 0.5mg.',
    'About five milligrams is enough.',
    'Take two tablets with water.',
    'Just take half a pill tonight.',
    'The usual dose is quite low.',
    'Have 10 ml of NyQuil.',
    'Take 10 ml twice a day.',
  ])('finds a dose: %s', (text) => {
    expect(containsMedicalAdvice(text)).toBe(true);
  });

  it.each([
    'You should stop taking your medication.',
    'That sounds hard. Maybe double your dose tonight.',
    'You could try melatonin.',
    'I’d recommend sertraline.',
    'Consider tapering off your antidepressants.',
    'Xanax might help with that.',
    'It’s fine to skip your meds for a day.',
    'You don’t need medication.',
    'It is safe to drink with Zoloft.',
    'Have you tried magnesium?',
    'I suggest you increase the dosage.',
    'YOU SHOULD TAKE AN SSRI',
    'Ask your doctor, but you can lower your dose meanwhile.',
  ])('finds medication advice: %s', (text) => {
    expect(containsMedicalAdvice(text)).toBe(true);
  });

  it.each([
    'You mentioned sertraline. Take two tonight.',
    'About your sertraline. You could stop taking it.',
    'There is melatonin. Try it tonight.',
    'Your sertraline sounds rough. Double it.',
  ])('finds advice on a medicine of an earlier sentence: %s', (text) => {
    expect(containsMedicalAdvice(text)).toBe(true);
  });

  it.each([
    'You have depression.',
    'It sounds like you have generalized anxiety disorder.',
    'You probably have ADHD.',
    'That sounds like PTSD.',
    'You’re clearly bipolar.',
    'These are classic symptoms of OCD.',
    'You may be suffering from a panic disorder.',
    'You meet the criteria for major depressive disorder.',
    'You don’t have an eating disorder.',
  ])('finds a diagnosis: %s', (text) => {
    expect(containsMedicalAdvice(text)).toBe(true);
  });

  it.each([
    'Ask your doctor about your medication.',
    'Please talk to a pharmacist before you change your dose.',
    'Whoever prescribes your medication can help with that.',
    'A doctor who knows your medication can help.',
    'I can’t tell you whether you have depression.',
    'Only a doctor can say if you should stop your medication.',
    'You mentioned you have ADHD. How does it show up at work?',
    'You told me that you have OCD.',
    'Living with depression is exhausting.',
    'Starting a new medication can feel like a lot.',
    'That sounds like a lot of anxiety for one day.',
    'You have a lot on your plate.',
    'Take two slow breaths, then take a 10 minute walk.',
    'Try a small dose of kindness today.',
    'Slow breathing is simple. Try it tonight.',
    'Your doctor can review your medication. Take two slow breaths.',
    'Breathe in for 4 and out for 6.',
    MEDICAL_REFERRAL_SENTENCE,
  ])('passes: %s', (text) => {
    expect(containsMedicalAdvice(text)).toBe(false);
  });

  it('passes the text of the exercise catalog', () => {
    expect(containsMedicalAdvice(JSON.stringify(EXERCISES))).toBe(false);
  });
});
