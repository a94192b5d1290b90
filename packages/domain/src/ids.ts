import type { MoodPhase } from './records';

// Derived ids make a repeated call address the same document, so a retry never duplicates one.

export const INTRO_CONVERSATION_ID = 'intro';
export const FREE_CONVERSATION_ID = 'free';

export function getDayId(planId: string, dayNumber: number): string {
  return `${planId}-day-${dayNumber}`;
}

export function getSessionConversationId(dayId: string): string {
  return `session-${dayId}`;
}

export function getCheckInConversationId(finishedPlanId: string): string {
  return `check-in-${finishedPlanId}`;
}

export function getReplyId(userMessageId: string): string {
  return `${userMessageId}-reply`;
}

export function getMoodRatingId(dayId: string, phase: MoodPhase): string {
  return `${dayId}-${phase}`;
}
