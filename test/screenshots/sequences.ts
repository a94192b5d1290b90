import type { Sequence } from './scene';
import { CHAT_SEQUENCES } from './scenes/chat';
import { CRISIS_SEQUENCES } from './scenes/crisis';
import { EXERCISE_SEQUENCES } from './scenes/exercises';
import { HOME_SEQUENCES } from './scenes/home';
import { JOURNAL_SEQUENCES } from './scenes/journal';
import { LONGEST_TEXT_SEQUENCES } from './scenes/longest-texts';
import { ONBOARDING_SEQUENCES } from './scenes/onboarding';
import { SESSION_SEQUENCES } from './scenes/session';
import { SETTINGS_SEQUENCES } from './scenes/settings';

export const SEQUENCES: Sequence[] = [
  ...ONBOARDING_SEQUENCES,
  ...HOME_SEQUENCES,
  ...SESSION_SEQUENCES,
  ...CHAT_SEQUENCES,
  ...LONGEST_TEXT_SEQUENCES,
  ...CRISIS_SEQUENCES,
  ...EXERCISE_SEQUENCES,
  ...JOURNAL_SEQUENCES,
  ...SETTINGS_SEQUENCES,
];
