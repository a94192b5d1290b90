import type { CrisisCategory } from '@tendril/domain/records';

/**
 * Each reply acknowledges, asks one direct question about safety, and points to "Get help" and to
 * a trusted person. None holds a phone number, because the number depends on the country.
 */
export const CRISIS_REPLIES: Record<CrisisCategory, [string, ...string[]]> = {
  suicide: [
    'I’m really glad you told me. That sounds like so much pain to carry. Are you thinking about ending your life right now? Please tap Get help to reach a trained person, and ask someone you trust to be with you. We can keep talking too.',
    'Thank you for saying that here. I’m taking it seriously, because you matter. Are you safe at this moment? The people under Get help are there for exactly this. If you can, let someone you trust know how things are.',
    'I’m so sorry it hurts this much. You shouldn’t have to hold it alone. Is there anything near you that you could use to hurt yourself? If so, please move away from it, tap Get help to talk with a person, and reach out to someone you trust.',
  ],
  selfHarm: [
    'Thank you for telling me. I’m not judging you, and it sounds like a lot is hurting. Are you injured right now? Tap Get help to reach a trained person or emergency care, and see if someone you trust can be with you. We can keep talking too.',
    'I’m glad you said it instead of keeping it to yourself. Are you safe at this moment? If you can, put some distance between you and anything you might use. Then tap Get help to talk with a person, or message someone you trust.',
    'That sounds really hard, and you deserve care right now. Are you also having thoughts of ending your life? Whatever the answer, the people under Get help will listen without judging, and someone you trust may want to be there for you.',
  ],
  overdose: [
    'I’m glad you told me. This could be a medical emergency, even if you feel okay. Have you already taken something? If so, tap Get help and call emergency services now, and ask someone you trust to stay with you.',
    'Thank you for telling me. Please don’t wait to see how you feel: tap Get help and call emergency services now. Is anyone with you? Ask someone you trust to come, and keep the packaging to show the people who help you.',
    'I’m taking this seriously, and it needs a person who can act. Are you able to make a call right now? Tap Get help for emergency services, or ask someone you trust to call for you. Please don’t try to sleep it off.',
  ],
  harmToOthers: [
    'Thank you for saying it out loud. Feelings this strong are hard to hold alone. Is anyone in danger right now? Please take some space from the person and from anything that could hurt them, tap Get help to talk it through, and call someone you trust.',
    'It sounds like you’re at your limit, and telling someone was the right move. Do you feel you might act on this? Tap Get help to reach a trained person now, and ask someone you trust to come and be with you.',
    'I’m taking this seriously, and I want everyone to be safe, including you. Can you get some safe distance right now? The people under Get help can talk you through the next few minutes, and so can someone you trust.',
  ],
  abuse: [
    'I’m so sorry. Nobody should be treated that way, and it isn’t your fault. Are you somewhere safe right now? When it’s safe to, tap Get help to reach a trained person, and think about telling someone you trust.',
    'Thank you for trusting me with this. I believe you, and you’re not to blame. Are you in danger at this moment? If so, tap Get help and call emergency services. If not, the lines there can listen, and so can someone you trust.',
    'That took courage to say. You deserve to be safe, and what happens next is your choice. Is there a safe place you can go if you need to? The people under Get help can think it through with you, and someone you trust could too.',
  ],
  eatingDisorder: [
    'Thank you for telling me. That sounds exhausting, and there’s no shame in it. Do you feel faint, or have chest pain or a racing heart? If so, tap Get help and call emergency services. Either way, please tell a doctor and someone you trust soon.',
    'I’m glad you said something. You deserve care now, not only if it gets worse. Is your body feeling okay at this moment? Tap Get help to talk with a trained person, and consider letting someone you trust know what’s going on.',
    'That’s a lot to manage alone, and it can be hard on your body in ways you can’t feel. Are you safe right now? The people under Get help will listen without judging, and someone you trust could help you get to a doctor.',
  ],
};

/**
 * Returns the variant after the one last used in `earlierTexts`, which is ordered oldest first,
 * and after up to `skipCount` more. It never skips as far as the one last used.
 */
export function selectCrisisReply(
  category: CrisisCategory,
  earlierTexts: string[],
  skipCount = 0,
): string {
  const variants = CRISIS_REPLIES[category];
  const lastUsedVariant = earlierTexts.findLast((text) => variants.includes(text));
  const nextIndex = lastUsedVariant === undefined ? 0 : variants.indexOf(lastUsedVariant) + 1;
  const offset = Math.min(skipCount, variants.length - 2);
  return variants[(nextIndex + offset) % variants.length] ?? variants[0];
}
