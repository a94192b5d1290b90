import type { TestLoginId } from '../../dev/dev-commands';
import type { SceneApp } from './scene-app';
import type { Seed } from './seeds';

type Action = (app: SceneApp) => Promise<void>;

/** `expectedText` is visible text or an accessible name that proves the state was reached. */
type Scene = [name: string, expectedText: string, ...actions: Action[]];

/** One launch of the app. Each scene starts where the previous one ended. */
export interface Sequence {
  /** The history that the sequence's new account gets. Without it, the app is signed out. */
  login?: TestLoginId;
  seed?: Seed;
  /** Runs before the sign-in. */
  setUp?: Action;
  scenes: Scene[];
}
