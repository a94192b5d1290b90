import type { Conversation, ConversationStage } from '../records';

export type ScriptPosition = Pick<Conversation, 'stage' | 'promptIndex'>;

export interface ScriptStep extends ScriptPosition {
  /** The assistant message that opens the step. */
  text: string;
}

/** The fixed messages of a guided conversation. */
export interface Script {
  opening: string;
  steps: ScriptStep[];
}

export function createStep(stage: ConversationStage, text: string, promptIndex = 0): ScriptStep {
  return { stage, promptIndex, text };
}

/** Returns the step at `position` and those after it. Empty when `script` has no such step. */
export function getRemainingSteps({ steps }: Script, position: ScriptPosition): ScriptStep[] {
  const index = steps.findIndex(
    ({ stage, promptIndex }) => stage === position.stage && promptIndex === position.promptIndex,
  );
  return index === -1 ? [] : steps.slice(index);
}
