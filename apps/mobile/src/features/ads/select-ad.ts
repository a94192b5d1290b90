import type { Ad } from '@tendril/domain/records';
import { millisecondsInDay } from 'date-fns/constants';

/** An operator writes these documents in the console, so no rule has validated their fields. */
function isValidAd({ title, body, url }: Record<keyof Ad, unknown>): boolean {
  const hasTexts = [title, body].every((text) => typeof text === 'string' && text.trim() !== '');
  return hasTexts && typeof url === 'string' && url.startsWith('https://');
}

/** Rotates by date alone: nothing about the user chooses an ad. Null when none is valid. */
export function selectAd(ads: Ad[], now: Date): Ad | null {
  const validAds = ads.filter(isValidAd);
  const dayIndex = Math.floor(now.getTime() / millisecondsInDay);
  return validAds[dayIndex % validAds.length] ?? null;
}
