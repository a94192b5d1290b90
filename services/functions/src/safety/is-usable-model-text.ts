import { detectCrisis } from '@tendril/domain/safety/detect-crisis';
import { containsMedicalAdvice } from '@tendril/domain/safety/output-check';

/** For a chip or a memory, which is dropped when it is blank, too long or unsafe. */
export function isUsableModelText(text: string, maxLength: number): boolean {
  const hasValidLength = text !== '' && text.length <= maxLength;
  return hasValidLength && detectCrisis(text) === null && !containsMedicalAdvice(text);
}
