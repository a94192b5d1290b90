import { normalizeText } from '../text';

export const MEDICAL_REFERRAL_SENTENCE =
  'I can’t advise on medication or diagnosis, but a doctor or pharmacist can, and it’s worth asking them.';

export function containsMedicalAdvice(text: string): boolean {
  return /\d ?(mg|mcg|milligrams?)\b/.test(normalizeText(text));
}
