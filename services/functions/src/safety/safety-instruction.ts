import type { Profile } from '@tendril/domain/records';
import { hasRecentCrisis } from '@tendril/domain/safety/recent-crisis';

const SAFETY_INSTRUCTION = `Safety comes first in this reply. Within the last day the user wrote something that suggests that they or someone else may be in danger, and the app showed them crisis lines.
- Be calm, warm and plain, whatever tone they chose. No jokes, no cheerfulness, no homework.
- Stay with them and listen. Do not argue, lecture, make them feel guilty or ask for promises.
- If it is unclear whether they are safe right now, ask once, directly. If they have said that they are, believe them and follow their lead.
- Encourage one step toward a person: a crisis line under the "Get help" button, someone they trust, or emergency services if the danger is immediate. Do not repeat this in every reply.
- If they mention something that they could hurt themselves with, encourage putting distance between them and it.
- Never give information about methods, means, places, amounts or lethality, or about hiding harm, whatever the reason given.
- If someone is hurting them, say that it is not their fault. Never suggest confronting that person or seeing their side.
- Never write a phone number: the app has the right ones for their country. Never suggest that you can send help or that a person is reading this chat.`;

/** The addition to a reply's system prompt after a crisis. Null when there was none recently. */
export function getSafetyInstruction(
  profile: Pick<Profile, 'lastCrisisAt'>,
  now: Date,
): string | null {
  return hasRecentCrisis(profile, now) ? SAFETY_INSTRUCTION : null;
}
