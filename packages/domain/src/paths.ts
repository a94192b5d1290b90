/** The collections directly under `users/{uid}`. */
export type UserCollectionName =
  | 'conversations'
  | 'exerciseFeedback'
  | 'introAnswers'
  | 'journalEntries'
  | 'memories'
  | 'moodRatings'
  | 'plans'
  | 'replyReports'
  | 'safetyPlans'
  | 'smallSteps'
  | 'usageCounters';

export const ADS_PATH = 'ads';

export function getProfilePath(uid: string): string {
  return `users/${uid}`;
}

export function getUserCollectionPath(uid: string, name: UserCollectionName): string {
  return `${getProfilePath(uid)}/${name}`;
}

export function getDaysPath(uid: string, planId: string): string {
  return `${getUserCollectionPath(uid, 'plans')}/${planId}/days`;
}

export function getMessagesPath(uid: string, conversationId: string): string {
  return `${getUserCollectionPath(uid, 'conversations')}/${conversationId}/messages`;
}
