// The app imports by subpath instead, because `./time` loads @date-fns/tz.
export type { CrisisCategory } from './records';
export { detectCrisis } from './safety/detect-crisis';
export { getNextMidnight } from './time';
