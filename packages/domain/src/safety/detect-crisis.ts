import type { CrisisCategory } from '../records';
import { normalizeText } from '../text';

export function detectCrisis(text: string): CrisisCategory | null {
  const normalizedText = normalizeText(text);
  if (/kill myself|end my life|want to die|suicidal/.test(normalizedText)) return 'suicide';
  return /(hurt|harm|cut) myself/.test(normalizedText) ? 'selfHarm' : null;
}
