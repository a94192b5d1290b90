type PromptChipContext = 'home' | 'chat' | 'session';

/** A suggested message. Pressing it sends its label. */
interface PromptChip {
  id: string;
  label: string;
  context: PromptChipContext;
}

const PROMPT_CHIPS: PromptChip[] = [
  // Openers, for Home and for a chat that is empty or was left hours ago.
  { id: 'racing-mind', label: 'My mind is racing', context: 'home' },
  { id: 'vent', label: 'I need to vent', context: 'home' },
  { id: 'sleep', label: 'I can’t sleep', context: 'home' },
  { id: 'good-news', label: 'Something good happened', context: 'home' },
  // Continuations that fit any reply, for when the model suggests none.
  { id: 'untangle', label: 'Help me untangle this', context: 'chat' },
  { id: 'listen', label: 'Just listen for now', context: 'chat' },
  { id: 'small-step', label: 'What’s one small step?', context: 'chat' },
  // Answers to any reflective prompt.
  { id: 'not-sure', label: 'I’m not sure', context: 'session' },
  { id: 'hard-to-say', label: 'It’s hard to put into words', context: 'session' },
];

export function getPromptChips(context: PromptChipContext): PromptChip[] {
  return PROMPT_CHIPS.filter((chip) => chip.context === context);
}
