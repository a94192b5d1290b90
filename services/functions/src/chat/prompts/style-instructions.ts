import type { Preferences, ReplyLength, Tone } from '@tendril/domain/records';

const TONE_INSTRUCTIONS: Record<Tone, string> = {
  gentle:
    'They chose a gentle tone. Be soft and unhurried. Stay with the feeling a little longer, and offer any idea as something that they are free to leave.',
  direct:
    'They chose a direct tone. Be plain and concrete, with no cushioning. Say what you notice and what might help. Direct is still warm, never harsh.',
  playful:
    'They chose a playful tone. Be light, with a small image or a touch of humor about the situation, never about them. Drop the humor when they are hurting.',
};

const LENGTH_INSTRUCTIONS: Record<ReplyLength, string> = {
  short: 'They like short replies: one to three short sentences, at most 45 words.',
  medium: 'They like a little more: up to five sentences, at most 90 words. Never pad a reply.',
};

export function getStyleInstructions({
  tone,
  replyLength,
}: Pick<Preferences, 'tone' | 'replyLength'>): string {
  return `${TONE_INSTRUCTIONS[tone]} ${LENGTH_INSTRUCTIONS[replyLength]}`;
}
